import type { ProgressSeed } from '../../dev/seedProgress';
import { createTestRuntime, type TestRuntime } from '../../test/createTestRuntime';
import { DEFAULT_TODAY } from '../../test/fakes/fakeClock';
import { createFakeProgressStore } from '../../test/fakes/fakeProgressStore';
import { DAILY_GOAL_SECONDS } from '../domain/dailyGoal';
import { LAUNCH_REFRESH_DELAY_MS } from './reminderScheduler';

const REMINDER_SEED: ProgressSeed = { profile: { reminderTime: '18:30' } };

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function launchApp(seed = REMINDER_SEED) {
  const app = createTestRuntime({ seed });
  await jest.advanceTimersByTimeAsync(LAUNCH_REFRESH_DELAY_MS);
  return app;
}

async function returnToForeground(app: TestRuntime) {
  app.services.lifecycle.setForeground(false);
  app.services.lifecycle.setForeground(true);
  await flushPromises();
}

function getFirstTime(app: TestRuntime) {
  return app.services.reminders.scheduled?.epochTimesMs[0];
}

function getError(app: TestRuntime) {
  return app.reminderScheduler.state.getState().error;
}

describe('scheduling', () => {
  it('schedules nothing while the app starts', async () => {
    const app = createTestRuntime({ seed: REMINDER_SEED });
    await flushPromises();

    expect(app.services.reminders.scheduled).toBeNull();
  });

  it('schedules the stored time after launch', async () => {
    const app = await launchApp();

    expect(getFirstTime(app)).toBe(Date.parse('2027-03-10T18:30-05:00'));
  });

  it('follows a new time zone on foregrounding', async () => {
    const app = await launchApp();

    app.services.clock.setTimeZone('America/Phoenix');
    await returnToForeground(app);

    expect(getFirstTime(app)).toBe(Date.parse('2027-03-10T18:30-07:00'));
  });

  it('changes the language with the direction', async () => {
    const app = await launchApp();

    app.actions.updateSettings({ direction: 'es_to_en' });
    await flushPromises();

    expect(app.services.reminders.scheduled?.title).toBe('Te toca batear');
  });

  it('drops today’s reminder without a timer when the goal is met in the background', async () => {
    const app = await launchApp();
    app.services.lifecycle.setForeground(false);

    app.actions.addActiveSeconds(DEFAULT_TODAY, DAILY_GOAL_SECONDS);
    jest.clearAllTimers();
    await flushPromises();

    expect(getFirstTime(app)).toBe(Date.parse('2027-03-11T18:30-05:00'));
  });

  it('does not reschedule for active time below the goal', async () => {
    const app = await launchApp();
    const schedule = jest.spyOn(app.services.reminders, 'schedule');

    app.actions.addActiveSeconds(DEFAULT_TODAY, 5);
    await flushPromises();

    expect(schedule).not.toHaveBeenCalled();
  });

  it('merges the changes made during a pending call into one later call', async () => {
    const app = await launchApp();
    const schedule = jest
      .spyOn(app.services.reminders, 'schedule')
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 100)));

    for (const reminderTime of ['19:00', '20:00', '21:00']) {
      app.actions.updateSettings({ reminderTime });
      await flushPromises();
    }
    await jest.advanceTimersByTimeAsync(100);

    expect(schedule).toHaveBeenCalledTimes(2);
    expect(getFirstTime(app)).toBe(Date.parse('2027-03-10T21:00-05:00'));
  });
});

describe('cancelling', () => {
  it('cancels on reset', async () => {
    const app = await launchApp();

    app.progress.resetAll();
    await flushPromises();

    expect(app.services.reminders.scheduled).toBeNull();
  });

  async function launchWithCorruptProfile() {
    const { reminders } = (await launchApp()).services;
    jest.clearAllTimers();
    const progressStore = createFakeProgressStore([['profile', '{"id":']]);
    const app = createTestRuntime({ seed: null, services: { progressStore, reminders } });
    await jest.advanceTimersByTimeAsync(LAUNCH_REFRESH_DELAY_MS);
    return app;
  }

  it('keeps the reminders while the profile is unreadable', async () => {
    const app = await launchWithCorruptProfile();

    expect(app.services.reminders.scheduled).not.toBeNull();
  });

  it('cancels on a reset of an unreadable profile', async () => {
    const app = await launchWithCorruptProfile();

    app.progress.resetAll();
    await flushPromises();

    expect(app.services.reminders.scheduled).toBeNull();
  });
});

describe('permission', () => {
  async function launchAndRevokePermission() {
    const app = await launchApp();
    app.services.reminders.permission = 'denied';
    await returnToForeground(app);
    return app;
  }

  it('turns the reminder off when the permission is revoked', async () => {
    const app = await launchAndRevokePermission();

    expect(app.getState().profile?.reminderTime).toBeNull();
    expect(app.services.reminders.scheduled).toBeNull();
    expect(getError(app)).toBe('permissionDenied');
  });

  it('clears the error once the permission is granted again', async () => {
    const app = await launchAndRevokePermission();

    app.services.reminders.permission = 'granted';
    await returnToForeground(app);

    expect(getError(app)).toBeNull();
  });

  it('clears the error on reset', async () => {
    const app = await launchAndRevokePermission();

    app.progress.resetAll();
    await flushPromises();

    expect(getError(app)).toBeNull();
  });

  it('reports no error when the reminder was never turned on', async () => {
    const app = await launchApp({});

    app.services.reminders.permission = 'denied';
    await returnToForeground(app);

    expect(getError(app)).toBeNull();
  });

  it('keeps the error of a failed request on foregrounding', async () => {
    const app = await launchApp({});
    jest
      .spyOn(app.services.reminders, 'requestPermission')
      .mockRejectedValue(new Error('planned failure'));

    app.reminderScheduler.enable();
    await returnToForeground(app);

    expect(getError(app)).toBe('schedulingFailed');
  });

  it('stores nothing when a reset precedes the answer to the request', async () => {
    const app = await launchApp({});

    app.reminderScheduler.enable();
    app.progress.resetAll();
    await flushPromises();

    expect(app.getState()).toMatchObject({ profile: null, failure: null });
  });
});
