/**
 * The pickers exchange a time of day as an instant. Both sides read it in UTC, because Hermes's
 * `Date` keeps the zone that the process started in while the native picker follows the device.
 */
export const PICKER_TIME_ZONE = 'UTC';

/** `time` is `HH:mm`. The calendar date of the result is arbitrary. */
export function convertTimeToDate(time: string): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

/** Returns `HH:mm`. */
export function convertDateToTime(date: Date): string {
  return [date.getUTCHours(), date.getUTCMinutes()]
    .map((field) => String(field).padStart(2, '0'))
    .join(':');
}
