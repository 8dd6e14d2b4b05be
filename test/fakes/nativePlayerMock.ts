import { Event } from 'react-native-track-player/lib/src/constants/Event';
import { State } from 'react-native-track-player/lib/src/constants/State';

import { getElement } from '../../src/domain/arrays';

export const SPEECH_DURATION_MS = 1500;

export type OperatingSystem = 'android' | 'ios';

export interface NativeTrack {
  url: string;
  title?: string;
  artist?: string;
}

function getDurationMs({ url }: NativeTrack) {
  return Number(/silence_(\d+)/.exec(url)?.[1] ?? SPEECH_DURATION_MS);
}

/** The engine below the library: KotlinAudio 2.1.0 on Android, SwiftAudioEx 1.1.0 on iOS. */
export class NativePlayerMock {
  tracks: NativeTrack[] = [];
  index: number | undefined;
  state = State.None;
  playWhenReady = false;
  rate = 1;
  /** Android keeps `playWhenReady` during a call, and outputs nothing. */
  isSuppressed = false;
  readonly failingUrls = new Set(['file:///missing.mp3']);
  /** Every track that became audible, in order. */
  readonly playedUrls: string[] = [];
  private positionMs = 0;

  constructor(
    private readonly os: OperatingSystem,
    private readonly emitEvent: (event: Event, payload?: object) => void,
  ) {}

  isAudible() {
    const hasMedia = this.state === State.Loading || this.state === State.Playing;
    return hasMedia && this.playWhenReady && !this.isSuppressed;
  }

  /** A pause by the system leaves `state` unchanged on iOS. */
  setPlayWhenReady(playWhenReady: boolean) {
    if (this.playWhenReady !== playWhenReady) {
      this.playWhenReady = playWhenReady;
      this.emitEvent(Event.PlaybackPlayWhenReadyChanged, { playWhenReady });
    }
  }

  play() {
    this.setPlayWhenReady(true);
    if (this.index !== undefined && this.state !== State.Ended) {
      this.prepare(this.index);
    }
  }

  pause() {
    this.setPlayWhenReady(false);
    if (this.state === State.Playing) {
      this.state = State.Paused;
    }
  }

  stop() {
    this.state = State.Stopped;
    this.setPlayWhenReady(false);
  }

  clear() {
    this.tracks = [];
    this.index = undefined;
    this.state = State.None;
    this.emitEvent(Event.PlaybackActiveTrackChanged, {});
  }

  add(tracks: NativeTrack[]) {
    this.tracks.push(...tracks);
    if (this.index === undefined) {
      this.load(0);
    }
  }

  load(index: number) {
    this.index = index;
    this.positionMs = 0;
    this.emitEvent(Event.PlaybackActiveTrackChanged, { index });
    this.prepare(index);
  }

  /** Plays `durationMs` of real time. The rate scales every track, including silence. */
  render(durationMs: number) {
    if (this.index === undefined || !this.isAudible()) {
      return;
    }
    const track = getElement(this.tracks, this.index);
    if (this.positionMs === 0) {
      this.playedUrls.push(track.url);
    }
    this.state = State.Playing;
    this.positionMs += durationMs * this.rate;
    if (this.positionMs < getDurationMs(track)) {
      return;
    }
    if (this.index + 1 < this.tracks.length) {
      this.load(this.index + 1);
    } else {
      this.state = State.Ended;
      this.emitEvent(Event.PlaybackQueueEnded, { track: this.index });
    }
  }

  private prepare(index: number) {
    if (!this.failingUrls.has(getElement(this.tracks, index).url)) {
      this.state = State.Loading;
      return;
    }
    // Android replaces its error state if the failure arrives together with the track change.
    this.state = this.os === 'ios' ? State.Error : State.None;
    this.emitEvent(Event.PlaybackError, {});
    if (this.os === 'ios') {
      this.emitEvent(Event.PlaybackError, {});
    }
  }
}
