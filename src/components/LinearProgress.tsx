import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../theme/ThemeProvider';
import { RADII } from '../theme/tokens';

interface LinearProgressProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. */
  label: string;
}

export function LinearProgress({ fraction, label }: LinearProgressProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-outline"
    >
      <Animated.View
        style={[
          { height: '100%', borderRadius: RADII.tag, backgroundColor: colors.primary },
          widthStyle,
        ]}
      />
    </View>
  );
}
