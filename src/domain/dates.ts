/** A calendar date in the device's time zone, as `YYYY-MM-DD`. Sorts chronologically as text. */
export type LocalDate = string;

/** `YYYY-MM`. */
export type LocalMonth = string;

export interface LocalTime {
  date: LocalDate;
  /** Seconds since midnight, as the wall clock shows them. */
  secondOfDay: number;
}

export const MS_PER_SECOND = 1000;
export const SECONDS_PER_MINUTE = 60;
const MS_PER_UTC_DAY = 86_400_000;

function formatDate(year: number, month: number, day: number): LocalDate {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/**
 * Uses the device's zone unless `timeZone` is given. The formatter is created on every call,
 * because Hermes's `Date` and existing formatters keep the zone that they started with.
 */
export function convertToLocalTime(epochMs: number, timeZone?: string): LocalTime {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
    hour12: false,
  }).formatToParts(epochMs);

  function getField(type: Intl.DateTimeFormatPartTypes): number {
    return Number(parts.find((part) => part.type === type)?.value);
  }

  // With `hour12: false`, some engines format the first hour of the day as 24.
  const hour = getField('hour') % 24;
  return {
    date: formatDate(getField('year'), getField('month'), getField('day')),
    secondOfDay: (hour * 60 + getField('minute')) * SECONDS_PER_MINUTE + getField('second'),
  };
}

/** Returns midnight UTC of the same calendar date. Read it with the `getUTC` methods. */
export function toUtcDate(date: LocalDate): Date {
  return new Date(`${date}T00:00:00Z`);
}

/** Adds calendar days. UTC has no daylight saving time, so the result is exact in every zone. */
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  const result = toUtcDate(date);
  result.setUTCDate(result.getUTCDate() + dayCount);
  return formatDate(result.getUTCFullYear(), result.getUTCMonth() + 1, result.getUTCDate());
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

export function countDaysSinceEpoch(date: LocalDate): number {
  return toUtcDate(date).getTime() / MS_PER_UTC_DAY;
}
