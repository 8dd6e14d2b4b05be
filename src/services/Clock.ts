import type { LocalTime } from '../domain/dates';

export interface Clock {
  /** For durations. Unaffected by changes to the device's date and time. */
  getMonotonicMs(): number;
  getEpochMs(): number;
  /** Converts with the time zone that the device has at the moment of the call. */
  toLocalTime(epochMs: number): LocalTime;
}
