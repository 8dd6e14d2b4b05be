import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Rect } from 'react-native-svg';

import { useTheme } from '../../../theme/ThemeProvider';

const FIELD_COLORS = {
  light: { sky: '#CDEBF5', grass: '#7CC896', dirt: '#E3B583' },
  dark: { sky: '#2C4160', grass: '#25603F', dirt: '#A87C50' },
};

export function useSkyColor(): string {
  return FIELD_COLORS[useTheme().scheme].sky;
}

/** Fills its parent with sky, and its bottom edge with grass and a mound. */
export function FieldBackdrop(): ReactElement {
  const { sky, grass, dirt } = FIELD_COLORS[useTheme().scheme];
  return (
    <View className="absolute inset-0 justify-end" style={{ backgroundColor: sky }}>
      <Svg aria-hidden width="100%" height={64}>
        <Rect width="100%" height={64} fill={grass} />
        <Ellipse cx="50%" cy={48} rx={124} ry={34} fill={dirt} />
      </Svg>
    </View>
  );
}
