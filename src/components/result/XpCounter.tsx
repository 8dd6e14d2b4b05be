import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { createRange } from '../../domain/arrays';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { ThemedText } from '../ThemedText';

const COUNT_DURATION_MS = 900;

interface RollingDigitProps {
  digit: number;
  progress: SharedValue<number>;
}

/** A strip of the digits from 0 to `digit` rolls up behind a window that is one digit high. */
function RollingDigit({ digit, progress }: RollingDigitProps): ReactElement {
  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(-100 * digit * progress.get()) / (digit + 1)}%` }],
  }));
  return (
    <View className="overflow-hidden">
      <ThemedText variant="scoreLarge" className="opacity-0">
        {digit}
      </ThemedText>
      <Animated.View style={[{ position: 'absolute', alignSelf: 'center' }, stripStyle]}>
        {createRange(digit + 1).map((value) => (
          <ThemedText key={value} variant="scoreLarge" color="reward" className="text-center">
            {value}
          </ThemedText>
        ))}
      </Animated.View>
    </View>
  );
}

/** Counts up on the UI thread. Decorative: its parent states the value. */
export function XpCounter({ xp }: { xp: number }): ReactElement {
  const progress = useEntranceProgress(COUNT_DURATION_MS);
  return (
    <View aria-hidden className="flex-row">
      <ThemedText variant="scoreLarge" color="reward">
        +
      </ThemedText>
      {[...String(xp)].map((digit, index) => (
        <RollingDigit key={index} digit={Number(digit)} progress={progress} />
      ))}
    </View>
  );
}
