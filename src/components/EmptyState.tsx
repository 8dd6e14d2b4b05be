import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FieldEmblem } from './art/FieldEmblem';
import { ThemedText } from './ThemedText';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  /** An optional action below the message. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-6">
      <FieldEmblem icon={icon} />
      <ThemedText variant="heading" role="heading" className="pt-3 text-center">
        {title}
      </ThemedText>
      <ThemedText color="foregroundMuted" className="pb-3 text-center">
        {message}
      </ThemedText>
      {children}
    </View>
  );
}
