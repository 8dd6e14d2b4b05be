import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Lays out two `ActionButton`s that have `isInRow`. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
