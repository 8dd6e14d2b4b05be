import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '../ButtonRow';
import { ScreenFooter } from '../ScreenFooter';

export const RESULT_INPUT_DELAY_MS = 400;

/**
 * Ignores touches for `RESULT_INPUT_DELAY_MS`. Its buttons replace the one that ended the session,
 * so the second tap of a double tap would dismiss the result.
 */
export function ResultFooter({ children }: { children: ReactNode }): ReactElement {
  const [isInteractive, setIsInteractive] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsInteractive(true), RESULT_INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={isInteractive ? undefined : styles.inert}>
      <ScreenFooter>
        <ButtonRow>{children}</ButtonRow>
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
