import { convertToLocalTime } from '../../src/domain/dates';

export const DEFAULT_NOW = '2027-03-10T12:00:00-05:00';
export const DEFAULT_TODAY = '2027-03-10';

/** Follows Jest's fake timers, and can also be moved without running a timer. */
export function createFakeClock(now = DEFAULT_NOW, timeZone = 'America/New_York') {
  let monotonicOffsetMs = -performance.now();
  let epochOffsetMs = Date.parse(now);

  function getMonotonicMs() {
    return performance.now() + monotonicOffsetMs;
  }

  return {
    getMonotonicMs,
    getEpochMs: () => Math.round(getMonotonicMs() + epochOffsetMs),
    toLocalTime: (epochMs: number) => convertToLocalTime(epochMs, timeZone),
    /** Passes time as a locked or suspended phone does: no JavaScript timer runs. */
    advanceWithoutTimers(durationMs: number) {
      monotonicOffsetMs += durationMs;
    },
    /** Changes the wall clock alone. */
    setNow(instant: string) {
      epochOffsetMs = Date.parse(instant) - getMonotonicMs();
    },
    setTimeZone(nextTimeZone: string) {
      timeZone = nextTimeZone;
    },
  };
}
