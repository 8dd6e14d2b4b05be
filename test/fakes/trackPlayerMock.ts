/**
 * Replaces the patched react-native-track-player 4.1.2, following its Kotlin and Swift sources:
 *
 *     jest.mock('react-native-track-player', () => jest.requireActual('…/trackPlayerMock').library);
 */
import { Platform } from 'react-native';
import type { PlayerOptions, UpdateOptions } from 'react-native-track-player';
import { AndroidAudioContentType } from 'react-native-track-player/lib/src/constants/AndroidAudioContentType';
import { AppKilledPlaybackBehavior } from 'react-native-track-player/lib/src/constants/AppKilledPlaybackBehavior';
import { Event } from 'react-native-track-player/lib/src/constants/Event';
import { IOSCategory } from 'react-native-track-player/lib/src/constants/IOSCategory';
import { IOSCategoryMode } from 'react-native-track-player/lib/src/constants/IOSCategoryMode';
import { State } from 'react-native-track-player/lib/src/constants/State';
import { setImmediate } from 'node:timers/promises';

import { NativePlayerMock, type NativeTrack, type OperatingSystem } from './nativePlayerMock';

export const OPERATING_SYSTEMS: OperatingSystem[] = ['android', 'ios'];

const ANDROID_RESET_DELAY_MS = 300;
const TIME_STEP_MS = 250;

export const library = {
  __esModule: true,
  default: {},
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  // The library reads these values from the native module.
  Capability: { Play: 'play', Pause: 'pause', SkipToNext: 'next' },
  Event,
  IOSCategory,
  IOSCategoryMode,
  State,
};

function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

export type TrackPlayerMock = ReturnType<typeof installTrackPlayerMock>;

/** Gives `library` a new native player. `onTimeElapsed` can keep a fake clock in step with it. */
export function installTrackPlayerMock(
  os: OperatingSystem,
  onTimeElapsed?: (durationMs: number) => void,
) {
  jest.replaceProperty(Platform, 'OS', os);
  const listeners: { event: Event; listener(payload: object): void }[] = [];
  const player = new NativePlayerMock(os, emitEvent);
  const phone: { isForeground: boolean; setupOptions?: PlayerOptions; options?: UpdateOptions } = {
    isForeground: true,
  };
  let nowMs = 0;
  let pendingReset: { dueMs: number; resolve(): void } | null = null;

  function emitEvent(event: Event, payload: object = {}) {
    void Promise.resolve().then(() => {
      listeners.filter((entry) => entry.event === event).forEach((e) => e.listener(payload));
    });
  }

  function defineCommand<Arguments extends unknown[], Result>(run: (...args: Arguments) => Result) {
    return async (...args: Arguments) => {
      if (phone.setupOptions === undefined) {
        throw createNativeError('player_not_initialized');
      }
      return run(...args);
    };
  }

  const api = {
    addEventListener(event: Event, listener: (payload: object) => void) {
      listeners.push({ event, listener });
    },
    async setupPlayer(options: PlayerOptions) {
      if (phone.setupOptions !== undefined) {
        throw createNativeError('player_already_initialized');
      }
      if (os === 'android' && !phone.isForeground) {
        throw createNativeError('android_cannot_setup_player_in_background');
      }
      phone.setupOptions = options;
    },
    updateOptions: defineCommand((options: UpdateOptions) => (phone.options = options)),
    add: defineCommand((tracks: NativeTrack[]) => player.add(tracks)),
    setQueue: defineCommand((tracks: NativeTrack[]) => {
      if (tracks.length > 0) {
        throw new TypeError('setQueue does not resolve bundled assets');
      }
      player.clear();
    }),
    reset: defineCommand(async () => {
      player.stop();
      if (os === 'android') {
        await new Promise<void>((resolve) => {
          pendingReset = { dueMs: nowMs + ANDROID_RESET_DELAY_MS, resolve };
        });
      }
      player.clear();
    }),
    skip: defineCommand((index: number) => {
      if (os === 'ios') {
        player.setPlayWhenReady(player.state === State.Playing);
      }
      player.load(index);
    }),
    skipToNext: defineCommand(() => player.load((player.index ?? 0) + 1)),
    play: defineCommand(() => player.play()),
    pause: defineCommand(() => player.pause()),
    stop: defineCommand(() => player.stop()),
    setRate: defineCommand((rate: number) => (player.rate = rate)),
    getPlayWhenReady: defineCommand(() => player.playWhenReady),
    getPlaybackState: defineCommand(() => ({ state: player.state })),
    getActiveTrackIndex: defineCommand(() => player.index),
  };
  Object.assign(library.default, api);

  /** Delivers pending events and runs pending commands. No time passes. */
  async function flushEvents() {
    await setImmediate();
  }

  /** Passes native time. No JavaScript timer runs. */
  async function advanceTime(durationMs: number) {
    await flushEvents();
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
      nowMs += TIME_STEP_MS;
      onTimeElapsed?.(TIME_STEP_MS);
      const intervalMs = (phone.options?.progressUpdateEventInterval ?? 0) * 1000;
      if (intervalMs > 0 && nowMs % intervalMs === 0 && player.isAudible()) {
        emitEvent(Event.PlaybackProgressUpdated);
      }
      player.render(TIME_STEP_MS);
      if (pendingReset !== null && pendingReset.dueMs <= nowMs) {
        pendingReset.resolve();
        pendingReset = null;
      }
      await flushEvents();
    }
  }

  async function beginCall() {
    if (os === 'ios') {
      player.setPlayWhenReady(false);
      await flushEvents();
      emitEvent(Event.RemoteDuck, { paused: true });
    } else {
      player.isSuppressed = phone.setupOptions?.autoHandleInterruptions === true;
    }
    await flushEvents();
  }

  async function endCall() {
    if (os === 'ios') {
      if (phone.setupOptions?.autoHandleInterruptions) {
        player.play();
      }
      emitEvent(Event.RemoteDuck, { paused: false });
    } else {
      player.isSuppressed = false;
    }
    await flushEvents();
  }

  /** An unplug and a permanent loss of audio focus produce the same events. */
  async function pausePermanently() {
    player.setPlayWhenReady(false);
    if (os === 'ios') {
      emitEvent(Event.RemoteDuck, { paused: true, permanent: true });
    }
    await flushEvents();
  }

  return {
    api,
    player,
    phone,
    flushEvents,
    advanceTime,
    beginCall,
    endCall,
    unplugHeadphones: pausePermanently,
    loseAudioFocus: pausePermanently,
    async emitNativeEvent(event: Event) {
      emitEvent(event);
      await flushEvents();
    },
  };
}
