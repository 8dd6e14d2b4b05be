import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/** Eases from 0 to 1 after mounting. With reduced motion on, Reanimated jumps to 1. */
export function useEntranceProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [progress, durationMs]);
  return progress;
}
