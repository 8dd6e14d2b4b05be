import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorRole } from '../theme/tokens';

interface CircularProgressProps {
  /** From 0 to 1. */
  fraction: number;
  /** A lighter arc behind the solid one. */
  partialFraction?: number;
  size: number;
  strokeWidth: number;
  color?: ColorRole;
  children?: ReactNode;
}

/** Decorative: the text beside or inside it states the value. */
export function CircularProgress({
  fraction,
  partialFraction = 0,
  size,
  strokeWidth,
  color = 'primary',
  children,
}: CircularProgressProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const arcs = [
    { length: 1, stroke: colors.outline },
    { length: partialFraction, stroke: colors.primaryMuted },
    { length: fraction, stroke: colors[color] },
  ].filter((arc) => arc.length > 0);

  return (
    <View style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size}>
        {arcs.map(({ length, stroke }) => (
          <Circle
            key={stroke}
            cx={center}
            cy={center}
            r={radius}
            fill="none"
            stroke={stroke}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeDasharray={[length * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
