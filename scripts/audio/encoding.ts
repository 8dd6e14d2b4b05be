import { runProgram } from './programs';
import { SETTINGS } from './settings';
import type { Samples } from './signal';

const ERRORS_ONLY = ['-v', 'error', '-xerror'];
const RAW_FORMAT = ['-f', 'f32le', '-ac', 1, '-ar', SETTINGS.sampleRateHz];
const MP3_FORMAT = ['-c:a', 'libmp3lame', '-b:a', `${SETTINGS.bitRateKbps}k`];
const NO_METADATA = ['-id3v2_version', 0, '-map_metadata', -1];
const BIT_EXACT = ['-fflags', '+bitexact', '-flags:a', '+bitexact'];

/** Reads raw 32-bit float samples. */
export function parseSamples(bytes: Uint8Array): Samples {
  // The copy is aligned to 4 bytes, which a pooled Buffer need not be.
  return new Float32Array(Uint8Array.from(bytes).buffer);
}

export async function encodeMp3(samples: Samples, mp3Path: string): Promise<void> {
  const outputOptions = [...MP3_FORMAT, ...NO_METADATA, ...BIT_EXACT];
  await runProgram(
    'ffmpeg',
    [...ERRORS_ONLY, ...RAW_FORMAT, '-i', '-', ...outputOptions, mp3Path],
    {
      input: new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength),
    },
  );
}

export async function decodeMp3(mp3Path: string): Promise<Samples> {
  return parseSamples(
    await runProgram('ffmpeg', [...ERRORS_ONLY, '-i', mp3Path, ...RAW_FORMAT, '-']),
  );
}
