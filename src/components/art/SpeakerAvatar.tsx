import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { Speaker } from '../../domain/contentSources';
import { JERSEY, TEAM_DARK_GREEN, TEAM_GREEN, TEAM_YELLOW } from './teamColors';

const INK = '#15171A';
const WHITE = '#FFFFFF';
const DARK_HAIR = '#2B2118';

interface Portrait {
  background: string;
  skin: string;
  skinShadow: string;
  shirt: string;
  collar: string;
  /** Drawn behind the head. */
  backHair?: ReactNode;
  /** Drawn over the face: hair, cap and accessories. */
  features: ReactNode;
}

function Cap({ crown, bill }: { crown: string; bill: string }): ReactElement {
  return (
    <>
      <Path d="M33 42a27 27 0 0 1 54 0z" fill={crown} />
      <Path
        d="M28 45q32-14 64 0q-32-3-64 0z"
        fill={bill}
        stroke={bill}
        strokeWidth={4}
        strokeLinejoin="round"
      />
    </>
  );
}

function TeamCap(): ReactElement {
  return (
    <>
      <Cap crown={TEAM_GREEN} bill={TEAM_DARK_GREEN} />
      <Path d="M60 22l6 6-6 6-6-6z" fill={TEAM_YELLOW} />
    </>
  );
}

const SHORT_HAIR_PATH = 'M34 52q-3-30 26-30t26 30q-4-12-10-14q-16 4-32 0q-6 2-10 14z';

const PORTRAITS: Record<Speaker, Portrait> = {
  coach: {
    background: '#FFE9A8',
    skin: '#A66B3F',
    skinShadow: '#8A5430',
    shirt: JERSEY,
    collar: TEAM_GREEN,
    features: (
      <>
        <Path d="M35 46h5v14h-5zM80 46h5v14h-5z" fill="#C9CED4" />
        <TeamCap />
        <Path d="M45 74q5-9 15-5q10-4 15 5q-9 1-15-1q-6 2-15 1z" fill="#DDE0E4" />
      </>
    ),
  },
  player: {
    background: '#CDEBF5',
    skin: '#8A5430',
    skinShadow: '#6E4124',
    shirt: JERSEY,
    collar: TEAM_GREEN,
    features: (
      <>
        <TeamCap />
        <Path d="M44 63h11M65 63h11" stroke={INK} strokeWidth={3} strokeLinecap="round" />
      </>
    ),
  },
  teammate: {
    background: '#FAD9CF',
    skin: '#D9A273',
    skinShadow: '#BC8456',
    shirt: TEAM_GREEN,
    collar: TEAM_YELLOW,
    features: (
      <>
        <Path d="M35 62q2 26 25 26t25-26q-6 20-25 20t-25-20z" fill={DARK_HAIR} />
        <TeamCap />
      </>
    ),
  },
  trainer: {
    background: '#D5F0E0',
    skin: '#E8B88F',
    skinShadow: '#CE9A6E',
    shirt: '#2B5FA8',
    collar: WHITE,
    features: (
      <>
        <Path d={SHORT_HAIR_PATH} fill="#7A4826" />
        <Path d="M84 102v12M78 108h12" stroke={WHITE} strokeWidth={4} />
      </>
    ),
  },
  umpire: {
    background: '#DDE3EC',
    skin: '#E3AE85',
    skinShadow: '#C69066',
    shirt: '#22324A',
    collar: '#8FB8E8',
    features: <Cap crown="#22324A" bill={INK} />,
  },
  reporter: {
    background: '#E6DDF7',
    skin: '#C98B5C',
    skinShadow: '#AC7045',
    shirt: '#D9402A',
    collar: WHITE,
    backHair: <Path d="M28 92V54q0-34 32-34t32 34v38z" fill={DARK_HAIR} />,
    features: (
      <>
        <Path d="M34 54q0-30 26-30t26 30q-20-2-30-16q-8 12-22 16z" fill={DARK_HAIR} />
        <Path d="M86 100v20" stroke={INK} strokeWidth={6} />
        <Circle cx={86} cy={95} r={8} fill="#62676F" />
      </>
    ),
  },
  clerk: {
    background: '#FFE2BF',
    skin: '#7A4A2B',
    skinShadow: '#613920',
    shirt: '#3F9C9C',
    collar: WHITE,
    backHair: <Circle cx={60} cy={20} r={12} fill={INK} />,
    features: (
      <>
        <Path d={SHORT_HAIR_PATH} fill={INK} />
        <Rect x={74} y={104} width={16} height={8} rx={2} fill={TEAM_YELLOW} />
      </>
    ),
  },
};

/** Fills its parent and crops to its shape. */
export function SpeakerPortrait({ speaker }: { speaker: Speaker }): ReactElement {
  const { background, skin, skinShadow, shirt, collar, backHair, features } = PORTRAITS[speaker];
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 120 120"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={120} height={120} fill={background} />
      {backHair}
      <Path d="M10 120q2-32 50-32t50 32z" fill={shirt} />
      <Path d="M46 88l14 16 14-16" fill={collar} />
      <Path d="M60 104v16" stroke={collar} strokeWidth={3} />
      <Rect x={50} y={76} width={20} height={18} rx={8} fill={skinShadow} />
      <Circle cx={34} cy={58} r={6} fill={skinShadow} />
      <Circle cx={86} cy={58} r={6} fill={skinShadow} />
      <Rect x={35} y={28} width={50} height={58} rx={24} fill={skin} />
      <Circle cx={50} cy={56} r={2.8} fill={INK} />
      <Circle cx={70} cy={56} r={2.8} fill={INK} />
      <Path
        d="M56 64q4 3 8 0"
        stroke={skinShadow}
        strokeWidth={2.2}
        fill="none"
        strokeLinecap="round"
      />
      <Path d="M51 74q9 9 18 0z" fill={WHITE} />
      {features}
    </Svg>
  );
}

export function SpeakerAvatar({ speaker, size }: { speaker: Speaker; size: number }): ReactElement {
  return (
    <View className="overflow-hidden rounded-full" style={{ width: size, height: size }}>
      <SpeakerPortrait speaker={speaker} />
    </View>
  );
}
