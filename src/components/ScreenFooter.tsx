import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 16;
const INSET_GAP = 8;

interface ScreenFooterProps {
  className?: string;
  children: ReactNode;
}

export function ScreenFooter({ className = '', children }: ScreenFooterProps): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + INSET_GAP, MIN_BOTTOM_PADDING);
  return (
    <View className={`gap-3 px-gutter pt-3 ${className}`} style={{ paddingBottom }}>
      {children}
    </View>
  );
}
