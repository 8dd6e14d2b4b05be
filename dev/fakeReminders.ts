import type {
  NotificationPermission,
  Reminders,
  ReminderSchedule,
} from '../src/services/Reminders';

export interface FakeReminders extends Reminders {
  permission: NotificationPermission;
  scheduled: ReminderSchedule | null;
  settingsOpenCount: number;
}

/** Records what is scheduled and delivers nothing. */
export function createFakeReminders(permission: NotificationPermission = 'granted'): FakeReminders {
  const reminders: FakeReminders = {
    permission,
    scheduled: null,
    settingsOpenCount: 0,
    async schedule(schedule) {
      reminders.scheduled = schedule;
    },
    async cancel() {
      reminders.scheduled = null;
    },
    getPermissionStatus: async () => reminders.permission,
    requestPermission: async () => reminders.permission,
    async openSystemSettings() {
      reminders.settingsOpenCount += 1;
    },
  };
  return reminders;
}
