import { getElement } from '../src/domain/arrays';
import type { AudioFile } from '../src/domain/content';
import type { AudioPlayer, AudioPlayerEvents, AudioSource } from '../src/services/AudioPlayer';
import type { EventEmitter } from '../src/services/eventEmitter';

const PROGRESS_INTERVAL_MS = 1000;

export interface ClipRequest {
  file: AudioFile;
  rate: number;
  onEnded(): void;
  onError(): void;
}

/** One loaded clip, initially paused. It calls back asynchronously, and never after `release`. */
export interface LoadedClip {
  play(): void;
  pause(): void;
  release(): void;
}

/** Implements `AudioPlayer` in JavaScript by loading one clip after another. */
export function createSequentialAudioPlayer(
  events: EventEmitter<AudioPlayerEvents>,
  loadClip: (request: ClipRequest) => LoadedClip,
): AudioPlayer & { isPlaying(): boolean } {
  let source: AudioSource = null;
  let files: AudioFile[] = [];
  let rate = 1;
  let clip: LoadedClip | null = null;
  let isPaused = false;
  let progressTimer: ReturnType<typeof setInterval> | undefined;

  function setPaused(value: boolean): void {
    isPaused = value;
    clearInterval(progressTimer);
    if (!isPaused && source === 'queue') {
      progressTimer = setInterval(() => events.emit('progress', undefined), PROGRESS_INTERVAL_MS);
    }
  }

  function unloadSource(): void {
    clip?.release();
    clip = null;
    source = null;
    files = [];
    clearInterval(progressTimer);
  }

  function advanceFrom(index: number): void {
    if (index + 1 < files.length) {
      loadTrack(index + 1);
    } else {
      unloadSource();
      events.emit('ended', undefined);
    }
  }

  function loadTrack(index: number): void {
    const file = getElement(files, index);
    clip?.release();
    const loadedClip = loadClip({
      file,
      rate,
      onEnded: () => advanceFrom(index),
      onError() {
        if (source === 'clip') {
          unloadSource();
        }
        events.emit('error', { file });
        // A listener may have stopped or moved the queue.
        if (clip === loadedClip) {
          advanceFrom(index);
        }
      },
    });
    clip = loadedClip;
    if (!isPaused) {
      clip.play();
    }
    if (source === 'queue') {
      events.emit('activeIndexChanged', { index });
    }
  }

  function replaceSource(nextSource: AudioSource, nextFiles: AudioFile[], nextRate: number): void {
    unloadSource();
    events.emit('sourceChanged', { source: nextSource });
    source = nextSource;
    files = nextFiles;
    rate = nextRate;
    setPaused(false);
    if (files.length > 0) {
      loadTrack(0);
    }
  }

  return {
    play: (file, clipRate) => replaceSource('clip', [file], clipRate),
    playQueue(tracks, queueRate) {
      const queueFiles = tracks.map((track) => track.file);
      replaceSource('queue', queueFiles, queueRate);
    },
    appendToQueue(tracks) {
      if (source === 'queue') {
        files.push(...tracks.map((track) => track.file));
      }
    },
    skipToIndex(index) {
      if (source === 'queue') {
        loadTrack(index);
      }
    },
    pause() {
      if (clip !== null && !isPaused) {
        setPaused(true);
        clip.pause();
      }
    },
    resume() {
      if (clip !== null && isPaused) {
        setPaused(false);
        clip.play();
      }
    },
    stop: () => replaceSource(null, [], 1),
    addListener: events.addListener,
    isPlaying: () => clip !== null && !isPaused,
  };
}
