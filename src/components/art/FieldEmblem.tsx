import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { ThemeProvider } from '../../theme/ThemeProvider';
import { ThemedIcon } from '../ThemedIcon';

const SIZE = 128;
const GRASS = '#2FA46B';
const MOWN_GRASS = '#27955F';
const DIRT = '#D9A066';
const CHALK = '#FFFFFF';
const BASE_CENTERS = [
  [64, 20],
  [108, 64],
  [20, 64],
] as const;

/** A ball field seen from above, with an icon on the mound: for empty states and results. */
export function FieldEmblem({ icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View style={{ width: SIZE, height: SIZE }}>
      <Svg aria-hidden width={SIZE} height={SIZE}>
        <Circle cx={64} cy={64} r={64} fill={GRASS} />
        <Path
          d="M64 20l44 44-44 44-44-44z"
          fill={MOWN_GRASS}
          stroke={DIRT}
          strokeWidth={13}
          strokeLinejoin="round"
        />
        {BASE_CENTERS.map(([x, y]) => (
          <Rect
            key={x}
            x={x - 4}
            y={y - 4}
            width={8}
            height={8}
            rx={1}
            fill={CHALK}
            transform={`rotate(45 ${x} ${y})`}
          />
        ))}
        <Path d="M59 102h10v5l-5 5-5-5z" fill={CHALK} />
        <Circle cx={64} cy={64} r={27} fill={CHALK} />
      </Svg>
      <ThemeProvider scheme="light" className="absolute inset-0 items-center justify-center">
        <ThemedIcon icon={icon} color="foreground" size={30} />
      </ThemeProvider>
    </View>
  );
}
