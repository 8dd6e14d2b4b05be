import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MenuItem } from '../../../components/MenuItem';

const TRACK_WIDTH = 52;
const TRACK_PADDING = 3;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const SLIDE_DURATION_MS = 150;

/** Decorative. React Native's `Switch` would be a second control inside the row. */
function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));
  return (
    <View className={`rounded-full ${isOn ? 'bg-primary' : 'bg-outline'}`} style={styles.track}>
      <Animated.View style={[styles.thumb, slideStyle]}>
        <View
          className={`flex-1 rounded-full ${isOn ? 'bg-on-primary' : 'm-1 bg-foreground-muted'}`}
        />
      </Animated.View>
    </View>
  );
}

interface SwitchItemProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row that is one switch. */
export function SwitchItem({ title, subtitle, isOn, onChange }: SwitchItemProps): ReactElement {
  return (
    <MenuItem
      role="switch"
      aria-checked={isOn}
      title={title}
      subtitle={subtitle}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE },
});
