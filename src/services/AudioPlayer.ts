import type { AudioFile } from '../domain/content';

export interface QueueTrack {
  file: AudioFile;
  /** Shown on the lock screen. */
  title: string;
  subtitle: string;
}

export interface AudioPlayerEvents {
  /** The clip, or the last track of the queue, played to its end. */
  ended: undefined;
  /** A call or a navigation prompt took the audio focus. */
  interrupted: undefined;
  /** The interruption ended. */
  resumed: undefined;
  /** The file is missing or cannot be decoded. */
  error: { file: AudioFile };
  /** The queue moved to the track at `index`. */
  activeIndexChanged: { index: number };
  /** Emitted about once a second while a queue is audibly playing. */
  progress: undefined;
  /** A lock-screen, headset or car control was pressed. The player does not act on it. */
  remoteCommand: { command: 'play' | 'pause' | 'next' };
}

/** Commands return at once and run in order. A failure is reported by the `error` event. */
export interface AudioPlayer {
  /** Replaces whatever is playing with one clip. */
  play(file: AudioFile, rate: number): void;
  /** Replaces whatever is playing with a queue that advances without JavaScript. */
  playQueue(tracks: readonly QueueTrack[], rate: number): void;
  appendToQueue(tracks: readonly QueueTrack[]): void;
  skipToIndex(index: number): void;
  pause(): void;
  resume(): void;
  stop(): void;
  /** Returns the function that removes the listener. */
  addListener<Name extends keyof AudioPlayerEvents>(
    name: Name,
    listener: (event: AudioPlayerEvents[Name]) => void,
  ): () => void;
}
