import type { Services } from '../src/services/Services';
import { systemClock } from '../src/services/systemClock';
import { systemLifecycle } from '../src/services/systemLifecycle';
import { createBrowserAudioPlayer } from './browserAudioPlayer';
import { createBrowserProgressStore } from './browserProgressStore';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createFakeReminders } from './fakeReminders';

function ignoreCall(): void {
  // The preview has no screen lock, vibration motor, splash screen, Back button or native controls.
}

export function createBrowserServices(storage: Storage): Services {
  return {
    progressStore: createBrowserProgressStore(storage),
    audioPlayer: createBrowserAudioPlayer(),
    reminders: createFakeReminders(),
    keepAwake: { activate: ignoreCall, deactivate: ignoreCall },
    haptics: { signalSuccess: ignoreCall, signalFailure: ignoreCall },
    clock: systemClock,
    lifecycle: systemLifecycle,
    random: Math.random,
    deviceLocale: navigator.language,
    hideSplashScreen: ignoreCall,
    redirectBackToExit: () => ignoreCall,
    setNativeAppearance: ignoreCall,
    TimePicker: BrowserTimePicker,
  };
}
