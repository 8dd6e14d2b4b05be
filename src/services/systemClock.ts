import { convertToLocalTime } from '../domain/dates';
import type { Clock } from './Clock';

/** React Native provides this global but declares no type for it. */
declare const performance: { now(): number };

export const systemClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getEpochMs: () => Date.now(),
  toLocalTime: (epochMs) => convertToLocalTime(epochMs),
};
