import { splitAtMidnight } from '../domain/dailyGoal';
import { MS_PER_SECOND } from '../domain/dates';
import type { Services } from '../services/Services';
import type { Progress } from './progress';

const SAVE_INTERVAL_MS = 5000;
const IDLE_TIMEOUT_MS = 60_000;
/** A longer time between two ticks means that the process was suspended. */
const MAX_TICK_GAP_MS = 2 * SAVE_INTERVAL_MS;
/** A longer time between two playback events means that the audio was paused. */
const MAX_PLAYBACK_GAP_MS = 2500;

export interface ActiveTimeTracker {
  recordInput(): void;
}

/**
 * Counts foreground time up to 60 s after the last input, and the time between the audio player's
 * progress events. The second needs no timer, and so continues while the screen is locked.
 */
export function startActiveTimeTracker(
  { clock, lifecycle, audioPlayer }: Pick<Services, 'clock' | 'lifecycle' | 'audioPlayer'>,
  progress: Progress,
): ActiveTimeTracker {
  let tickTimer: ReturnType<typeof setInterval> | null = null;
  let lastInputMs = clock.getMonotonicMs();
  let lastTickMs = lastInputMs;
  let lastPlaybackMs = -Infinity;
  /** Both sources advance this one mark, so that no time counts twice. */
  let countedUntilMs = lastInputMs;
  let unsavedMs = 0;

  function countInterval(startMs: number, endMs: number): void {
    const { profile, failure } = progress.state.getState();
    const durationMs = endMs - Math.max(startMs, countedUntilMs);
    if (durationMs > 0) {
      countedUntilMs = endMs;
      unsavedMs += profile !== null && failure === null ? durationMs : 0;
    }
  }

  function countForegroundTime(): void {
    const nowMs = clock.getMonotonicMs();
    if (tickTimer !== null && nowMs - lastTickMs <= MAX_TICK_GAP_MS) {
      countInterval(lastTickMs, Math.min(nowMs, lastInputMs + IDLE_TIMEOUT_MS));
    }
    lastTickMs = nowMs;
  }

  function saveCountedTime(): void {
    if (progress.state.getState().failure !== null) {
      return;
    }
    const seconds = Math.floor(unsavedMs / MS_PER_SECOND);
    unsavedMs -= seconds * MS_PER_SECOND;
    progress.refreshToday();
    for (const part of splitAtMidnight(clock.toLocalTime(clock.getEpochMs()), seconds)) {
      progress.actions.addActiveSeconds(part.date, part.seconds);
    }
  }

  function handleTick(): void {
    countForegroundTime();
    saveCountedTime();
  }

  function handleLifecycleChange(isForeground: boolean): void {
    handleTick();
    if (tickTimer !== null) {
      clearInterval(tickTimer);
    }
    tickTimer = isForeground ? setInterval(handleTick, SAVE_INTERVAL_MS) : null;
    lastInputMs = clock.getMonotonicMs();
  }

  function handlePlaybackProgress(): void {
    countForegroundTime();
    const nowMs = clock.getMonotonicMs();
    if (nowMs - lastPlaybackMs <= MAX_PLAYBACK_GAP_MS) {
      countInterval(lastPlaybackMs, nowMs);
    }
    lastPlaybackMs = nowMs;
    // A pause gives no last event to save on, so in the background each whole second is saved.
    if (tickTimer === null && unsavedMs >= MS_PER_SECOND) {
      saveCountedTime();
    }
  }

  lifecycle.addListener(handleLifecycleChange);
  audioPlayer.addListener('progress', handlePlaybackProgress);
  // A short clip can end before its first progress event.
  audioPlayer.addListener('activeIndexChanged', handlePlaybackProgress);
  progress.state.subscribe(({ profile, failure }, previous) => {
    if (profile?.id !== previous.profile?.id) {
      unsavedMs = 0;
    }
    if (profile?.id !== previous.profile?.id || (failure === null && previous.failure !== null)) {
      countedUntilMs = clock.getMonotonicMs();
    }
  });
  handleLifecycleChange(lifecycle.isForeground());

  return {
    recordInput() {
      countForegroundTime();
      lastInputMs = clock.getMonotonicMs();
    },
  };
}
