export type NotificationPermission = 'granted' | 'denied';

export interface ReminderSchedule {
  /** One notification is delivered at each of these future instants, at most 30. */
  epochTimesMs: readonly number[];
  title: string;
  body: string;
  /** The name of the notification channel in Android's settings. */
  channelName: string;
}

export interface Reminders {
  /** Replaces every scheduled reminder. */
  schedule(schedule: ReminderSchedule): Promise<void>;
  cancel(): Promise<void>;
  getPermissionStatus(): Promise<NotificationPermission>;
  /** Shows the system prompt if the user has not answered it yet. */
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
}
