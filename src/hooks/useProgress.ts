import { useStore } from 'zustand';

import type { ProgressState } from '../store/progress';
import { useRuntime } from './useRuntime';

/** Re-renders when the selected value changes, so `select` returns a primitive or a stored object. */
export function useProgress<Value>(select: (state: ProgressState) => Value): Value {
  return useStore(useRuntime().progress.state, select);
}

export function useXp(): number {
  return useProgress((state) => state.profile?.xp ?? 0);
}
