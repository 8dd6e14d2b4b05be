import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '../theme/tokens';
import { ThemedText } from './ThemedText';

const TONES = {
  neutral: { className: 'bg-muted-background', color: 'foregroundMuted' },
  primary: { className: 'bg-primary-container', color: 'primary' },
  reward: { className: 'bg-reward-container', color: 'onRewardContainer' },
} satisfies Record<string, { className: string; color: ColorRole }>;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  const { className, color } = TONES[tone];
  return (
    <View className={`rounded-tag px-2 py-1 ${className}`}>
      <ThemedText variant="caption" color={color}>
        {label}
      </ThemedText>
    </View>
  );
}
