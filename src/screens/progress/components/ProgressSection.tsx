import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';

interface ProgressSectionProps {
  title: string;
  /** Shown at the end of the title's line. */
  summary?: string;
  children: ReactNode;
}

export function ProgressSection({ title, summary, children }: ProgressSectionProps): ReactElement {
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-2">
        <ThemedText variant="label" role="heading" className="shrink">
          {title}
        </ThemedText>
        {summary !== undefined && (
          <ThemedText variant="detail" color="foregroundMuted" className="shrink">
            {summary}
          </ThemedText>
        )}
      </View>
      {children}
    </View>
  );
}
