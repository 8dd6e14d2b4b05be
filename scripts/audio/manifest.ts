import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { AudioFile } from '../../src/domain/content';
import type { Clip } from './clips';
import { SETTINGS } from './settings';

/** The input hash from which each clip file was generated. */
export type Manifest = Map<AudioFile, string>;

const MANIFEST_PATH = path.join(__dirname, 'manifest.json');
const HASH_LENGTH = 12;
const manifestSchema = z.record(z.string(), z.string());

export function calculateInputHash(clip: Clip): string {
  const input = JSON.stringify([clip, SETTINGS]);
  return createHash('sha256').update(input).digest('hex').slice(0, HASH_LENGTH);
}

export function readManifest(): Manifest {
  const hashes = manifestSchema.parse(JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')));
  return new Map(Object.entries(hashes));
}

export function writeManifest(manifest: Manifest): void {
  const entries = [...manifest].sort(([first], [second]) => (first < second ? -1 : 1));
  writeFileSync(MANIFEST_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}

/** Returns the clips that have no file, or whose file was generated from other input. */
export function listOutdatedClips(
  clips: readonly Clip[],
  manifest: Manifest,
  existingFiles: readonly AudioFile[],
): Clip[] {
  const existingFileSet = new Set(existingFiles);
  return clips.filter(
    (clip) =>
      !existingFileSet.has(clip.file) || manifest.get(clip.file) !== calculateInputHash(clip),
  );
}

/** Returns the `files` that belong to no clip. */
export function listOrphanedFiles(clips: readonly Clip[], files: Iterable<AudioFile>): AudioFile[] {
  const expectedFiles = new Set(clips.map((clip) => clip.file));
  return [...files].filter((file) => !expectedFiles.has(file));
}
