import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Returns `isPending`, and a function that sets it and calls `navigate` in the next task.
 * React Navigation renders synchronously, even inside a transition, so a control that navigates at
 * once shows its selection only after the next screen has rendered.
 */
export function usePendingNavigation(navigate: () => void): [boolean, () => void] {
  const navigation = useNavigation();
  const [isPending, setIsPending] = useState(false);

  function startNavigation(): void {
    setIsPending(true);
    setTimeout(() => {
      setIsPending(false);
      // A later tap may have opened another screen, which `navigate` would close or cover.
      if (navigation.isFocused()) {
        navigate();
      }
    }, 0);
  }

  return [isPending, startNavigation];
}
