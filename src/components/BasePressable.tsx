import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { useRuntime } from '../hooks/useRuntime';

export interface BasePressableProps extends Omit<PressableProps, 'onPress'> {
  onPress(): void;
}

/** The base of every control. It dims while pressed. */
export function BasePressable({
  onPress,
  className = '',
  ...pressableProps
}: BasePressableProps): ReactElement {
  const { activeTime } = useRuntime();
  return (
    <Pressable
      role="button"
      className={`active:opacity-70 ${className}`}
      onPress={() => {
        // A screen reader activates a control without the touch that the root view listens for.
        activeTime.recordInput();
        onPress();
      }}
      {...pressableProps}
    />
  );
}
