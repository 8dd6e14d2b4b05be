import { type ReactElement, useLayoutEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { Outcome } from '../../../domain/games/game';
import { PITCH_DURATION_MS } from '../../../domain/games/streetball';
import { getRemainingMs, isTimerRunning, type Timer } from '../../../domain/games/timer';
import { useRuntime } from '../../../hooks/useRuntime';
import { DAY_SKY, StreetBackdrop } from '../art/StreetBackdrop';
import { Pitch } from './Pitch';
import { PitchCountdown } from './PitchCountdown';
import { Stage } from './Stage';

/** Where the broomstick waits in a practice. */
const UNTIMED_FLIGHT_PROGRESS = 0.5;

/** Follows `timer` from 0 to 1 on the UI thread, and holds its value while `timer` is not running. */
function useFlightProgress(timer: Timer | undefined, initialProgress: number): SharedValue<number> {
  const { clock } = useRuntime().services;
  const progress = useSharedValue(initialProgress);

  useLayoutEffect(() => {
    if (timer !== undefined && isTimerRunning(timer)) {
      const duration = getRemainingMs(timer, clock.getMonotonicMs());
      progress.set(1 - duration / PITCH_DURATION_MS);
      // It measures time, so it also runs with reduced motion on.
      progress.set(
        withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
      );
    }
    return () => cancelAnimation(progress);
  }, [clock, progress, timer]);

  return progress;
}

interface StreetballSceneProps {
  questionIndex: number;
  /** The timer of the current phase. A practice has none. */
  timer?: Timer;
  /** Undefined while the question is open. */
  outcome: Outcome | undefined;
}

export function StreetballScene({
  questionIndex,
  timer,
  outcome,
}: StreetballSceneProps): ReactElement {
  const isTimed = timer !== undefined;
  const isOpen = outcome === undefined;
  const flightProgress = useFlightProgress(
    isOpen ? timer : undefined,
    isTimed ? 0 : UNTIMED_FLIGHT_PROGRESS,
  );
  return (
    <>
      <Stage fit="width" backgroundColor={DAY_SKY} backdrop={<StreetBackdrop />}>
        <Pitch key={questionIndex} flightProgress={flightProgress} outcome={outcome} />
      </Stage>
      {isTimed && isOpen && <PitchCountdown flightProgress={flightProgress} />}
    </>
  );
}
