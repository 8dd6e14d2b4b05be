import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { findClipDefect } from './clipChecks';
import { getClipPath } from './clipFiles';
import type { Clip } from './clips';
import { decodeMp3, encodeMp3 } from './encoding';
import {
  concatenateSamples,
  createSilence,
  normalizeLevel,
  padLeadingSilence,
  type Samples,
} from './signal';
import { synthesizeSegment } from './synthesis';
import { withTemporaryFile } from './temporaryFile';

async function renderClip(clip: Clip, voiceDirectory: string): Promise<Samples> {
  if (clip.kind === 'silence') {
    return createSilence(clip.durationMs);
  }
  const segmentSamples = await Promise.all(
    clip.segments.map((segment) => synthesizeSegment(segment, clip.voice, voiceDirectory)),
  );
  return padLeadingSilence(normalizeLevel(concatenateSamples(segmentSamples)));
}

/** Writes the clip's file if the encoded audio passes the checks, and throws otherwise. */
export async function generateClip(clip: Clip, voiceDirectory: string): Promise<void> {
  const samples = await renderClip(clip, voiceDirectory);
  await withTemporaryFile('clip.mp3', async (mp3Path) => {
    await encodeMp3(samples, mp3Path);
    const defect = findClipDefect(clip, await decodeMp3(mp3Path));
    if (defect !== null) {
      throw new Error(defect);
    }
    const clipPath = getClipPath(clip.file);
    await mkdir(path.dirname(clipPath), { recursive: true });
    await copyFile(mp3Path, clipPath);
  });
}
