import type { AudioFile } from '../src/domain/content';
import type { AudioPlayer, AudioPlayerEvents, RemoteCommand } from '../src/services/AudioPlayer';
import { createEventEmitter } from '../src/services/eventEmitter';
import {
  type ClipRequest,
  createSequentialAudioPlayer,
  type LoadedClip,
} from './sequentialAudioPlayer';

export interface FakeAudioPlayerOptions {
  /** The duration of every file, including silence, at every rate. */
  clipDurationMs?: number;
  /** Every file except silence emits `error` instead of playing. */
  isSpeechMissing?: boolean;
}

export interface FakeAudioPlayer extends AudioPlayer {
  /** Every file that started to play, in order. */
  readonly playedFiles: AudioFile[];
  /** The rate of each entry of `playedFiles`. */
  readonly playedRates: number[];
  /** These files emit `error` instead of playing. */
  readonly missingFiles: Set<AudioFile>;
  isPlaying(): boolean;
  /** Only emits `interrupted`: pausing is the listener's responsibility. */
  beginInterruption(): void;
  endInterruption(): void;
  unplugHeadphones(): void;
  sendRemoteCommand(command: RemoteCommand): void;
}

/** A silent player that completes each clip after `clipDurationMs`. */
export function createFakeAudioPlayer({
  clipDurationMs = 1000,
  isSpeechMissing = false,
}: FakeAudioPlayerOptions = {}): FakeAudioPlayer {
  const events = createEventEmitter<AudioPlayerEvents>();
  const playedFiles: AudioFile[] = [];
  const playedRates: number[] = [];
  const missingFiles = new Set<AudioFile>();

  function isMissing(file: AudioFile): boolean {
    return missingFiles.has(file) || (isSpeechMissing && !file.startsWith('silence/'));
  }

  /** A paused clip takes the whole of `clipDurationMs` again when it resumes. */
  function loadClip({ file, rate, onEnded, onError }: ClipRequest): LoadedClip {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let hasStarted = false;

    return {
      play() {
        if (isMissing(file)) {
          timer = setTimeout(onError, 0);
          return;
        }
        if (!hasStarted) {
          hasStarted = true;
          playedFiles.push(file);
          playedRates.push(rate);
        }
        timer = setTimeout(onEnded, clipDurationMs);
      },
      pause: () => clearTimeout(timer),
      release: () => clearTimeout(timer),
    };
  }

  const player = createSequentialAudioPlayer(events, loadClip);

  return {
    ...player,
    playedFiles,
    playedRates,
    missingFiles,
    beginInterruption: () => events.emit('interrupted', undefined),
    endInterruption: () => events.emit('resumed', undefined),
    unplugHeadphones() {
      player.pause();
      events.emit('pausedBySystem', undefined);
    },
    sendRemoteCommand: (command) => events.emit('remoteCommand', { command }),
  };
}
