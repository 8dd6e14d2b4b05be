import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpringPressable } from '../../../components/SpringPressable';
import { ThemedText } from '../../../components/ThemedText';
import { SHADOWS } from '../../../theme/tokens';

interface GameTileProps {
  name: string;
  tagline: string;
  picture: ReactNode;
  badge: ReactNode;
  isFullWidth: boolean;
  onPress(): void;
}

export function GameTile({
  name,
  tagline,
  picture,
  badge,
  isFullWidth,
  onPress,
}: GameTileProps): ReactElement {
  return (
    <SpringPressable
      onPress={onPress}
      containerStyle={isFullWidth ? styles.fullWidth : styles.halfWidth}
      className="overflow-hidden rounded-card border border-outline bg-card-background"
      style={SHADOWS.card}
    >
      <View style={{ aspectRatio: isFullWidth ? 1.5 : 1 }}>
        <View className="absolute inset-0">{picture}</View>
      </View>
      <View className="grow gap-0.5 p-3">
        <ThemedText variant="label">{name}</ThemedText>
        <ThemedText variant="detail" color="foregroundMuted" className="grow">
          {tagline}
        </ThemedText>
        <View className="items-start pt-1.5">{badge}</View>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
});
