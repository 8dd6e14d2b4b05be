import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LinearProgress } from './LinearProgress';
import { ScreenHeader } from './ScreenHeader';
import { ThemedText } from './ThemedText';

interface SessionHeaderProps {
  stepLabels: readonly string[];
  stepIndex?: number;
  /** Progress within the current step, from 0 to 1. */
  fraction: number;
}

/** The close button and one progress bar for each step of a session. */
export function SessionHeader({
  stepLabels,
  stepIndex = 0,
  fraction,
}: SessionHeaderProps): ReactElement {
  return (
    <ScreenHeader exit="close">
      <View className="flex-1 flex-row gap-1.5 pb-2 pr-3 pt-7">
        {stepLabels.map((label, index) => (
          <View key={label} className="flex-1 gap-1">
            <LinearProgress
              label={label}
              fraction={index === stepIndex ? fraction : Number(index < stepIndex)}
            />
            <ThemedText
              aria-hidden
              variant="compact"
              numberOfLines={1}
              color={index === stepIndex ? 'foreground' : 'foregroundMuted'}
            >
              {label}
            </ThemedText>
          </View>
        ))}
      </View>
    </ScreenHeader>
  );
}
