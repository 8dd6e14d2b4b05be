import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { TEAM_GREEN } from '../../../components/art/teamColors';
import { createRange } from '../../../domain/arrays';
import { createDotPath, INK, RED, ROUND_STROKE, WHITE, YELLOW } from './canvas';

// The parts that move. Each is centered on the origin.

const SKIN = '#9A6239';

const STANCES = {
  standing: { legs: 'M-3 10l-3 10v9M4 10l3 10v9', arms: 'M-5-7l-6 8 1 7M6-7l6 8-1 7' },
  stride: { legs: 'M-2 10l-9 9-7-3M2 10l8 8-1 11', arms: 'M-3-7l-10 5 2 7M5-7l8 7 7-5' },
  recovery: { legs: 'M0 10l-2 10-5 9M2 10l9 3-5 8', arms: 'M-3-7l-4 8 7 3M5-7l1 9 7 1' },
  cheering: { legs: 'M-3 10l-5 9-1 10M4 10l5 9 1 10', arms: 'M-5-8l-8-7-1-10M6-8l9-6 3-10' },
};

export type Stance = keyof typeof STANCES;

/** Faces right. The feet are 30 units below the origin. */
export function Player({ stance }: { stance: Stance }): ReactElement {
  const { legs, arms } = STANCES[stance];
  return (
    <G>
      <Path d={legs} stroke="#F4F1EA" strokeWidth={7} {...ROUND_STROKE} />
      <Path d={arms} stroke={SKIN} strokeWidth={5} {...ROUND_STROKE} />
      <Rect x={-8} y={-12} width={17} height={24} rx={7} fill={YELLOW} />
      <Circle cx={2} cy={-20} r={8.5} fill={SKIN} />
      <Path d="M-7-21a9 9 0 0 1 18 0h7v2.5h-25z" fill={TEAM_GREEN} />
    </G>
  );
}

export function Broomstick(): ReactElement {
  return (
    <G>
      <Rect x={-50} y={-3.5} width={76} height={7} rx={3.5} fill="#D89A52" />
      <Rect x={-50} y={-3.5} width={20} height={7} rx={3.5} fill={INK} />
      <Path d="M24-6l24-9q5 15 0 30L24 6z" fill={YELLOW} />
      <Path d="M30-3l19-5M30 0h20M30 3l19 5" stroke="#D69A00" strokeWidth={1.4} />
      <Rect x={21} y={-7} width={7} height={14} rx={2} fill={RED} />
    </G>
  );
}

export function Ball(): ReactElement {
  return (
    <G>
      <Circle r={10} fill={WHITE} />
      <Path
        d="M-6-8q6 8 0 16M6-8q-6 8 0 16"
        fill="none"
        stroke={RED}
        strokeWidth={1.2}
        strokeDasharray={[1.3, 1.3]}
      />
    </G>
  );
}

interface ShadowProps {
  radius: number;
  x?: number;
  y?: number;
}

export function Shadow({ radius, x = 0, y = 0 }: ShadowProps): ReactElement {
  return <Ellipse cx={x} cy={y} rx={radius} ry={4} fill="#000000" opacity={0.22} />;
}

export function MissMark(): ReactElement {
  return <Path d="M-9-9l18 18M9-9l-18 18" stroke={RED} strokeWidth={6} {...ROUND_STROKE} />;
}

const SPARK_COUNT = 12;
const SPARK_DIRECTIONS = createRange(SPARK_COUNT).map((index) => {
  const angle = (2 * Math.PI * index) / SPARK_COUNT;
  return { x: Math.cos(angle), y: Math.sin(angle) };
});
const SPARK_RAYS = SPARK_DIRECTIONS.map(({ x, y }) => `M${x * 16} ${y * 16}L${x * 30} ${y * 30}`);
const SPARK_TIPS = createDotPath(SPARK_DIRECTIONS.map(({ x, y }) => ({ x: x * 38, y: y * 38 })));

export function Sparks(): ReactElement {
  return (
    <G>
      <Path d={SPARK_RAYS.join('')} stroke={YELLOW} strokeWidth={3} {...ROUND_STROKE} />
      <Path d={SPARK_TIPS} stroke={WHITE} strokeWidth={4} {...ROUND_STROKE} />
    </G>
  );
}
