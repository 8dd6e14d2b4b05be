import { SETTINGS } from './settings';

/** Mono samples in [-1, 1] at `SETTINGS.sampleRateHz`. */
export type Samples = Float32Array;

const FRAME_DURATION_MS = 20;
/** A frame is speech if its power is within this range of the loudest frame's. */
const SPEECH_RANGE_DB = 30;

function countSamples(durationMs: number): number {
  return Math.round((durationMs * SETTINGS.sampleRateHz) / 1000);
}

function convertPowerToDb(power: number): number {
  return 10 * Math.log10(power);
}

function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function listFramePowers(samples: Samples): number[] {
  const frameLength = countSamples(FRAME_DURATION_MS);
  return Array.from({ length: Math.ceil(samples.length / frameLength) }, (_, frameIndex) => {
    const frame = samples.subarray(frameIndex * frameLength, (frameIndex + 1) * frameLength);
    return frame.reduce((sum, sample) => sum + sample ** 2, 0) / frameLength;
  });
}

function calculateSpeechThreshold(framePowers: readonly number[]): number {
  return Math.max(...framePowers) / 10 ** (SPEECH_RANGE_DB / 10);
}

export function createSilence(durationMs: number): Samples {
  return new Float32Array(countSamples(durationMs));
}

export function concatenateSamples(parts: readonly Samples[]): Samples {
  return Float32Array.from(parts.flatMap((part) => Array.from(part)));
}

export function measureDurationMs(samples: Samples): number {
  return (samples.length * 1000) / SETTINGS.sampleRateHz;
}

export function measurePeakDbfs(samples: Samples): number {
  return convertPowerToDb(samples.reduce((peak, sample) => Math.max(peak, sample ** 2), 0));
}

/** Returns the RMS level of the speech frames, so that pauses do not lower it. */
export function measureSpeechLevelDbfs(samples: Samples): number {
  const framePowers = listFramePowers(samples);
  const threshold = calculateSpeechThreshold(framePowers);
  return convertPowerToDb(calculateMean(framePowers.filter((power) => power >= threshold)));
}

/**
 * Scales speech to the target level, or as near as the peak limit allows.
 * ffmpeg's `loudnorm` filter fails on clips this short.
 */
export function normalizeLevel(samples: Samples): Samples {
  const gainDb = Math.min(
    SETTINGS.targetSpeechLevelDbfs - measureSpeechLevelDbfs(samples),
    SETTINGS.maxPeakDbfs - measurePeakDbfs(samples),
  );
  const gain = 10 ** (gainDb / 20);
  return samples.map((sample) => sample * gain);
}

/** Extends the silence before the speech to `SETTINGS.leadingSilenceMs`. It never trims. */
export function padLeadingSilence(samples: Samples): Samples {
  const framePowers = listFramePowers(samples);
  const threshold = calculateSpeechThreshold(framePowers);
  const speechStartMs = framePowers.findIndex((power) => power >= threshold) * FRAME_DURATION_MS;
  const paddingMs = Math.max(0, SETTINGS.leadingSilenceMs - speechStartMs);
  return concatenateSamples([createSilence(paddingMs), samples]);
}
