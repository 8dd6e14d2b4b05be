import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEntranceProgress } from '../hooks/useEntranceProgress';

const DURATION_MS = 200;
const RISE_DISTANCE = 16;

interface EntranceViewProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades in and rises when it mounts. */
export function EntranceView({ style, children }: EntranceViewProps): ReactElement {
  const progress = useEntranceProgress(DURATION_MS);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));
  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
