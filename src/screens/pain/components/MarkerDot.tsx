import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../theme/tokens';

/** The figure has the same colors in both schemes, so its markers do too. */
const { error, foreground, screenBackground } = COLORS.light;

export function MarkerDot({ isSelected }: { isSelected: boolean }): ReactElement {
  if (!isSelected) {
    return <View style={styles.idle} />;
  }
  return (
    <View style={styles.selected}>
      <View style={styles.halo} />
      <View style={styles.center} />
    </View>
  );
}

const styles = StyleSheet.create({
  idle: {
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: foreground,
    backgroundColor: screenBackground,
  },
  selected: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    width: 44,
    height: 44,
    borderRadius: 22,
    backgroundColor: error,
    opacity: 0.4,
  },
  center: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 3,
    borderColor: screenBackground,
    backgroundColor: error,
  },
});
