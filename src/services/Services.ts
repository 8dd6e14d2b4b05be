import type { ComponentType } from 'react';

import type { Language } from '../domain/language';
import type { Appearance } from '../domain/preferences';
import type { RandomSource } from '../domain/random';
import type { AppLifecycle } from './AppLifecycle';
import type { AudioPlayer } from './AudioPlayer';
import type { Clock } from './Clock';
import type { ProgressStore } from './ProgressStore';
import type { Reminders } from './Reminders';

/** Calls are not counted: one `deactivate` undoes any number of `activate` calls. */
export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface Haptics {
  signalSuccess(): void;
  signalFailure(): void;
}

/** An inline control that shows `time` and lets the user change it with the system's picker. */
export interface TimePickerProps {
  /** `HH:mm`, 24-hour. */
  time: string;
  /** The accessible name. */
  label: string;
  language: Language;
  onChange(time: string): void;
}

/** Everything that the app needs from the platform. Each entry point provides its own. */
export interface Services {
  progressStore: ProgressStore;
  audioPlayer: AudioPlayer;
  reminders: Reminders;
  keepAwake: KeepAwake;
  haptics: Haptics;
  clock: Clock;
  lifecycle: AppLifecycle;
  random: RandomSource;
  /** A BCP 47 tag such as `es-DO`. */
  deviceLocale: string;
  hideSplashScreen(): void;
  /** Makes Android's Back leave the app instead of navigating. Returns the function that undoes it. */
  redirectBackToExit(): () => void;
  /** Applies to the system's own controls inside the app, such as the time picker. */
  setNativeAppearance(appearance: Appearance): void;
  TimePicker: ComponentType<TimePickerProps>;
}
