import { useEffect } from 'react';

import type { GameAction } from '../../domain/games/game';
import { useRuntime } from '../../hooks/useRuntime';

/** Dispatches `tick` at `deadlineMs`, and `pause` on backgrounding and on a storage failure. */
export function useGameTimers(deadlineMs: number, dispatch: (action: GameAction) => void): void {
  const { services, progress } = useRuntime();
  const { clock, lifecycle } = services;

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    // A timeout can fire slightly before the monotonic deadline, and is then set again.
    function waitForDeadline(): void {
      const remainingMs = deadlineMs - clock.getMonotonicMs();
      if (remainingMs <= 0) {
        dispatch({ type: 'tick' });
      } else if (remainingMs !== Infinity) {
        timeout = setTimeout(waitForDeadline, Math.ceil(remainingMs));
      }
    }
    waitForDeadline();
    return () => clearTimeout(timeout);
  }, [clock, deadlineMs, dispatch]);

  useEffect(() => {
    function pauseIfInterrupted(): void {
      if (!lifecycle.isForeground() || progress.state.getState().failure !== null) {
        dispatch({ type: 'pause' });
      }
    }
    const removeLifecycleListener = lifecycle.addListener(pauseIfInterrupted);
    const removeProgressListener = progress.state.subscribe(pauseIfInterrupted);
    return () => {
      removeLifecycleListener();
      removeProgressListener();
    };
  }, [lifecycle, progress, dispatch]);
}
