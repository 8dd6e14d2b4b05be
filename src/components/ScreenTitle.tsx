import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemedText } from './ThemedText';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  className?: string;
}

export function ScreenTitle({ title, subtitle, className = '' }: ScreenTitleProps): ReactElement {
  return (
    <View className={`gap-1 ${className}`}>
      <ThemedText variant="title" role="heading">
        {title}
      </ThemedText>
      {subtitle !== undefined && (
        <ThemedText variant="detail" color="foregroundMuted">
          {subtitle}
        </ThemedText>
      )}
    </View>
  );
}
