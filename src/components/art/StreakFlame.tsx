import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';

const OUTER_FLAME = '#FF9A1F';
const INNER_FLAME = '#FFD75E';

export function StreakFlame({ isLit }: { isLit: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={28} height={28} viewBox="0 0 48 48">
      <Path
        d="M25 3c1 8 14 13 14 27a15 15 0 0 1-30 0c0-5 2-9 6-12 0 3 1 5 4 6-1-8 1-16 6-21z"
        fill={isLit ? OUTER_FLAME : colors.outline}
      />
      <Path
        d="M24 24c2 4 8 6 8 12a8 8 0 0 1-16 0c0-5 6-7 8-12z"
        fill={isLit ? INNER_FLAME : colors.screenBackground}
      />
    </Svg>
  );
}
