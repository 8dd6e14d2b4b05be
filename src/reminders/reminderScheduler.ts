import { createStore, type StoreApi } from 'zustand/vanilla';

import { getLanguagePair, type Language } from '../domain/language';
import { listReminderTimes } from '../domain/reminderTimes';
import type { ReminderSchedule } from '../services/Reminders';
import type { Services } from '../services/Services';
import type { Progress, ProgressState } from '../store/progress';

const DEFAULT_REMINDER_TIME = '10:00';
/** Keeps the first refresh out of the app's first frames. */
export const LAUNCH_REFRESH_DELAY_MS = 2000;

type ReminderText = Omit<ReminderSchedule, 'epochTimesMs'>;
export type ReminderError = 'permissionDenied' | 'schedulingFailed';

export interface ReminderScheduler {
  state: StoreApi<{ error: ReminderError | null }>;
  /** Requests the permission, and stores the default time if it is granted. */
  enable(): void;
  /** Repeats the operation that caused `schedulingFailed`. */
  retry(): void;
}

function isRefreshNeeded(current: ProgressState, previous: ProgressState): boolean {
  return (
    current.profile?.reminderTime !== previous.profile?.reminderTime ||
    current.profile?.direction !== previous.profile?.direction ||
    current.goalDates !== previous.goalDates ||
    current.failure !== previous.failure
  );
}

/**
 * Keeps the notifications in step with the profile's `reminderTime`. After launch it reacts to
 * events alone, so that a goal met while the screen is locked still drops today's reminder.
 */
export function startReminderScheduler(
  { reminders, clock, lifecycle }: Pick<Services, 'reminders' | 'clock' | 'lifecycle'>,
  progress: Progress,
  getText: (language: Language) => ReminderText,
): ReminderScheduler {
  const state: ReminderScheduler['state'] = createStore(() => ({ error: null }));
  let lastOperation = Promise.resolve();
  let failedOperation = synchronizeReminders;
  let isRefreshQueued = false;

  function enqueueOperation(operation: () => Promise<void>): void {
    lastOperation = lastOperation.then(operation).catch(() => {
      failedOperation = operation;
      state.setState({ error: 'schedulingFailed' });
    });
  }

  /** True while the error explains why the reminder is off, so that a refresh must keep it. */
  function isEnablingBlocked(isGranted: boolean): boolean {
    const { error } = state.getState();
    return (
      (error === 'permissionDenied' && !isGranted) ||
      (error === 'schedulingFailed' && failedOperation === requestReminders)
    );
  }

  async function synchronizeReminders(): Promise<void> {
    const isGranted = (await reminders.getPermissionStatus()) === 'granted';
    // Read after the await, during which the settings can change or be reset.
    const { profile, goalDates, failure } = progress.state.getState();
    if (failure !== null) {
      // The settings may be unreadable. Another refresh follows Retry or Reset.
      return;
    }

    if (profile === null || profile.reminderTime === null) {
      await reminders.cancel();
      if (profile === null || !isEnablingBlocked(isGranted)) {
        state.setState({ error: null });
      }
    } else if (isGranted) {
      const epochTimesMs = listReminderTimes({
        time: profile.reminderTime,
        nowMs: clock.getEpochMs(),
        goalDates,
        toLocalTime: clock.toLocalTime,
      });
      const text = getText(getLanguagePair(profile.direction).base);
      await reminders.schedule({ epochTimesMs, ...text });
      state.setState({ error: null });
    } else {
      state.setState({ error: 'permissionDenied' });
      // This change queues the refresh that cancels the notifications.
      progress.actions.updateSettings({ reminderTime: null });
    }
  }

  async function requestReminders(): Promise<void> {
    if ((await reminders.requestPermission()) === 'denied') {
      state.setState({ error: 'permissionDenied' });
    } else if (progress.state.getState().profile !== null) {
      progress.actions.updateSettings({ reminderTime: DEFAULT_REMINDER_TIME });
    }
  }

  function refreshReminders(): void {
    if (!isRefreshQueued) {
      isRefreshQueued = true;
      enqueueOperation(() => {
        isRefreshQueued = false;
        return synchronizeReminders();
      });
    }
  }

  progress.state.subscribe((current, previous) => {
    if (isRefreshNeeded(current, previous)) {
      refreshReminders();
    }
  });
  lifecycle.addListener((isForeground) => {
    if (isForeground) {
      refreshReminders();
    }
  });
  setTimeout(refreshReminders, LAUNCH_REFRESH_DELAY_MS);

  return {
    state,
    enable: () => enqueueOperation(requestReminders),
    retry: () => enqueueOperation(failedOperation),
  };
}
