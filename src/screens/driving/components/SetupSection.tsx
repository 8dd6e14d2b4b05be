import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';

interface SetupSectionProps {
  title: string;
  children: ReactNode;
}

export function SetupSection({ title, children }: SetupSectionProps): ReactElement {
  return (
    <View className="gap-1.5">
      <ThemedText variant="detailStrong" color="foregroundMuted" role="heading">
        {title}
      </ThemedText>
      {children}
    </View>
  );
}
