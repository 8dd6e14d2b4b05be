import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioFile } from '../domain/content';
import type { AudioRate } from '../domain/preferences';
import type { Services } from '../services/Services';
import type { Progress } from '../store/progress';

const SLOW_RATE_FACTOR = 0.7;

export interface ClipPlayerState {
  activeClip: { file: AudioFile; isSlow: boolean } | null;
  /** The files whose last attempt failed. Their controls show the muted icon. */
  failedFiles: ReadonlySet<AudioFile>;
}

/** Plays clips outside a drive, at the speed chosen in Settings. */
export interface ClipPlayer {
  state: StoreApi<ClipPlayerState>;
  playClip(file: AudioFile, options?: { isSlow?: boolean }): void;
  /** Plays the files one after another and skips those that fail. */
  playSequence(files: readonly AudioFile[], options?: { isSlow?: boolean }): void;
  stopClip(): void;
}

export function createClipPlayer(
  { audioPlayer, lifecycle }: Pick<Services, 'audioPlayer' | 'lifecycle'>,
  progress: Progress,
): ClipPlayer {
  const state = createStore<ClipPlayerState>(() => ({ activeClip: null, failedFiles: new Set() }));
  let queuedFiles: readonly AudioFile[] = [];

  function playSequence(files: readonly AudioFile[], { isSlow = false } = {}): void {
    const { profile, failure } = progress.state.getState();
    const [file, ...followingFiles] = files;
    if (file === undefined || failure !== null) {
      stopClip();
      return;
    }
    const rate: AudioRate = profile?.audioRate ?? 1;
    const failedFiles = new Set(state.getState().failedFiles);
    failedFiles.delete(file);
    queuedFiles = followingFiles;
    state.setState({ activeClip: { file, isSlow }, failedFiles });
    audioPlayer.play(file, isSlow ? rate * SLOW_RATE_FACTOR : rate);
  }

  function stopClip(): void {
    if (state.getState().activeClip !== null) {
      state.setState({ activeClip: null });
      audioPlayer.stop();
    }
  }

  function playNextClip(): void {
    const { activeClip } = state.getState();
    if (activeClip !== null) {
      state.setState({ activeClip: null });
      playSequence(queuedFiles, { isSlow: activeClip.isSlow });
    }
  }

  audioPlayer.addListener('ended', playNextClip);
  audioPlayer.addListener('error', ({ file }) => {
    const { activeClip, failedFiles } = state.getState();
    if (activeClip?.file === file) {
      state.setState({ failedFiles: new Set([...failedFiles, file]) });
      playNextClip();
    }
  });
  audioPlayer.addListener('interrupted', stopClip);
  audioPlayer.addListener('pausedBySystem', stopClip);
  audioPlayer.addListener('sourceChanged', ({ source }) => {
    // A drive replaced the clip, so a later `stopClip` must not stop the player.
    if (source === 'queue') {
      state.setState({ activeClip: null });
    }
  });
  lifecycle.addListener((isForeground) => {
    if (!isForeground) {
      stopClip();
    }
  });
  progress.state.subscribe(({ profile, failure }) => {
    if (profile === null || failure !== null) {
      stopClip();
    }
  });

  return {
    state,
    playClip: (file, options) => playSequence([file], options),
    playSequence,
    stopClip,
  };
}
