import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { ThemedText } from '../../../components/ThemedText';
import { useEntranceProgress } from '../../../hooks/useEntranceProgress';
import { SHADOWS } from '../../../theme/tokens';

const POP_DURATION_MS = 280;

interface CallBannerProps {
  text: string;
  isReward: boolean;
}

/** The umpire's call, stamped on the scene. Decorative: `GameFrame` announces it. */
export function CallBanner({ text, isReward }: CallBannerProps): ReactElement {
  const progress = useEntranceProgress(POP_DURATION_MS);
  const popStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.get(), [0, 0.8, 1], [0.5, 1.15, 1]) },
      { rotate: '-4deg' },
    ],
  }));
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center">
      <Animated.View style={popStyle}>
        <View
          className={`rounded-tag border-2 border-screen-background px-3 py-1 ${isReward ? 'bg-reward' : 'bg-error'}`}
          style={SHADOWS.raised}
        >
          <ThemedText
            variant="score"
            color={isReward ? 'onReward' : 'foregroundInverse'}
            className="uppercase"
          >
            {text}
          </ThemedText>
        </View>
      </Animated.View>
    </View>
  );
}
