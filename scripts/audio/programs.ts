import { execFile } from 'node:child_process';
import which from 'which';

/** Each required program, with the Debian packages that provide it. */
const PROGRAM_PACKAGES = {
  'RHVoice-test': 'rhvoice and rhvoice-english',
  ffmpeg: 'ffmpeg',
  sox: 'sox',
  praat: 'praat',
};
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

interface RunOptions {
  input?: string | Uint8Array;
  environment?: Record<string, string>;
}

export function checkPrograms(): void {
  const missingPrograms = Object.entries(PROGRAM_PACKAGES)
    .filter(([program]) => which.sync(program, { nothrow: true }) === null)
    .map(([program, packages]) => `${program} (from ${packages})`);
  if (missingPrograms.length > 0) {
    throw new Error(`programs not on PATH: ${missingPrograms.join(', ')}; see docs/audio.md`);
  }
}

/** Resolves with the standard output; rejects if the exit status is not 0. */
export function runProgram(
  program: keyof typeof PROGRAM_PACKAGES,
  programArguments: readonly (string | number)[],
  { input, environment }: RunOptions = {},
): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const child = execFile(
      program,
      programArguments.map(String),
      { encoding: 'buffer', maxBuffer: MAX_OUTPUT_BYTES, env: { ...process.env, ...environment } },
      (error, output) => (error ? reject(error) : resolve(output)),
    );
    child.stdin?.on('error', reject).end(input);
  });
}
