import { Platform } from 'react-native';
import TrackPlayer, { Event } from 'react-native-track-player';

import { getElement } from '../../domain/arrays';
import type { AudioPlayer, AudioPlayerEvents, AudioSource, QueueTrack } from '../AudioPlayer';
import { createEventEmitter } from '../eventEmitter';
import {
  addTracks,
  clearTracks,
  enableRemoteControls,
  findFailedIndex,
  releasePlayer,
  setUpPlayer,
} from './trackPlayerCommands';

const CLIP_TITLE = 'Doble Play';

const REMOTE_COMMANDS = [
  [Event.RemotePlay, 'play'],
  [Event.RemotePause, 'pause'],
  [Event.RemoteNext, 'next'],
] as const;

/** The state of one call to `play` or `playQueue`. */
interface Playback {
  source: NonNullable<AudioSource>;
  tracks: QueueTrack[];
  /** Null until the native player reports the first track. */
  activeIndex: number | null;
  /** While false, native events still describe the previous playback. */
  isLoaded: boolean;
  /** Whether the last command that ran was to play or to pause. */
  isPlayRequested: boolean;
}

/** Adds its own listeners, so it needs no playback service. The patched library starts none. */
export function createTrackPlayerAudioPlayer(): AudioPlayer {
  const events = createEventEmitter<AudioPlayerEvents>();
  let current: Playback | null = null;
  let lastCommand = Promise.resolve();
  let isSetUp = false;
  /** What the native player holds. It follows `current` once the pending commands have run. */
  let loadedSource: AudioSource = null;

  /** Runs `command` after all earlier ones, unless `playback` has been replaced by then. */
  function enqueueCommand(playback: Playback | null, command: () => Promise<void>): void {
    lastCommand = lastCommand
      .then(() => (playback === current ? command() : undefined))
      .catch((error: unknown) => {
        console.warn('A react-native-track-player command failed', error);
        if (playback !== null && playback === current) {
          abortPlayback(playback);
        }
      });
  }

  function enqueueForCurrent(command: (playback: Playback) => Promise<void>): void {
    const playback = current;
    if (playback !== null) {
      enqueueCommand(playback, () => command(playback));
    }
  }

  function releasePlayback(): void {
    current = null;
    enqueueCommand(null, async () => {
      if (loadedSource !== null) {
        await releasePlayer(loadedSource);
        loadedSource = null;
      }
    });
  }

  function abortPlayback({ source, tracks, activeIndex }: Playback): void {
    releasePlayback();
    events.emit('error', { file: getElement(tracks, activeIndex ?? 0).file });
    if (source === 'queue' && current === null) {
      events.emit('ended', undefined);
    }
  }

  async function requestPlayState(playback: Playback, shouldPlay: boolean): Promise<void> {
    playback.isPlayRequested = shouldPlay;
    await (shouldPlay ? TrackPlayer.play() : TrackPlayer.pause());
  }

  async function loadPlayback(playback: Playback, rate: number): Promise<void> {
    if (!isSetUp) {
      await setUpPlayer();
      isSetUp = true;
    }
    await clearTracks();
    loadedSource = playback.source;
    if (playback.source === 'queue') {
      await enableRemoteControls();
    }
    await TrackPlayer.setRate(rate);
    playback.isLoaded = true;
    await addTracks(playback.tracks);
    if (playback === current) {
      await requestPlayState(playback, true);
    }
  }

  function startPlayback(source: Playback['source'], tracks: QueueTrack[], rate: number): void {
    current = { source, tracks, activeIndex: null, isLoaded: false, isPlayRequested: false };
    enqueueForCurrent((playback) => loadPlayback(playback, rate));
    events.emit('sourceChanged', { source });
  }

  function pausePlayback(): void {
    enqueueForCurrent((playback) => requestPlayState(playback, false));
  }

  function reportActiveIndex(playback: Playback, index: number): void {
    if (playback.source === 'queue' && playback.activeIndex !== index) {
      playback.activeIndex = index;
      events.emit('activeIndexChanged', { index });
    }
  }

  function reportSystemPause(): void {
    pausePlayback();
    events.emit('pausedBySystem', undefined);
  }

  /** A failed track stops the native queue until it is skipped. */
  async function recoverFromError(playback: Playback): Promise<void> {
    const index = await findFailedIndex();
    if (index === undefined || playback !== current) {
      return;
    }
    reportActiveIndex(playback, index);
    if (index === playback.tracks.length - 1) {
      abortPlayback(playback);
      return;
    }
    events.emit('error', { file: getElement(playback.tracks, index).file });
    // A listener may have stopped the queue.
    if (playback === current) {
      await TrackPlayer.skipToNext();
      await requestPlayState(playback, playback.isPlayRequested);
    }
  }

  /** The event also follows this player's own commands, so the native state is read again. */
  async function detectSystemPause(playback: Playback): Promise<void> {
    const playWhenReady = await TrackPlayer.getPlayWhenReady();
    if (playback !== current || !playback.isPlayRequested || playWhenReady) {
      return;
    }
    if (Platform.OS === 'android') {
      // Android suspends and resumes for a call by itself, leaving `playWhenReady` true.
      reportSystemPause();
    } else {
      // On iOS this is a call or an unplug. A `RemoteDuck` event tells them apart.
      events.emit('interrupted', undefined);
    }
  }

  TrackPlayer.addEventListener(Event.PlaybackActiveTrackChanged, ({ index }) => {
    if (current?.isLoaded && index !== undefined) {
      reportActiveIndex(current, index);
    }
  });
  TrackPlayer.addEventListener(Event.PlaybackQueueEnded, () => {
    if (current?.isLoaded) {
      releasePlayback();
      events.emit('ended', undefined);
    }
  });
  TrackPlayer.addEventListener(Event.PlaybackError, () => {
    if (current?.isLoaded) {
      enqueueForCurrent(recoverFromError);
    }
  });
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, () => {
    // iOS also emits this event when a paused player changes its track.
    if (current?.source === 'queue' && current.isPlayRequested) {
      events.emit('progress', undefined);
    }
  });
  TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, ({ playWhenReady }) => {
    if (current?.isLoaded && !playWhenReady) {
      enqueueForCurrent(detectSystemPause);
    }
  });
  TrackPlayer.addEventListener(Event.RemoteDuck, ({ paused, permanent }) => {
    if (permanent) {
      reportSystemPause();
    } else {
      events.emit(paused ? 'interrupted' : 'resumed', undefined);
    }
  });
  for (const [event, command] of REMOTE_COMMANDS) {
    TrackPlayer.addEventListener(event, () => events.emit('remoteCommand', { command }));
  }

  return {
    play: (file, rate) => startPlayback('clip', [{ file, title: CLIP_TITLE, subtitle: '' }], rate),
    playQueue: (tracks, rate) => startPlayback('queue', [...tracks], rate),
    appendToQueue(tracks) {
      enqueueForCurrent(async (playback) => {
        await addTracks(tracks);
        playback.tracks.push(...tracks);
      });
    },
    skipToIndex(index) {
      enqueueForCurrent(async (playback) => {
        // Android crashes on an index that is out of range.
        if (index >= playback.tracks.length) {
          throw new RangeError(`index ${index} exceeds queue length ${playback.tracks.length}`);
        }
        await TrackPlayer.skip(index);
        // On iOS `skip` plays only if the player's state is Playing, and not while it is loading.
        await requestPlayState(playback, playback.isPlayRequested);
      });
    },
    pause: pausePlayback,
    resume: () => enqueueForCurrent((playback) => requestPlayState(playback, true)),
    stop() {
      releasePlayback();
      events.emit('sourceChanged', { source: null });
    },
    addListener: events.addListener,
  };
}
