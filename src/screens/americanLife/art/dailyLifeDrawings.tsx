import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import {
  BLUE,
  BROWN,
  DARK_RED,
  DARK_SKIN,
  GOLD,
  GREEN,
  INK,
  LIGHT_GREEN,
  LIGHT_SKIN,
  NAVY,
  RED,
  SKY,
  TAN,
  TEAL,
  WHITE,
  YELLOW,
} from './palette';

const WINDOW_CORNERS = [
  [31, 32],
  [55, 32],
  [31, 54],
  [55, 54],
] as const;

interface TeammateProps {
  /** The horizontal center. */
  x: number;
  skin: string;
  uniform: string;
}

function Teammate({ x, skin, uniform }: TeammateProps): ReactElement {
  return (
    <G transform={`translate(${x} 0)`}>
      <Path d="M-21 100q0-20 21-20t21 20z" fill={uniform} />
      <Circle cy={68} r={14} fill={skin} />
      <Path d="M-14 63a14 13 0 0 1 28 0h3-34z" fill={uniform} stroke={uniform} strokeWidth={3} />
      <Path d="M-5 69v1M5 69v1M-4 75q4 4 8 0" fill="none" stroke={INK} strokeWidth={2.2} />
    </G>
  );
}

export function ApartmentDrawing(): ReactElement {
  return (
    <>
      <Rect x={22} y={22} width={56} height={78} fill={RED} />
      <Rect x={18} y={17} width={64} height={8} rx={2} fill={DARK_RED} />
      {WINDOW_CORNERS.map(([x, y]) => (
        <Rect key={`${x} ${y}`} x={x} y={y} width={14} height={14} rx={2} fill={WHITE} />
      ))}
      <Path d="M42 100V85a8 8 0 0 1 16 0v15z" fill={NAVY} />
      <Path d="M92 70v28M92 88h8M92 96h8" stroke={GOLD} strokeWidth={6} />
      <Circle cx={92} cy={60} r={9} fill="none" stroke={GOLD} strokeWidth={7} />
    </>
  );
}

export function GroceryBagDrawing(): ReactElement {
  return (
    <>
      <Path d="M38 52l-7-28" stroke={GOLD} strokeWidth={13} />
      <Path d="M58 52V30h3V19h10v11h3v22z" fill={WHITE} />
      <Rect x={60} y={16} width={12} height={6} rx={2} fill={BLUE} />
      <Circle cx={50} cy={44} r={10} fill={LIGHT_GREEN} />
      <Path d="M24 48h56l-3 52H27z" fill={TAN} />
      <Path d="M41 61q0 13 11 13t11-13" fill="none" stroke={BROWN} strokeWidth={3.5} />
      <Rect x={73} y={56} width={28} height={44} rx={5} fill={NAVY} />
      <Rect x={76} y={61} width={22} height={33} rx={2} fill={SKY} />
      <Path d="M87 88l-6-10a7 7 0 1 1 12 0z" fill={RED} />
    </>
  );
}

export function GreetingDrawing(): ReactElement {
  return (
    <>
      <Path d="M26 16h28q8 0 8 8v7q0 8-8 8H42l-8 7v-7h-8q-8 0-8-8v-7q0-8 8-8z" fill={WHITE} />
      <Path d="M30 28h.1M40 28h.1M50 28h.1" stroke={NAVY} strokeWidth={5} />
      <Path d="M76 20h18q8 0 8 8v5q0 8-8 8h-4v6l-7-6h-7q-8 0-8-8v-5q0-8 8-8z" fill={NAVY} />
      <Path d="M78 28q7 9 14 0" fill="none" stroke={YELLOW} strokeWidth={3} />
      <Teammate x={36} skin={DARK_SKIN} uniform={GREEN} />
      <Teammate x={84} skin={LIGHT_SKIN} uniform={BLUE} />
    </>
  );
}

export function FamilyHomeDrawing(): ReactElement {
  return (
    <>
      <Path d="M92 98q4-28-3-54" fill="none" stroke={BROWN} strokeWidth={5} />
      <Path
        d="M89 44q-14-10-24 3 12-3 24-3zq-4-16-19-15 10 6 19 15zq2-17 16-17-8 7-16 17zq16-8 22 6-11-5-22-6zq14 4 12 19-5-11-12-19z"
        fill={LIGHT_GREEN}
        stroke={LIGHT_GREEN}
        strokeWidth={2}
      />
      <Rect x={20} y={66} width={56} height={34} fill={TEAL} />
      <Path d="M14 68l10-15h48l10 15z" fill={DARK_RED} />
      <Rect x={28} y={77} width={14} height={23} fill={NAVY} />
      <Rect x={51} y={76} width={17} height={13} rx={2} fill={WHITE} />
      <Path d="M44 45L31 32a8 8 0 0 1 13-10 8 8 0 0 1 13 10z" fill={RED} />
    </>
  );
}
