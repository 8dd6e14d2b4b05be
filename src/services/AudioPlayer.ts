import type { AudioFile } from '../domain/content';
import type { EventEmitter } from './eventEmitter';

export interface QueueTrack {
  file: AudioFile;
  /** Shown on the lock screen. */
  title: string;
  subtitle: string;
}

/** What the player holds: a clip from `play`, a queue from `playQueue`, or nothing. */
export type AudioSource = 'clip' | 'queue' | null;

export type RemoteCommand = 'play' | 'pause' | 'next';

/** Events describe the current source only. A replaced source emits nothing more. */
export interface AudioPlayerEvents {
  /** Emitted synchronously by `play`, `playQueue` and `stop`, which discard the previous source. */
  sourceChanged: { source: AudioSource };
  /** The clip played to its end, or the queue has no track left. */
  ended: undefined;
  /** A call or a navigation prompt took the audio focus. */
  interrupted: undefined;
  /** The interruption ended. */
  resumed: undefined;
  /**
   * The headphones were unplugged or the audio focus was lost permanently. Playback is paused,
   * and only the user may resume it, even if `resumed` follows.
   */
  pausedBySystem: undefined;
  /** The file is missing or cannot be decoded. A queue continues with its next track. */
  error: { file: AudioFile };
  /** The queue moved to the track at `index`. */
  activeIndexChanged: { index: number };
  /** Emitted about once a second while a queue is audibly playing. */
  progress: undefined;
  /** A lock-screen, headset or car control was pressed. The player does not act on it. */
  remoteCommand: { command: RemoteCommand };
}

/** Commands return at once and run in order. A failure is reported by the `error` event. */
export interface AudioPlayer {
  /** Replaces whatever is playing with one clip. */
  play(file: AudioFile, rate: number): void;
  /** Replaces whatever is playing with a queue that advances without JavaScript. */
  playQueue(tracks: readonly QueueTrack[], rate: number): void;
  appendToQueue(tracks: readonly QueueTrack[]): void;
  /** A playing queue keeps playing, and a paused queue stays paused. */
  skipToIndex(index: number): void;
  pause(): void;
  resume(): void;
  stop(): void;
  /** Returns the function that removes the listener. */
  addListener: EventEmitter<AudioPlayerEvents>['addListener'];
}
