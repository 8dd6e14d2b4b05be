import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import type { AudioFile } from '../../src/domain/content';

const RELATIVE_AUDIO_DIRECTORY = 'assets/audio';
const AUDIO_DIRECTORY = path.join(__dirname, '../..', RELATIVE_AUDIO_DIRECTORY);
export const CLIP_EXTENSION = '.mp3';

export function getClipPath(file: AudioFile): string {
  return path.join(AUDIO_DIRECTORY, file);
}

/** Returns the MP3 files that exist below `assets/audio/`. */
export function listClipFiles(): AudioFile[] {
  if (!existsSync(AUDIO_DIRECTORY)) {
    return [];
  }
  return readdirSync(AUDIO_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(CLIP_EXTENSION))
    .map((file) => file.replaceAll(path.sep, '/'));
}

/** Returns the paths of the same files, relative to the repository root. */
export function listClipPaths(): string[] {
  return listClipFiles().map((file) => `${RELATIVE_AUDIO_DIRECTORY}/${file}`);
}
