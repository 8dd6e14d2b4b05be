import notifee, {
  AlarmType,
  AuthorizationStatus,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission, Reminders, ReminderSchedule } from '../Reminders';

const CHANNEL_ID = 'daily-reminder';
const MAX_REMINDER_COUNT = 30;

function getReminderId(index: number): string {
  return `daily-reminder-${index}`;
}

const REMINDER_IDS = Array.from({ length: MAX_REMINDER_COUNT }, (_, index) => getReminderId(index));

function createReminder(
  id: string,
  timestamp: number,
  schedule: ReminderSchedule,
): Promise<string> {
  return notifee.createTriggerNotification(
    {
      id,
      title: schedule.title,
      body: schedule.body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        // Without a press action, tapping the notification does not open the app.
        pressAction: { id: 'default' },
        // Android 7 has no channels and takes the sound from the notification.
        sound: 'default',
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An inexact alarm needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/**
 * Overwrites reminders by id and cancels only the unused ids. On Android, notifee resolves a
 * cancellation before it deletes the stored notification, so the deletion could remove a new one.
 */
async function replaceReminders(schedule: ReminderSchedule): Promise<void> {
  await notifee.createChannel({ id: CHANNEL_ID, name: schedule.channelName, sound: 'default' });

  // notifee throws for an instant that passed while this call waited for its turn.
  const timestamps = schedule.epochTimesMs.filter((timestamp) => timestamp > Date.now());
  await Promise.all(
    timestamps.map((timestamp, index) => createReminder(getReminderId(index), timestamp, schedule)),
  );
  await notifee.cancelTriggerNotifications(REMINDER_IDS.slice(timestamps.length));
}

async function resolvePermission(settings: NotificationSettings): Promise<NotificationPermission> {
  const isAuthorized =
    settings.authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    settings.authorizationStatus === AuthorizationStatus.PROVISIONAL;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID)) ? 'granted' : 'denied';
}

export function createNotifeeReminders(): Reminders {
  let lastOperation = Promise.resolve();

  /** Runs `operation` after the previous one settles, so that the last call decides the result. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    schedule: (schedule) => enqueueOperation(() => replaceReminders(schedule)),
    cancel: () => enqueueOperation(() => notifee.cancelTriggerNotifications(REMINDER_IDS)),
    getPermissionStatus: () => notifee.getNotificationSettings().then(resolvePermission),
    requestPermission: () => notifee.requestPermission().then(resolvePermission),
    // `openNotificationSettings` does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  };
}

/** notifee requires a handler. It has nothing to do, because a reminder only opens the app. */
export function registerReminderBackgroundHandler(): void {
  notifee.onBackgroundEvent(() => Promise.resolve());
}
