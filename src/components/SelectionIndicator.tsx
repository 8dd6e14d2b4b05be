import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemedIcon } from './ThemedIcon';

export function SelectionIndicator({ isSelected }: { isSelected: boolean }): ReactElement {
  const stateClassName = isSelected ? 'border-primary bg-primary' : 'border-foreground-muted';
  return (
    <View className={`h-7 w-7 items-center justify-center rounded-full border ${stateClassName}`}>
      {isSelected && <ThemedIcon icon={Check} color="onPrimary" size={16} />}
    </View>
  );
}
