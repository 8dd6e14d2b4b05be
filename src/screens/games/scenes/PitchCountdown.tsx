import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Scoreboard } from '../../../components/Scoreboard';
import { ThemedText } from '../../../components/ThemedText';
import { createRange } from '../../../domain/arrays';
import { MS_PER_SECOND } from '../../../domain/dates';
import { PITCH_DURATION_MS } from '../../../domain/games/streetball';

export const PITCH_SECONDS = PITCH_DURATION_MS / MS_PER_SECOND;
const WARNING_SECONDS = 2;

interface PitchCountdownProps {
  flightProgress: SharedValue<number>;
}

function Digit({
  seconds,
  flightProgress,
}: PitchCountdownProps & { seconds: number }): ReactElement {
  const digitStyle = useAnimatedStyle(() => ({
    opacity: Math.ceil((1 - flightProgress.get()) * PITCH_SECONDS) === seconds ? 1 : 0,
  }));
  return (
    <Animated.View style={[styles.digit, digitStyle]}>
      <ThemedText variant="score" color={seconds <= WARNING_SECONDS ? 'error' : 'reward'}>
        {seconds}
      </ThemedText>
    </Animated.View>
  );
}

/** The seconds left. The UI thread switches between stacked digits, so React renders nothing. */
export function PitchCountdown({ flightProgress }: PitchCountdownProps): ReactElement {
  return (
    <View aria-hidden className="absolute right-2 top-2">
      <Scoreboard contentClassName="h-10 w-10 items-center justify-center">
        {createRange(PITCH_SECONDS + 1).map((seconds) => (
          <Digit key={seconds} seconds={seconds} flightProgress={flightProgress} />
        ))}
      </Scoreboard>
    </View>
  );
}

const styles = StyleSheet.create({ digit: { position: 'absolute' } });
