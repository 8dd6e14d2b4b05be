import type { NavigationState } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';

import { useRuntime } from '../hooks/useRuntime';

interface StackLayoutProps {
  state: NavigationState;
  children: ReactNode;
}

/** Stops the playing clip on every navigation. */
export function StackLayout({ state, children }: StackLayoutProps): ReactNode {
  const { clipPlayer } = useRuntime();
  // A layout effect runs before the effect in which the new screen may start a clip of its own.
  useLayoutEffect(() => clipPlayer.stopClip(), [clipPlayer, state]);
  return children;
}
