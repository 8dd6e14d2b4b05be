import { type ReactNode, useDeferredValue } from 'react';

/** Mounts its children after the first paint, in a render that a tap can interrupt. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
