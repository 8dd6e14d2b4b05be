import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { runSynthesizer } from './synthesis';
import { withTemporaryFile } from './temporaryFile';
import { BDL, CLB, MATEO, type Voice } from './voices';

const SPANISH_DATA_FILES = ['voices/mateo/voice.info', 'languages/Spanish/language.info'];
const REFERENCE_TEXTS = { en: 'Throw the fastball.', es: 'Tira la recta.' };

/** The SHA-256 prefix of each voice's WAV file for its reference text. */
const REFERENCES = [
  { voice: BDL, expectedHash: '47ce50e4e518cb61' },
  { voice: CLB, expectedHash: 'ebce9eb5a92e8c22' },
  { voice: MATEO, expectedHash: '058dc866195638d3' },
];
const HASH_LENGTH = 16;

function calculateReferenceHash(voice: Voice, voiceDirectory: string): Promise<string> {
  return withTemporaryFile('reference.wav', async (wavPath) => {
    await runSynthesizer(REFERENCE_TEXTS[voice.language], voice, voiceDirectory, wavPath);
    const wavBytes = await readFile(wavPath);
    return createHash('sha256').update(wavBytes).digest('hex').slice(0, HASH_LENGTH);
  });
}

/** RHVoice replaces a missing voice with another and exits with 0, so its output is compared. */
export async function verifyVoices(voiceDirectory: string): Promise<void> {
  for (const dataFile of SPANISH_DATA_FILES) {
    if (!existsSync(path.join(voiceDirectory, dataFile))) {
      throw new Error(`voice directory "${voiceDirectory}" has no ${dataFile}; see docs/audio.md`);
    }
  }
  for (const { voice, expectedHash } of REFERENCES) {
    const hash = await calculateReferenceHash(voice, voiceDirectory);
    if (hash !== expectedHash) {
      throw new Error(
        `voice "${voice.profile}" has reference hash ${hash}, expected ${expectedHash}: ` +
          'it is missing or is not the version in docs/audio.md',
      );
    }
  }
}
