import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import {
  BLUE,
  GOLD,
  GRAY,
  GREEN,
  INK,
  LIGHT_GREEN,
  NAVY,
  RED,
  SKY,
  SLATE,
  WHITE,
  YELLOW,
} from './palette';

const DOLLAR_SIGN_PATH = 'M4-3.5q-1-2-4-2t-4 2.7q0 2.3 4 2.8t4 2.8q-1 2.7-4 2.7t-4-2M0-8v16';

/** `x` and `y` are the center. */
function Coin({ x, y, scale = 1 }: { x: number; y: number; scale?: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Circle r={13} fill={YELLOW} stroke={GOLD} strokeWidth={2.5} />
      <Path d={DOLLAR_SIGN_PATH} fill="none" stroke={INK} strokeWidth={2} />
    </G>
  );
}

function Banknote({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Rect x={-26} y={-14} width={52} height={28} rx={3} fill={GREEN} />
      <Rect x={-22} y={-10} width={44} height={20} rx={5} fill={LIGHT_GREEN} />
      <Path d={DOLLAR_SIGN_PATH} fill="none" stroke={WHITE} strokeWidth={2} />
    </G>
  );
}

export function BankDrawing(): ReactElement {
  return (
    <>
      <Rect x={26} y={48} width={68} height={44} fill={NAVY} />
      <Path d="M26 50h10v40H26zM45 50h10v40H45zM65 50h10v40H65zM84 50h10v40H84z" fill={WHITE} />
      <Path d="M19 47l41-27 41 27z" fill={BLUE} stroke={BLUE} strokeWidth={4} />
      <Rect x={21} y={87} width={78} height={7} rx={2} fill={GRAY} />
      <Rect x={15} y={93} width={90} height={7} rx={2} fill={SLATE} />
      <Coin x={60} y={37} scale={0.7} />
    </>
  );
}

export function PayStubDrawing(): ReactElement {
  return (
    <>
      <Path d="M26 24h60v76l-7.5-5-7.5 5-7.5-5-7.5 5-7.5-5-7.5 5-7.5-5-7.5 5z" fill={WHITE} />
      <Path d="M26 36V22q0-4 4-4h52q4 0 4 4v14z" fill={GREEN} />
      <Path d="M35 27h22" stroke={WHITE} strokeWidth={4} />
      <Path d="M35 47h20M35 58h16M35 69h22" stroke={GRAY} strokeWidth={4} />
      <Path d="M67 47h10M35 83h26" stroke={LIGHT_GREEN} strokeWidth={4} />
      <Path d="M71 58h6M71 69h6" stroke={RED} strokeWidth={4} />
      <Coin x={87} y={85} scale={1.15} />
    </>
  );
}

export function MoneyTransferDrawing(): ReactElement {
  return (
    <>
      <Rect x={20} y={26} width={44} height={74} rx={8} fill={NAVY} />
      <Rect x={24} y={33} width={36} height={59} rx={3} fill={SKY} />
      <Path d="M42 56l12 4v10q0 10-12 15-12-5-12-15V60z" fill={BLUE} />
      <Path d="M37 70l4 4 7-8" fill="none" stroke={WHITE} strokeWidth={3} />
      <Path d="M78 96q16-8 16-34M87 68l7-8 7 8" fill="none" stroke={NAVY} strokeWidth={3.5} />
      <Banknote transform="translate(77 36) rotate(-18)" />
    </>
  );
}

export function TipJarDrawing(): ReactElement {
  return (
    <>
      <Path d="M40 46h40q10 6 10 16v28q0 10-10 10H40q-10 0-10-10V62q0-10 10-16z" fill={WHITE} />
      <Banknote transform="translate(55 42) rotate(-100)" />
      <Rect x={35} y={42} width={50} height={9} rx={4} fill={SLATE} />
      <Coin x={46} y={87} scale={0.75} />
      <Coin x={73} y={87} scale={0.75} />
      <Coin x={61} y={79} scale={0.75} />
      <Coin x={89} y={27} scale={0.8} />
    </>
  );
}
