import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import type { ProgressState } from '../store/progress';
import { useRuntime } from './useRuntime';

/**
 * Re-renders when the selected value changes, so `select` returns a primitive or a stored object.
 * A covered screen catches up when it regains focus, so that an answer renders only its own screen.
 */
export function useProgress<Value>(select: (state: ProgressState) => Value): Value {
  const { state } = useRuntime().progress;
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeStateListener = state.subscribe(() => {
        if (navigation === undefined || navigation.isFocused()) {
          onChange();
        }
      });
      return () => {
        removeFocusListener?.();
        removeStateListener();
      };
    },
    [state, navigation],
  );

  return useSyncExternalStore(subscribe, () => select(state.getState()));
}

export function useXp(): number {
  return useProgress((state) => state.profile?.xp ?? 0);
}
