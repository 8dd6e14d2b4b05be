import { addDays, type LocalDate, type LocalTime, SECONDS_PER_MINUTE } from './dates';

export const DAILY_GOAL_MINUTES = 5;
export const DAILY_GOAL_SECONDS = DAILY_GOAL_MINUTES * SECONDS_PER_MINUTE;

/** Returns the whole minutes that count toward the goal, at most `DAILY_GOAL_MINUTES`. */
export function calculateGoalMinutes(activeSeconds: number): number {
  return Math.min(DAILY_GOAL_MINUTES, Math.floor(activeSeconds / SECONDS_PER_MINUTE));
}

/** Divides an interval shorter than a day, which ends at `end`, between the dates it covers. */
export function splitAtMidnight(
  end: LocalTime,
  seconds: number,
): { date: LocalDate; seconds: number }[] {
  const secondsAfterMidnight = Math.min(seconds, end.secondOfDay);
  return [
    { date: addDays(end.date, -1), seconds: seconds - secondsAfterMidnight },
    { date: end.date, seconds: secondsAfterMidnight },
  ].filter((part) => part.seconds > 0);
}
