import { useState } from 'react';

/**
 * Returns `isPending`, and a function that sets it and calls `navigate` in the next task.
 * React Navigation renders synchronously, even inside a transition, so a control that navigates at
 * once shows its selection only after the next screen has rendered.
 */
export function usePendingNavigation(navigate: () => void): [boolean, () => void] {
  const [isPending, setIsPending] = useState(false);

  function startNavigation(): void {
    setIsPending(true);
    setTimeout(() => {
      setIsPending(false);
      navigate();
    }, 0);
  }

  return [isPending, startNavigation];
}
