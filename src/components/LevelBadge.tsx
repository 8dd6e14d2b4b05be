import type { ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import { isPrestigeRank, type Rank } from '../domain/levels';
import { useTheme } from '../theme/ThemeProvider';
import { type ColorRole, FONT_FAMILIES } from '../theme/tokens';

const HOME_PLATE_PATH = 'M2 2h40v24L22 44 2 26z';

interface LevelBadgeProps {
  rank: Rank;
  size?: number;
  isReached?: boolean;
}

function getBadgeColors(rank: Rank, isReached: boolean): { plate: ColorRole; text: ColorRole } {
  if (!isReached) {
    return { plate: 'mutedBackground', text: 'foregroundMuted' };
  }
  return isPrestigeRank(rank)
    ? { plate: 'reward', text: 'onReward' }
    : { plate: 'foreground', text: 'foregroundInverse' };
}

/** A home plate with the rank's abbreviation. Decorative: the rank's name stands beside it. */
export function LevelBadge({ rank, size = 46, isReached = true }: LevelBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { plate, text } = getBadgeColors(rank, isReached);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-1 0 46 46">
      <Path
        d={HOME_PLATE_PATH}
        fill={colors[plate]}
        stroke={colors[plate]}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Text
        x={22}
        y={25.5}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.score}
        fontSize={20}
        fill={colors[text]}
      >
        {rank.abbreviation}
      </Text>
    </Svg>
  );
}
