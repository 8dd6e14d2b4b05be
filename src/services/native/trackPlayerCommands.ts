/** Sequences of react-native-track-player calls. The caller runs them one at a time. */
import { Platform } from 'react-native';
import TrackPlayer, {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  Capability,
  IOSCategory,
  IOSCategoryMode,
  State,
} from 'react-native-track-player';

import type { AudioSource, QueueTrack } from '../AudioPlayer';
import { findAudioAsset } from './audioAssets';

const PROGRESS_INTERVAL_SECONDS = 1;

/** Keeps the index of a file that is not bundled, and fails natively like any unreadable file. */
const MISSING_ASSET_URL = 'file:///missing.mp3';

/** Android does not stay in `State.Error`, so a failure is detected by the absence of these. */
const HEALTHY_STATES = [State.Loading, State.Buffering, State.Ready, State.Playing];

/** Rejects on Android while the app is in the background. */
export async function setUpPlayer(): Promise<void> {
  try {
    await TrackPlayer.setupPlayer({
      // On iOS this option would also restart playback that the user had paused.
      autoHandleInterruptions: Platform.OS === 'android',
      // With these two, a navigation prompt pauses the speech instead of lowering its volume.
      androidAudioContentType: AndroidAudioContentType.Speech,
      iosCategoryMode: IOSCategoryMode.SpokenAudio,
      iosCategory: IOSCategory.Playback,
    });
  } catch (error) {
    // The native player outlives a reload of the JavaScript bundle.
    const isAlreadySetUp =
      error instanceof Error && 'code' in error && error.code === 'player_already_initialized';
    if (!isAlreadySetUp) {
      throw error;
    }
  }
}

/** From the first call on, Android shows a media notification for everything that plays. */
export async function enableRemoteControls(): Promise<void> {
  const capabilities = [Capability.Play, Capability.Pause, Capability.SkipToNext];
  await TrackPlayer.updateOptions({
    capabilities,
    compactCapabilities: capabilities,
    progressUpdateEventInterval: PROGRESS_INTERVAL_SECONDS,
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
  });
}

/** Leaves the player stopped and empty, without the 300 ms that `reset` waits on Android. */
export async function clearTracks(): Promise<void> {
  if (Platform.OS === 'android') {
    await TrackPlayer.setQueue([]);
    await TrackPlayer.stop();
  } else {
    await TrackPlayer.reset();
  }
}

/** Gives up the audio focus and the lock-screen controls. */
export async function releasePlayer(loadedSource: AudioSource): Promise<void> {
  if (Platform.OS === 'android' && loadedSource === 'clip') {
    // `reset` would delay the next clip by up to 300 ms.
    await TrackPlayer.stop();
  } else {
    await TrackPlayer.reset();
  }
}

export async function addTracks(tracks: readonly QueueTrack[]): Promise<void> {
  await TrackPlayer.add(
    tracks.map(({ file, title, subtitle }) => ({
      url: findAudioAsset(file) ?? MISSING_ASSET_URL,
      title,
      artist: subtitle,
    })),
  );
}

/**
 * After a `PlaybackError`, returns the index of the failed track, which the event lacks. Returns
 * undefined if the player has moved on since: iOS can report one failure twice.
 */
export async function findFailedIndex(): Promise<number | undefined> {
  const { state } = await TrackPlayer.getPlaybackState();
  return HEALTHY_STATES.includes(state) ? undefined : TrackPlayer.getActiveTrackIndex();
}
