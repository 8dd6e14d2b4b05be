import type { AudioPlayer, AudioPlayerEvents } from '../src/services/AudioPlayer';
import { createEventEmitter } from '../src/services/eventEmitter';
import {
  type ClipRequest,
  createSequentialAudioPlayer,
  type LoadedClip,
} from './sequentialAudioPlayer';

/** Plays the real clips through one HTML audio element. */
export function createBrowserAudioPlayer(): AudioPlayer {
  const element = new Audio();

  function loadClip({ file, rate, onEnded, onError }: ClipRequest): LoadedClip {
    let isReleased = false;
    element.src = `/audio/${file}`;
    // Loading a source resets `playbackRate` to the default rate.
    element.defaultPlaybackRate = rate;
    element.playbackRate = rate;
    element.onended = onEnded;
    element.onerror = onError;

    return {
      play() {
        element.play().catch((error: DOMException) => {
          // `pause` and `release` reject a pending call with AbortError, which is not a failure.
          if (!isReleased && error.name !== 'AbortError') {
            onError();
          }
        });
      },
      pause: () => element.pause(),
      release() {
        isReleased = true;
        element.onended = null;
        element.onerror = null;
        element.pause();
      },
    };
  }

  return createSequentialAudioPlayer(createEventEmitter<AudioPlayerEvents>(), loadClip);
}
