import { createRange, getElement } from './arrays';
import { addDays, type LocalDate, type LocalTime, MS_PER_SECOND, toUtcDate } from './dates';

const REMINDER_COUNT = 30;
/** Exceeds every UTC offset, and so moves an instant clear of a wall time in any zone. */
const OFFSET_MARGIN_MS = 24 * 60 * 60 * MS_PER_SECOND;

type ToLocalTime = (epochMs: number) => LocalTime;

interface ReminderRequest {
  /** `HH:mm`, 24-hour. */
  time: string;
  nowMs: number;
  goalDates: ReadonlySet<LocalDate>;
  toLocalTime: ToLocalTime;
}

/** `epochMs` is a whole number of seconds. */
function getUtcOffsetMs(epochMs: number, toLocalTime: ToLocalTime): number {
  const { date, secondOfDay } = toLocalTime(epochMs);
  return toUtcDate(date).getTime() + secondOfDay * MS_PER_SECOND - epochMs;
}

/** Binary search: `isMatch` is false up to some index and true from there on. */
function findPartitionIndex(values: number[], isMatch: (value: number) => boolean): number {
  let lowIndex = 0;
  let highIndex = values.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isMatch(getElement(values, middleIndex))) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}

/**
 * Converts ascending wall times (local times encoded as if they were UTC) that span at most one
 * offset change. `toLocalTime` is slow on Hermes, so the change is located by binary search.
 */
function convertToInstants(wallTimesMs: number[], toLocalTime: ToLocalTime): number[] {
  const offsetBeforeMs = getUtcOffsetMs(Math.min(...wallTimesMs) - OFFSET_MARGIN_MS, toLocalTime);
  const offsetAfterMs = getUtcOffsetMs(Math.max(...wallTimesMs) + OFFSET_MARGIN_MS, toLocalTime);

  // Testing the earlier of the two candidates gives a skipped or repeated time the old offset.
  function isAfterChange(wallTimeMs: number): boolean {
    const earlierCandidateMs = wallTimeMs - Math.max(offsetBeforeMs, offsetAfterMs);
    return getUtcOffsetMs(earlierCandidateMs, toLocalTime) === offsetAfterMs;
  }

  const changeIndex =
    offsetBeforeMs === offsetAfterMs ? 0 : findPartitionIndex(wallTimesMs, isAfterChange);
  return wallTimesMs.map(
    (wallTimeMs, index) => wallTimeMs - (index < changeIndex ? offsetBeforeMs : offsetAfterMs),
  );
}

/**
 * Returns the next `REMINDER_COUNT` instants, in epoch milliseconds, at which the local clock shows
 * `time`, without today's if its goal is met. At a daylight saving change, a skipped time moves
 * forward by the length of the gap, and a repeated time occurs once, at its first instant.
 */
export function listReminderTimes({
  time,
  nowMs,
  goalDates,
  toLocalTime,
}: ReminderRequest): number[] {
  const today = toLocalTime(nowMs).date;
  const firstDate = goalDates.has(today) ? addDays(today, 1) : today;
  // The extra date replaces today when its time has passed.
  const wallTimesMs = createRange(REMINDER_COUNT + 1).map((dayIndex) =>
    Date.parse(`${addDays(firstDate, dayIndex)}T${time}:00Z`),
  );
  return convertToInstants(wallTimesMs, toLocalTime)
    .filter((epochMs) => epochMs > nowMs)
    .slice(0, REMINDER_COUNT);
}
