import { statSync } from 'node:fs';

const BYTES_PER_MB = 1_000_000;

/** Returns a line for the report. Throws if the files together exceed `maxSizeMb`. */
export function checkSize(label: string, filePaths: readonly string[], maxSizeMb: number): string {
  const byteCount = filePaths.reduce((total, filePath) => total + statSync(filePath).size, 0);
  const sizeMb = byteCount / BYTES_PER_MB;
  if (sizeMb > maxSizeMb) {
    throw new Error(`${label}: ${sizeMb.toFixed(2)} MB exceeds the budget of ${maxSizeMb} MB`);
  }
  return `${label}: ${sizeMb.toFixed(2)} MB of ${maxSizeMb} MB`;
}
