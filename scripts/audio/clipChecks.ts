import type { Clip, SilenceClip, SpeechClip } from './clips';
import { measureDurationMs, measurePeakDbfs, measureSpeechLevelDbfs, type Samples } from './signal';

const MIN_SPEECH_LEVEL_DBFS = -26;
/** Above `SETTINGS.maxPeakDbfs`, because MP3 encoding overshoots the input's peaks. */
const MAX_DECODED_PEAK_DBFS = -0.5;
const MIN_MS_PER_LETTER = 45;
const MAX_MS_PER_LETTER = 150;
/** Covers the silence around the speech and the slow delivery of a single word. */
const DURATION_ALLOWANCE_MS = 900;
const SILENCE_TOLERANCE_MS = 50;

function findSpeechDefect(clip: SpeechClip, samples: Samples): string | null {
  const speechLevelDbfs = measureSpeechLevelDbfs(samples);
  if (samples.length === 0 || speechLevelDbfs < MIN_SPEECH_LEVEL_DBFS) {
    return `speech level ${speechLevelDbfs.toFixed(1)} dBFS is below ${MIN_SPEECH_LEVEL_DBFS} dBFS`;
  }

  const peakDbfs = measurePeakDbfs(samples);
  if (peakDbfs > MAX_DECODED_PEAK_DBFS) {
    return `peak ${peakDbfs.toFixed(1)} dBFS exceeds ${MAX_DECODED_PEAK_DBFS} dBFS`;
  }

  const text = clip.segments.map((segment) => segment.text).join(' ');
  const letterCount = text.replace(/[^\p{L}\p{N}]/gu, '').length;
  const minDurationMs = letterCount * MIN_MS_PER_LETTER;
  const maxDurationMs = letterCount * MAX_MS_PER_LETTER + DURATION_ALLOWANCE_MS;
  const durationMs = Math.round(measureDurationMs(samples));
  if (durationMs < minDurationMs || durationMs > maxDurationMs) {
    return `duration ${durationMs} ms is outside ${minDurationMs}-${maxDurationMs} ms for "${text}"`;
  }
  return null;
}

function findSilenceDefect(clip: SilenceClip, samples: Samples): string | null {
  const durationMs = Math.round(measureDurationMs(samples));
  return Math.abs(durationMs - clip.durationMs) > SILENCE_TOLERANCE_MS
    ? `duration ${durationMs} ms differs from durationMs ${clip.durationMs}`
    : null;
}

/** Describes what is wrong with the decoded `samples` of `clip`, or returns null. */
export function findClipDefect(clip: Clip, samples: Samples): string | null {
  return clip.kind === 'speech'
    ? findSpeechDefect(clip, samples)
    : findSilenceDefect(clip, samples);
}
