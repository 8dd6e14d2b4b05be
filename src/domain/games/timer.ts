/** A countdown on the monotonic clock. An `Infinity` deadline never expires. */
export interface Timer {
  deadlineMs: number;
  /** Null while the timer runs. */
  pausedAtMs: number | null;
}

export const UNLIMITED_TIMER: Timer = { deadlineMs: Infinity, pausedAtMs: null };

export function startTimer(durationMs: number, nowMs: number): Timer {
  return { deadlineMs: nowMs + durationMs, pausedAtMs: null };
}

export function getRemainingMs(timer: Timer, nowMs: number): number {
  return Math.max(0, timer.deadlineMs - (timer.pausedAtMs ?? nowMs));
}

export function hasExpired(timer: Timer, nowMs: number): boolean {
  return getRemainingMs(timer, nowMs) === 0;
}

export function isTimerRunning(timer: Timer): boolean {
  return timer.pausedAtMs === null && timer.deadlineMs !== Infinity;
}

export function pauseTimer(timer: Timer, nowMs: number): Timer {
  return { ...timer, pausedAtMs: timer.pausedAtMs ?? nowMs };
}

export function resumeTimer(timer: Timer, nowMs: number): Timer {
  return startTimer(getRemainingMs(timer, nowMs), nowMs);
}
