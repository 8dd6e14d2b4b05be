import path from 'node:path';
import { parseSamples } from './encoding';
import type { Segment } from './intonation';
import { runProgram } from './programs';
import { SETTINGS } from './settings';
import type { Samples } from './signal';
import { withTemporaryFile } from './temporaryFile';
import type { Voice } from './voices';

const FINAL_RISE_SCRIPT = path.join(__dirname, 'addFinalRise.praat');
/** Keeps resampling from clipping. */
const HEADROOM_DB = 3;

export async function runSynthesizer(
  text: string,
  voice: Voice,
  voiceDirectory: string,
  wavPath: string,
): Promise<void> {
  const { profile, ratePercent, pitchPercent, language } = voice;
  await runProgram(
    'RHVoice-test',
    ['-p', profile, '-q', 'max', '-r', ratePercent, '-t', pitchPercent, '-o', wavPath],
    // RHVOICE_DATA_PATH replaces the system directory, which holds the English voices.
    { input: text, environment: language === 'es' ? { RHVOICE_DATA_PATH: voiceDirectory } : {} },
  );
}

async function addFinalRise(wavPath: string): Promise<void> {
  const { durationSeconds, startRatio, endRatio } = SETTINGS.finalRise;
  const scriptArguments = [wavPath, durationSeconds, startRatio, endRatio];
  await runProgram('praat', ['--run', '--no-pref-files', FINAL_RISE_SCRIPT, ...scriptArguments]);
}

async function readResampled(wavPath: string, speedFactor: number): Promise<Samples> {
  const effects = ['gain', -HEADROOM_DB, 'speed', speedFactor, 'rate', SETTINGS.sampleRateHz];
  return parseSamples(await runProgram('sox', ['-R', wavPath, '-t', 'f32', '-L', '-', ...effects]));
}

/** `voiceDirectory` holds the Spanish voice and language data. */
export function synthesizeSegment(
  segment: Segment,
  voice: Voice,
  voiceDirectory: string,
): Promise<Samples> {
  return withTemporaryFile('speech.wav', async (wavPath) => {
    await runSynthesizer(segment.text, voice, voiceDirectory, wavPath);
    if (segment.hasFinalRise) {
      await addFinalRise(wavPath);
    }
    return readResampled(wavPath, voice.speedFactor);
  });
}
