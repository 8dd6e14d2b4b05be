import { FAKE_CLIP_DURATION_MS } from '../fakes/fakeServices';
import { advanceTime, pressButton } from '../renderApp';

/** Four announcements, ten items in rounds of 3, 3, 4 and 5 tracks, and the closing line. */
export const LESSON_TRACK_COUNT = 4 * 2 + 10 * (3 + 3 + 4 + 5) + 2;

/** These steps operate the English interface. */

export function openDrivingSetup() {
  pressButton(/^Driving Mode/);
}

export function startDrive() {
  openDrivingSetup();
  pressButton('Start');
}

export function advanceTracks(trackCount: number) {
  advanceTime(trackCount * FAKE_CLIP_DURATION_MS);
}

export function endDrive() {
  pressButton('Pause');
  pressButton('End');
}
