import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useRuntime } from './useRuntime';

/** Keeps the display on while the calling component is mounted on the focused screen. */
export function useKeepAwake(): void {
  const { keepAwake } = useRuntime().services;

  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );
}
