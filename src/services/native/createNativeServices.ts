import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance, BackHandler, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';

import type { Services } from '../Services';
import { systemClock } from '../systemClock';
import { systemLifecycle } from '../systemLifecycle';
import { AndroidTimePicker } from './AndroidTimePicker';
import { IosTimePicker } from './IosTimePicker';
import { createMmkvProgressStore } from './mmkvProgressStore';
import { createNotifeeReminders } from './notifeeReminders';
import { createTrackPlayerAudioPlayer } from './trackPlayerAudioPlayer';

/** The newest listener runs first, and returning true keeps the event from the navigator's. */
function redirectBackToExit(): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}

export function createNativeServices(): Services {
  return {
    progressStore: createMmkvProgressStore(),
    audioPlayer: createTrackPlayerAudioPlayer(),
    reminders: createNotifeeReminders(),
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
    haptics: {
      signalSuccess: () => HapticFeedback.trigger('notificationSuccess'),
      signalFailure: () => HapticFeedback.trigger('notificationError'),
    },
    clock: systemClock,
    lifecycle: systemLifecycle,
    random: Math.random,
    // iOS reports Spanish only because Info.plist lists it in CFBundleLocalizations.
    deviceLocale: new Intl.DateTimeFormat().resolvedOptions().locale,
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
    redirectBackToExit,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    TimePicker: Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker,
  };
}
