import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import {
  BLUE,
  DARK_RED,
  DARK_SKIN,
  GRAY,
  GREEN,
  INK,
  NAVY,
  RED,
  SKY,
  SLATE,
  TEAL,
  WHITE,
  YELLOW,
} from './palette';

/** A white card, 52 by 36, with a portrait and lines of text. */
function IdentityCard({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Rect width={52} height={36} rx={4} fill={WHITE} />
      <Path d="M0 8V4q0-4 4-4h44q4 0 4 4v4z" fill={GREEN} />
      <Circle cx={14} cy={18} r={5} fill={DARK_SKIN} />
      <Path d="M6 31q0-7 8-7t8 7z" fill={BLUE} />
      <Path d="M29 17h16M29 25h10" stroke={GRAY} strokeWidth={3.5} />
    </G>
  );
}

function Wheels({ centers }: { centers: readonly number[] }): ReactElement {
  return (
    <G fill={GRAY} stroke={INK} strokeWidth={5.5}>
      {centers.map((x) => (
        <Circle key={x} cx={x} cy={91} r={7} />
      ))}
    </G>
  );
}

export function MedicalBagDrawing(): ReactElement {
  return (
    <>
      <Path d="M45 42v-9q0-6 6-6h18q6 0 6 6v9" fill="none" stroke={NAVY} strokeWidth={6} />
      <Rect x={19} y={40} width={82} height={60} rx={10} fill={TEAL} />
      <Path d="M28 40h6v60h-6zM86 40h6v60h-6z" fill={NAVY} />
      <Circle cx={60} cy={70} r={20} fill={WHITE} />
      <Path d="M60 60v20M50 70h20" stroke={GREEN} strokeWidth={8} />
    </>
  );
}

export function AmbulanceDrawing(): ReactElement {
  return (
    <>
      <Path d="M60 22v-7M47 27l-5-5M73 27l5-5" stroke={RED} strokeWidth={3.5} />
      <Path d="M52 44v-7a8 8 0 0 1 16 0v7z" fill={RED} />
      <Path d="M13 49q0-6 6-6h56v8h12q4 0 6 3l14 18v18H13z" fill={WHITE} />
      <Path d="M80 57h8l10 14H80z" fill={NAVY} />
      <Path d="M13 77h94v6H13z" fill={RED} />
      <Path d="M13 87h94v5H13z" fill={SLATE} />
      <Path d="M43 51v18M35 55.5l16 9M35 64.5l16-9" stroke={BLUE} strokeWidth={5} />
      <Wheels centers={[35, 86]} />
    </>
  );
}

export function PassportDrawing(): ReactElement {
  return (
    <>
      <G transform="rotate(-7 50 58)">
        <Rect x={22} y={19} width={56} height={78} rx={6} fill={NAVY} />
        <G fill="none" stroke={YELLOW} strokeWidth={2.5}>
          <Circle cx={50} cy={48} r={15} />
          <Path d="M35 48h30M50 33q-13 15 0 30M50 33q13 15 0 30M36 76h28M42 84h16" />
        </G>
      </G>
      <IdentityCard transform="translate(56 60) rotate(6)" />
    </>
  );
}

export function DriverLicenseDrawing(): ReactElement {
  return (
    <>
      <IdentityCard transform="translate(54 13) rotate(8)" />
      <Path d="M26 72l9-15q2-4 7-4h28q5 0 8 4l11 15z" fill={DARK_RED} />
      <Path d="M35 71l7-12h12v12zM59 59h12l9 12H59z" fill={SKY} />
      <Rect x={13} y={70} width={94} height={22} rx={9} fill={RED} />
      <Rect x={99} y={75} width={8} height={6} rx={3} fill={YELLOW} />
      <Wheels centers={[34, 85]} />
    </>
  );
}
