import { memo, type ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import {
  ASPHALT,
  createDotPath,
  FOLIAGE,
  INK,
  type Point,
  ROUND_STROKE,
  SIDEWALK,
  WHITE,
  YELLOW,
} from './canvas';
import { Shadow } from './figures';

export const GRASS = '#8FCFA8';

const METAL = '#C9CED4';
const BUS_BLUE = '#2C6BC9';
/** From home, in running order. */
const BASE_CORNERS = ['195 244', '318 146', '195 48', '72 146'];
const BUSHES: Point[] = [
  { x: 24, y: 20 },
  { x: 366, y: 24 },
  { x: 366, y: 270 },
  { x: 20, y: 266 },
];

function Intersection(): ReactElement {
  const highlights = BUSHES.map(({ x, y }) => ({ x: x - 5, y: y - 5 }));
  return (
    <G>
      <Rect x={-65} width={520} height={290} fill={GRASS} />
      <Path
        d="M195-80L440 145 195 370-50 145z"
        fill={ASPHALT}
        stroke={SIDEWALK}
        strokeWidth={13}
        strokeLinejoin="round"
      />
      <Path d={createDotPath(BUSHES)} stroke={FOLIAGE} strokeWidth={42} {...ROUND_STROKE} />
      <Path d={createDotPath(highlights)} stroke="#37A56E" strokeWidth={22} {...ROUND_STROKE} />
    </G>
  );
}

function SewerCap(): ReactElement {
  return (
    <G transform="translate(318 146)">
      <Circle r={25} fill="#2F343A" />
      <Circle r={20} fill="#7D8791" />
      <Path
        d="M-14-9h28M-17 0h34M-14 9h28M-9-14v28M0-17v34M9-14v28"
        stroke="#4A525A"
        strokeWidth={2.4}
      />
    </G>
  );
}

function Car(): ReactElement {
  const wheels = createDotPath([
    { x: -22, y: 12 },
    { x: 23, y: 12 },
  ]);
  return (
    <G transform="translate(195 48)">
      <Shadow radius={42} y={19} />
      <Path d="M-40 12V1q0-6 8-7l9-13q2-3 6-3h27q4 0 6 3l9 13q15 1 15 9v9z" fill="#E2503A" />
      <Path d="M-24-6l7-11h12v11zM-1-6v-11h11l7 11z" fill="#CDEAF5" />
      <Path d={wheels} stroke={INK} strokeWidth={16} {...ROUND_STROKE} />
      <Path d={wheels} stroke={METAL} strokeWidth={6} {...ROUND_STROKE} />
    </G>
  );
}

function CautionSign(): ReactElement {
  return (
    <G transform="translate(72 134)">
      <Shadow radius={14} y={34} />
      <Rect x={-2} width={4} height={34} fill={METAL} />
      <Path
        d="M0-30L23-7 0 16-23-7z"
        fill={YELLOW}
        stroke={INK}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d="M0-18v13m0 7v.5" stroke={INK} strokeWidth={4.5} {...ROUND_STROKE} />
    </G>
  );
}

function BusStop(): ReactElement {
  return (
    <G transform="translate(195 236)">
      <Path d="M-20 14h40v14L0 42l-20-14z" fill={WHITE} />
      <Rect x={-2} y={-10} width={4} height={36} fill="#AEB5BD" />
      <Rect x={-18} y={-37} width={36} height={36} rx={8} fill={WHITE} />
      <Rect x={-16} y={-35} width={32} height={32} rx={6} fill={BUS_BLUE} />
      <Rect x={-9} y={-29} width={18} height={18} rx={3} fill={WHITE} />
      <Rect x={-6.5} y={-26} width={13} height={7} fill={BUS_BLUE} />
      <Path d="M-5-11v3M5-11v3" stroke={WHITE} strokeWidth={3} />
    </G>
  );
}

interface BlockBackdropProps {
  /** The base path is highlighted from home to this base. */
  baseIndex: number;
}

export const BlockBackdrop = memo(function BlockBackdrop({
  baseIndex,
}: BlockBackdropProps): ReactElement {
  return (
    <G>
      <Intersection />
      <Path
        d={`M${BASE_CORNERS.join('L')}z`}
        stroke={WHITE}
        opacity={0.55}
        strokeWidth={3}
        strokeDasharray={[9, 8]}
        {...ROUND_STROKE}
      />
      <Path
        d={`M${BASE_CORNERS.slice(0, baseIndex + 1).join('L')}`}
        stroke={YELLOW}
        strokeWidth={4}
        {...ROUND_STROKE}
      />
      <SewerCap />
      <Car />
      <CautionSign />
      <BusStop />
    </G>
  );
});
