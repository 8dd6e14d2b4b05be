import { type ReactNode, useDeferredValue } from 'react';

/** Updates after the next paint, so that the frame that answers a tap renders only what was tapped. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}
