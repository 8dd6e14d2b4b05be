import { rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { bundledContent } from '../src/data/bundledContent';
import { createCatalog } from '../src/data/catalog';
import { getClipPath, listClipFiles, listClipPaths } from './audio/clipFiles';
import { generateClip } from './audio/clipGeneration';
import { type Clip, listClips } from './audio/clips';
import { runConcurrently } from './audio/concurrency';
import {
  calculateInputHash,
  listOrphanedFiles,
  listOutdatedClips,
  type Manifest,
  readManifest,
  writeManifest,
} from './audio/manifest';
import { checkPrograms } from './audio/programs';
import { verifyVoices } from './audio/voiceVerification';
import { measureSizeMb } from './release/sizeBudget';

function reportError(error: unknown, prefix = ''): void {
  console.error(`${prefix}${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}

function removeOrphans(clips: readonly Clip[], manifest: Manifest): void {
  const knownFiles = new Set([...listClipFiles(), ...manifest.keys()]);
  const orphanedFiles = listOrphanedFiles(clips, knownFiles);
  for (const file of orphanedFiles) {
    rmSync(getClipPath(file), { force: true });
    manifest.delete(file);
  }
  writeManifest(manifest);
  console.log(`Removed ${orphanedFiles.length} orphaned clips.`);
}

async function generateOutdatedClips(
  clips: readonly Clip[],
  manifest: Manifest,
  voiceDirectory: string,
): Promise<void> {
  const outdatedClips = listOutdatedClips(clips, manifest, listClipFiles());
  console.log(`Generating ${outdatedClips.length} of ${clips.length} clips.`);
  await runConcurrently(outdatedClips, availableParallelism(), async (clip) => {
    try {
      await generateClip(clip, voiceDirectory);
      manifest.set(clip.file, calculateInputHash(clip));
      // Written after each clip, so that an interrupted run resumes.
      writeManifest(manifest);
    } catch (error) {
      reportError(error, `${clip.file}: `);
    }
  });
}

async function generateAudio(): Promise<void> {
  const directoryArgument = process.argv[2];
  if (directoryArgument === undefined) {
    throw new Error('usage: npm run generate:audio -- VOICE_DIRECTORY; see docs/audio.md');
  }
  const voiceDirectory = path.resolve(directoryArgument);
  checkPrograms();
  await verifyVoices(voiceDirectory);

  const clips = listClips(createCatalog(bundledContent));
  const manifest = readManifest();
  removeOrphans(clips, manifest);
  await generateOutdatedClips(clips, manifest, voiceDirectory);
  console.log(`Total size: ${measureSizeMb(listClipPaths()).toFixed(1)} MB.`);
}

generateAudio().catch(reportError);
