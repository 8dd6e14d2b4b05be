import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { createRange, getElement } from '../../domain/arrays';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';

const SIZE = 200;
const PIECE_COUNT = 16;
const PIECE_COLORS = ['#2FA46B', '#FFC928', '#E4553B', '#58C0C0'];
const BURST_DURATION_MS = 700;

const PIECES = createRange(PIECE_COUNT).map((index) => ({
  color: getElement(PIECE_COLORS, index % PIECE_COLORS.length),
  transform: `rotate(${(360 / PIECE_COUNT) * index}) translate(0 ${-78 - (index % 3) * 7}) rotate(${index * 47})`,
}));

/** Bursts out from behind its child. */
export function Confetti({ children }: { children: ReactNode }): ReactElement {
  const progress = useEntranceProgress(BURST_DURATION_MS);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { scale: 0.3 + 0.7 * progress.get() },
      { rotate: `${(progress.get() - 1) * 40}deg` },
    ],
  }));
  return (
    <View className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <Animated.View style={[StyleSheet.absoluteFill, burstStyle]}>
        <Svg aria-hidden width={SIZE} height={SIZE} viewBox="-100 -100 200 200">
          {PIECES.map(({ color, transform }) => (
            <Rect
              key={transform}
              x={-3.5}
              y={-6}
              width={7}
              height={12}
              rx={2}
              fill={color}
              transform={transform}
            />
          ))}
        </Svg>
      </Animated.View>
      {children}
    </View>
  );
}
