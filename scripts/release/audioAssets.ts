import { existsSync } from 'node:fs';
import path from 'node:path';

import { CLIP_EXTENSION } from '../audio/clipFiles';
import type { Bundle } from './bundle';

/** Flattens a path as React Native does for `res/raw`: `a/b-c.mp3` becomes `a_bc`. */
function getAndroidResourceName(clip: string): string {
  return clip
    .slice(0, -CLIP_EXTENSION.length)
    .toLowerCase()
    .replaceAll('/', '_')
    .replace(/[^a-z0-9_]/g, '');
}

/** Of two clips with one Android resource name, Metro silently keeps only one. */
export function checkResourceNames(clips: readonly string[]): void {
  const clipsByName = new Map<string, string>();
  for (const clip of clips) {
    const name = getAndroidResourceName(clip);
    const otherClip = clipsByName.get(name);
    if (otherClip !== undefined) {
      throw new Error(`${otherClip} and ${clip} share the Android resource name ${name}`);
    }
    clipsByName.set(name, clip);
  }
}

function getBundledPath(clip: string, { platform, assetDirectory }: Bundle): string {
  return platform === 'android'
    ? path.join(assetDirectory, 'raw', getAndroidResourceName(clip) + CLIP_EXTENSION)
    : path.join(assetDirectory, 'assets', clip);
}

export function checkClipsAreBundled(clips: readonly string[], bundle: Bundle): void {
  const missingClips = clips.filter((clip) => !existsSync(getBundledPath(clip, bundle)));
  if (missingClips.length > 0) {
    throw new Error(
      `${bundle.platform} bundle lacks ${missingClips.length} clips, such as ${missingClips[0]}`,
    );
  }
}
