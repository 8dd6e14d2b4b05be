import { createFakeAudioPlayer } from '../../dev/fakeAudioPlayer';
import { createFakeReminders } from '../../dev/fakeReminders';
import { createSeededRandom } from '../../dev/seededRandom';
import type { Services } from '../../src/services/Services';
import { createFakeClock } from './fakeClock';
import { createFakeLifecycle } from './fakeLifecycle';
import { createFakeProgressStore } from './fakeProgressStore';
import { FakeTimePicker } from './FakeTimePicker';

export const FAKE_CLIP_DURATION_MS = 1000;

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  return {
    progressStore: createFakeProgressStore(),
    audioPlayer: createFakeAudioPlayer({ clipDurationMs: FAKE_CLIP_DURATION_MS }),
    reminders: createFakeReminders(),
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    haptics: { signalSuccess: jest.fn(), signalFailure: jest.fn() },
    clock: createFakeClock(),
    lifecycle: createFakeLifecycle(),
    random: createSeededRandom(),
    deviceLocale: 'en-US',
    hideSplashScreen: jest.fn(),
    redirectBackToExit: jest.fn(() => jest.fn()),
    setNativeAppearance: jest.fn(),
    TimePicker: FakeTimePicker,
  } satisfies Services;
}
