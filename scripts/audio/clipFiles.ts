import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import type { AudioFile } from '../../src/domain/content';

const AUDIO_DIRECTORY = path.join(__dirname, '../../assets/audio');

export function getClipPath(file: AudioFile): string {
  return path.join(AUDIO_DIRECTORY, file);
}

/** Returns the MP3 files that exist below `assets/audio/`. */
export function listClipFiles(): AudioFile[] {
  if (!existsSync(AUDIO_DIRECTORY)) {
    return [];
  }
  return readdirSync(AUDIO_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.mp3'))
    .map((file) => file.replaceAll(path.sep, '/'));
}

export function measureTotalClipBytes(): number {
  return listClipFiles().reduce((total, file) => total + statSync(getClipPath(file)).size, 0);
}
