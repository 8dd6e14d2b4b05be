import type { AddTrack } from 'react-native-track-player';

import type { AudioFile } from '../../domain/content';

/** The result of `require()` for an audio file. It is opaque: only `TrackPlayer.add` resolves it. */
export type AudioAsset = AddTrack['url'];

interface AudioAssetContext {
  (key: string): AudioAsset;
  keys(): string[];
}

declare global {
  interface NodeRequire {
    /** Provided by Metro with `unstable_allowRequireContext`. */
    context(directory: string, isRecursive: boolean, filter: RegExp): AudioAssetContext;
  }
}

const context = require.context('../../../assets/audio', true, /\.mp3$/);
const bundledKeys = new Set(context.keys());

export function findAudioAsset(file: AudioFile): AudioAsset | undefined {
  const key = `./${file}`;
  return bundledKeys.has(key) ? context(key) : undefined;
}
