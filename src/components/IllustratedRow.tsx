import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BasePressable } from './BasePressable';
import { ThemedText } from './ThemedText';

/** The illustration narrows the column, so larger text would break inside its words. */
const MAX_TEXT_SCALE = 1.6;

interface IllustratedRowProps {
  illustration: ReactNode;
  title: string;
  subtitle: string;
  disabled?: boolean;
  onPress(): void;
  /** Badges, below the subtitle. */
  children?: ReactNode;
}

/** A list row that opens a lesson or an episode. */
export function IllustratedRow({
  illustration,
  title,
  subtitle,
  disabled = false,
  onPress,
  children,
}: IllustratedRowProps): ReactElement {
  return (
    <BasePressable disabled={disabled} onPress={onPress} className="flex-row gap-4 py-3">
      {illustration}
      <View className="flex-1 items-start justify-center gap-1.5">
        <View className="gap-0.5 self-stretch">
          <ThemedText
            variant="label"
            color={disabled ? 'foregroundMuted' : 'foreground'}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {title}
          </ThemedText>
          <ThemedText
            variant="detail"
            color="foregroundMuted"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {subtitle}
          </ThemedText>
        </View>
        {children}
      </View>
    </BasePressable>
  );
}
