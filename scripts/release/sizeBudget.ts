import { statSync } from 'node:fs';

export const MAX_BYTECODE_MB = 6.5;
export const MAX_AUDIO_MB = 45;
const BYTES_PER_MB = 1_000_000;

export function measureSizeMb(filePaths: readonly string[]): number {
  return filePaths.reduce((total, filePath) => total + statSync(filePath).size, 0) / BYTES_PER_MB;
}

/** Returns a line for the report. Throws if the files together exceed `maxSizeMb`. */
export function checkSize(label: string, filePaths: readonly string[], maxSizeMb: number): string {
  const sizeMb = measureSizeMb(filePaths);
  if (sizeMb > maxSizeMb) {
    throw new Error(`${label}: ${sizeMb.toFixed(2)} MB exceeds the budget of ${maxSizeMb} MB`);
  }
  return `${label}: ${sizeMb.toFixed(2)} MB of ${maxSizeMb} MB`;
}
