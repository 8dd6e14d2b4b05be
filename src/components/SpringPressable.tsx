import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { BasePressable, type BasePressableProps } from './BasePressable';

const PRESSED_SCALE = 0.97;
const SPRING = { duration: 160, dampingRatio: 0.8 };

interface SpringPressableProps extends BasePressableProps {
  /** Sizes the control in its parent. `className` styles the surface that fills it. */
  containerStyle?: StyleProp<ViewStyle>;
}

/** A large control that shrinks while pressed. */
export function SpringPressable({
  containerStyle,
  className = '',
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  // In Yoga, a growing child stretches a content-sized parent to all the available height.
  const fillClassName = containerStyle ? 'grow' : '';
  return (
    <Animated.View style={[containerStyle, scaleStyle]}>
      <BasePressable
        className={`${fillClassName} ${className}`}
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
        onPressOut={() => scale.set(withSpring(1, SPRING))}
        {...pressableProps}
      />
    </Animated.View>
  );
}
