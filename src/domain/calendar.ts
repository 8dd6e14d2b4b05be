import { createRange } from './arrays';
import { addDays, type LocalDate, toUtcDate } from './dates';

export const CALENDAR_DAY_COUNT = 30;
const DAYS_PER_WEEK = 7;

/** Seven cells from Sunday to Saturday. A cell outside the calendar's range is null. */
export type CalendarWeek = (LocalDate | null)[];

/** Returns the weeks that hold the `CALENDAR_DAY_COUNT` dates ending on `today`. */
export function listCalendarWeeks(today: LocalDate): CalendarWeek[] {
  const firstDate = addDays(today, 1 - CALENDAR_DAY_COUNT);
  const leadingCellCount = toUtcDate(firstDate).getUTCDay();
  const weekCount = Math.ceil((leadingCellCount + CALENDAR_DAY_COUNT) / DAYS_PER_WEEK);

  return createRange(weekCount).map((weekIndex) =>
    createRange(DAYS_PER_WEEK).map((weekdayIndex) => {
      const dayIndex = weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCellCount;
      return dayIndex >= 0 && dayIndex < CALENDAR_DAY_COUNT ? addDays(firstDate, dayIndex) : null;
    }),
  );
}
