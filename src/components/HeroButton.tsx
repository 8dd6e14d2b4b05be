import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '../theme/tokens';
import { SpringPressable } from './SpringPressable';
import { ThemedText } from './ThemedText';

interface HeroButtonProps {
  title: string;
  subtitle: string;
  /** Centered on a disc in the `onPrimary` color. */
  icon: ReactNode;
  onPress(): void;
}

/** The card-sized primary action at the top of a screen. */
export function HeroButton({ title, subtitle, icon, onPress }: HeroButtonProps): ReactElement {
  return (
    <SpringPressable
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-card bg-primary p-5"
      style={SHADOWS.primary}
    >
      <View className="flex-1 gap-0.5">
        <ThemedText variant="heading" color="onPrimary">
          {title}
        </ThemedText>
        <ThemedText variant="detail" color="onPrimary">
          {subtitle}
        </ThemedText>
      </View>
      <View className="h-11 w-11 items-center justify-center rounded-full bg-on-primary">
        {icon}
      </View>
    </SpringPressable>
  );
}
