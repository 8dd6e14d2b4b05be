import { memo, type ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { ASPHALT, CANVAS, FOLIAGE, ROUND_STROKE, SIDEWALK, WHITE } from './canvas';

export const DAY_SKY = '#CDEAF5';
export const STREET_PLATE = { x: 344, y: 252 };

const SIDEWALK_Y = 172;
const FROND_ANGLES = [-165, -125, -80, -35, 10, 150];

const HOUSES = [
  { x: -6, y: 108, width: 92, wall: '#F08B73', roof: '#A8432F', trim: '#7C2D1F' },
  { x: 104, y: 100, width: 96, wall: '#FFD45E', roof: '#8D99A3', trim: '#117A4B' },
  { x: 204, y: 112, width: 82, wall: '#5BC0BE', roof: '#C2573C', trim: '#1D5C73' },
  { x: 304, y: 102, width: 94, wall: '#F6A9C0', roof: '#8D99A3', trim: '#8A3553' },
];

function House({ x, y, width, wall, roof, trim }: (typeof HOUSES)[number]): ReactElement {
  const windowX = x + width - 38;
  return (
    <G>
      <Rect x={x} y={y} width={width} height={SIDEWALK_Y - y} fill={wall} />
      <Path d={`M${x - 5} ${y + 1}l9-15h${width - 8}l9 15z`} fill={roof} />
      <Rect x={x} y={160} width={width} height={12} fill="#000000" opacity={0.1} />
      <Rect x={x + 11} y={132} width={19} height={40} rx={2} fill={trim} />
      <Rect x={windowX} y={124} width={26} height={22} rx={2} fill="#FFF8E8" />
      <Path d={`M${windowX + 3} 130h20m-20 5h20m-20 5h20`} stroke={trim} strokeWidth={2} />
    </G>
  );
}

function PalmTree({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M0 0q7 50 2 118" stroke="#8A6242" strokeWidth={6} fill="none" />
      {FROND_ANGLES.map((angle) => (
        <Path
          key={angle}
          transform={`rotate(${angle})`}
          d="M0 0q22-15 44 4Q22-1 0 0"
          fill={FOLIAGE}
          stroke={FOLIAGE}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      ))}
    </G>
  );
}

function UtilityPole(): ReactElement {
  return (
    <G>
      <Path d="M0 50q100 30 196 2q100 34 194 6" stroke="#44505A" strokeWidth={1.2} fill="none" />
      <Rect x={194} y={42} width={4} height={132} fill="#6B5646" />
    </G>
  );
}

function Street(): ReactElement {
  return (
    <G>
      <Rect y={SIDEWALK_Y} width={CANVAS.width} height={12} fill={SIDEWALK} />
      <Rect y={184} width={CANVAS.width} height={106} fill={ASPHALT} />
      <Rect y={184} width={CANVAS.width} height={4} fill="#000000" opacity={0.15} />
      <Path
        d="M62 252h250"
        stroke={WHITE}
        opacity={0.45}
        strokeWidth={3}
        strokeDasharray={[2, 11]}
        {...ROUND_STROKE}
      />
      <Path d="M322 240h32l16 12-16 12h-32z" fill={WHITE} />
    </G>
  );
}

export const StreetBackdrop = memo(function StreetBackdrop(): ReactElement {
  return (
    <G>
      <Rect {...CANVAS} fill={DAY_SKY} />
      <Circle cx={318} cy={44} r={21} fill="#FFE28A" />
      <Path d="M0 112q60-48 130-18t130-10 130 14v80H0z" fill="#A9D8BD" />
      <PalmTree x={96} y={56} />
      <PalmTree x={292} y={66} />
      {HOUSES.map((house) => (
        <House key={house.x} {...house} />
      ))}
      <UtilityPole />
      <Street />
    </G>
  );
});
