import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BasePressable } from './BasePressable';
import { ThemedText } from './ThemedText';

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
          <ThemedText variant="labelCompact" color={disabled ? 'foregroundMuted' : 'foreground'}>
            {title}
          </ThemedText>
          <ThemedText variant="detailCompact" color="foregroundMuted">
            {subtitle}
          </ThemedText>
        </View>
        {children}
      </View>
    </BasePressable>
  );
}
