import { useStore } from 'zustand';

import type { AudioFile } from '../domain/content';
import { useRuntime } from './useRuntime';

export type ClipStatus = 'idle' | 'playing' | 'failed';

export interface Clip {
  status: ClipStatus;
  /** Starts the clip from its beginning. A failed clip is tried again. */
  playClip(): void;
}

export function useClip(file: AudioFile, isSlow = false): Clip {
  const { clipPlayer } = useRuntime();
  const status = useStore(clipPlayer.state, ({ activeClip, failedFiles }): ClipStatus => {
    if (failedFiles.has(file)) {
      return 'failed';
    }
    return activeClip?.file === file && activeClip.isSlow === isSlow ? 'playing' : 'idle';
  });
  return { status, playClip: () => clipPlayer.playClip(file, { isSlow }) };
}
