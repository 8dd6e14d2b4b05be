import type { DrivingOptions } from '../src/playback/drivingRunner';
import type { DrivingPosition } from '../src/playback/drivingState';
import { createTestRuntime } from './createTestRuntime';
import { createDrivingCatalog, createDrivingOptions } from './drivingFixtures';
import { FAKE_CLIP_DURATION_MS } from './fakes/fakeServices';

const MAX_TRACK_COUNT = 2000;

/** A runtime over the fake player, with an English-speaking profile. Needs Jest's fake timers. */
export function setUpDrive(itemCounts: Record<string, number> = { a: 2 }) {
  const runtime = createTestRuntime({ catalog: createDrivingCatalog(itemCounts) });
  const runner = runtime.drivingRunner;

  function advanceTracks(trackCount: number) {
    jest.advanceTimersByTime(trackCount * FAKE_CLIP_DURATION_MS);
  }

  function getPosition() {
    const state = runner.state.getState();
    return 'position' in state ? state.position : null;
  }

  function getResult() {
    const state = runner.state.getState();
    return state.status === 'ended' ? state.result : null;
  }

  function advanceUntil(isDone: () => boolean) {
    for (let trackCount = 0; !isDone(); trackCount += 1) {
      if (trackCount === MAX_TRACK_COUNT) {
        throw new Error(`isDone is still false after MAX_TRACK_COUNT ${MAX_TRACK_COUNT} tracks`);
      }
      advanceTracks(1);
    }
  }

  return {
    ...runtime,
    ...runtime.services,
    runner,
    advanceTracks,
    getPosition,
    getResult,
    getStatus: () => runner.state.getState().status,
    startDrive: (overrides?: Partial<DrivingOptions>) =>
      runner.start(createDrivingOptions(overrides)),
    advanceToEnd: () => advanceUntil(() => getResult() !== null),
    advanceToPosition(expected: Partial<DrivingPosition>) {
      advanceUntil(() => expect.objectContaining(expected).asymmetricMatch(getPosition()));
    },
  };
}
