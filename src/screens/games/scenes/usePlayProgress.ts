import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/**
 * Runs linearly from 0 to 1 once `hasStarted` is true. With reduced motion on it jumps to 1, so a
 * pose at 1 must make sense as a still.
 */
export function usePlayProgress(hasStarted: boolean, durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    if (hasStarted) {
      progress.set(withTiming(1, { duration: durationMs, easing: Easing.linear }));
    }
  }, [progress, hasStarted, durationMs]);
  return progress;
}
