import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { ThemedText, type ThemedTextProps } from './ThemedText';

interface EmphasizedTextProps extends Omit<ThemedTextProps, 'children'> {
  /** Bundled text in which `*asterisks*` mark bold words. Never pass text that the user typed. */
  text: string;
}

export function EmphasizedText({ text, ...textProps }: EmphasizedTextProps): ReactElement {
  return (
    <ThemedText {...textProps}>
      {text.split('*').map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} className="font-bold text-foreground">
            {part}
          </Text>
        ),
      )}
    </ThemedText>
  );
}
