import { createSilence, type Samples } from '../scripts/audio/signal';

/** Returns a square wave, whose RMS level and peak both equal `levelDbfs`. */
export function createTone(durationMs: number, levelDbfs: number): Samples {
  const amplitude = 10 ** (levelDbfs / 20);
  return createSilence(durationMs).map((_, index) => (index % 2 === 0 ? amplitude : -amplitude));
}
