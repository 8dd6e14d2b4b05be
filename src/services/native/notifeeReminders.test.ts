import notifee, {
  AlarmType,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { ReminderSchedule } from '../Reminders';
import { createNotifeeReminders } from './notifeeReminders';

const mockTriggers = new Map<string | undefined, TimestampTrigger>();
const mockSettings = { authorizationStatus: 1 };

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
  TriggerType: { TIMESTAMP: 0 },
  default: {
    createChannel: jest.fn(async () => 'channel'),
    createTriggerNotification: jest.fn(async ({ id }: Notification, trigger: TimestampTrigger) => {
      mockTriggers.set(id, trigger);
    }),
    cancelTriggerNotifications: jest.fn(async (ids: string[]) => {
      ids.forEach((id) => mockTriggers.delete(id));
    }),
    getNotificationSettings: async () => mockSettings,
    requestPermission: jest.fn(async () => mockSettings),
    isChannelBlocked: jest.fn(async () => false),
    openNotificationSettings: jest.fn(),
  },
}));

const NOW_MS = Date.parse('2027-03-10T12:00:00Z');
const TODAY_MS = Date.parse('2027-03-10T19:00:00Z');
const TOMORROW_MS = Date.parse('2027-03-11T19:00:00Z');

function createSchedule(epochTimesMs: number[]): ReminderSchedule {
  return { epochTimesMs, title: 'Doble Play', body: 'Five minutes?', channelName: 'Reminder' };
}

function getScheduledTimes(): number[] {
  return [...mockTriggers.values()].map((trigger) => trigger.timestamp);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW_MS });
  mockTriggers.clear();
  mockSettings.authorizationStatus = 1;
});

describe('schedule', () => {
  it('creates one trigger for each instant', async () => {
    await createNotifeeReminders().schedule(createSchedule([TODAY_MS, TOMORROW_MS]));

    expect(getScheduledTimes()).toEqual([TODAY_MS, TOMORROW_MS]);
  });

  it('replaces a longer schedule', async () => {
    const reminders = createNotifeeReminders();
    await reminders.schedule(createSchedule([TODAY_MS, TOMORROW_MS]));

    await reminders.schedule(createSchedule([TOMORROW_MS]));

    expect(getScheduledTimes()).toEqual([TOMORROW_MS]);
  });

  it('does not cancel an id that it reuses', async () => {
    await createNotifeeReminders().schedule(createSchedule([TODAY_MS]));

    const cancelledIds = jest.mocked(notifee.cancelTriggerNotifications).mock.calls.flat(2);
    const [reusedId] = mockTriggers.keys();
    expect(cancelledIds).not.toContain(reusedId);
  });

  it('skips an instant that has passed', async () => {
    await createNotifeeReminders().schedule(createSchedule([NOW_MS, TOMORROW_MS]));

    expect(getScheduledTimes()).toEqual([TOMORROW_MS]);
  });

  it('uses an inexact alarm', async () => {
    await createNotifeeReminders().schedule(createSchedule([TODAY_MS]));

    expect([...mockTriggers.values()]).toMatchObject([
      { alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
    ]);
  });

  it('uses the given text for the notification and its channel', async () => {
    await createNotifeeReminders().schedule(createSchedule([TODAY_MS]));

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Reminder' }),
    );
    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Doble Play', body: 'Five minutes?' }),
      expect.anything(),
    );
  });

  it('succeeds after an earlier call failed', async () => {
    const reminders = createNotifeeReminders();
    jest.mocked(notifee.createChannel).mockRejectedValueOnce(new Error('channel failure'));
    await expect(reminders.schedule(createSchedule([TODAY_MS]))).rejects.toThrow();

    await reminders.schedule(createSchedule([TOMORROW_MS]));

    expect(getScheduledTimes()).toEqual([TOMORROW_MS]);
  });
});

describe('cancel', () => {
  it('removes the reminders of a schedule call that is still running', async () => {
    const reminders = createNotifeeReminders();

    await Promise.all([reminders.schedule(createSchedule([TODAY_MS])), reminders.cancel()]);

    expect(getScheduledTimes()).toEqual([]);
  });
});

describe('permission', () => {
  it.each([
    ['NOT_DETERMINED', 'denied', -1],
    ['DENIED', 'denied', 0],
    ['AUTHORIZED', 'granted', 1],
    ['PROVISIONAL', 'granted', 2],
  ])('reports %s as %s', async (_name, expected, authorizationStatus) => {
    mockSettings.authorizationStatus = authorizationStatus;

    expect(await createNotifeeReminders().getPermissionStatus()).toBe(expected);
  });

  it('is denied when the Android channel is blocked', async () => {
    jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(true);

    expect(await createNotifeeReminders().getPermissionStatus()).toBe('denied');
  });

  it('returns the answer to the system prompt', async () => {
    mockSettings.authorizationStatus = 0;

    expect(await createNotifeeReminders().requestPermission()).toBe('denied');
    expect(notifee.requestPermission).toHaveBeenCalled();
  });
});

describe('openSystemSettings', () => {
  it('opens the notification settings on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createNotifeeReminders().openSystemSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalled();
  });

  it("opens the app's settings on iOS", async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await createNotifeeReminders().openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
