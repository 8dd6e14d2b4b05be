import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import {
  JERSEY,
  TEAM_DARK_GREEN,
  TEAM_GREEN,
  TEAM_YELLOW,
} from '../../../components/art/teamColors';
import { FONT_FAMILIES } from '../../../theme/tokens';
import type { FigureView } from '../bodyMarkers';

const INK = '#15171A';
const WHITE = '#FFFFFF';
const SKIN = '#A66B3F';
const SKIN_SHADOW = '#8A5430';
const HAIR = '#2B2118';
const JERSEY_SHADOW = '#DDE0E4';

interface PartProps {
  isFront: boolean;
}

function Arm(): ReactElement {
  return (
    <>
      <Path
        d="M78 148C90 172 95 198 100 222C113 244 114 276 116 306L99 310C91 286 75 264 73 236C63 216 53 196 49 168z"
        fill={SKIN}
      />
      <Path
        d="M49 168C53 196 63 216 73 236C75 264 91 286 99 310L103 309C95 284 81 262 79 234C70 214 61 194 57 168z"
        fill={SKIN_SHADOW}
      />
      <Path d="M99 306L116 302Q126 316 125 335L99 341Q95 322 99 306z" fill={SKIN} />
      <Path
        d="M118 313l10 8 5 9M121.5 333l5 20M115 335l3.5 23M108.5 336l2 21M102 337v15"
        stroke={SKIN}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Path d="M93 296l23-5 1.5 12-20.5 5z" fill={TEAM_GREEN} />
    </>
  );
}

function Leg({ isFront }: PartProps): ReactElement {
  return (
    <>
      <Path d="M22 464h34q5 26-1 48t-5 36H31q0-14-6-36t-3-48z" fill={TEAM_GREEN} />
      <Path d="M25.5 514h29l-1.300 5H27zM28 523h24.300l-1 5H29z" fill={TEAM_YELLOW} />
      <Path
        d={
          isFront
            ? 'M29 544h23q3 10 14 17q8 5 7 14H26q-2-16 3-31z'
            : 'M29 544h23q9 14 8 31H25q-2-16 4-31z'
        }
        fill={INK}
      />
      <Rect x={24} y={572} width={isFront ? 50 : 37} height={6} rx={3} fill={WHITE} />
      {isFront && (
        <Path d="M40 561l10-3M45 567l10-4" stroke={WHITE} strokeWidth={2} strokeLinecap="round" />
      )}
      <Path
        d="M-1 280H46C58 312 62 350 60 388C59 414 57 430 58 456Q59 472 52 474H25Q18 472 18 456C16 420 6 384 2 350H-1z"
        fill={JERSEY}
      />
      <Path
        d="M0 346L2 350C6 384 16 420 18 456Q18 472 25 474H30Q24 468 24 454C22 416 13 380 7 346z"
        fill={JERSEY_SHADOW}
      />
      <Path
        d="M44 286C54 314 58 350 56 388C55 414 53 432 54 470"
        stroke={TEAM_GREEN}
        strokeWidth={2.5}
        fill="none"
      />
      {!isFront && (
        <Path
          d="M16 300h24M4 346q22 14 44 2"
          stroke={JERSEY_SHADOW}
          strokeWidth={3}
          strokeLinecap="round"
          fill="none"
        />
      )}
    </>
  );
}

function Torso(): ReactElement {
  return (
    <>
      <Path
        d="M-1 104L15 100Q36 108 54 113Q72 119 78 142L85 161L53 174C51 208 45 240 47 276H-1z"
        fill={JERSEY}
      />
      <Path d="M50 150l3 24C51 208 45 240 47 276H40C39 236 47 196 50 150z" fill={JERSEY_SHADOW} />
      <Path
        d="M15 100Q36 108 54 113Q72 119 78 142L85 161L53 174Q46 128 15 106z"
        fill={TEAM_GREEN}
      />
      <Path d="M83 156l2 5-32 13-.8-5z" fill={TEAM_YELLOW} />
      <Rect x={-1} y={274} width={48} height={11} fill={TEAM_DARK_GREEN} />
      <Rect x={26} y={273} width={5} height={13} fill={JERSEY} />
    </>
  );
}

/** The half on the right of the screen. It overlaps the center line, so the halves show no seam. */
function BodyHalf({ isFront }: PartProps): ReactElement {
  return (
    <>
      <Arm />
      <Leg isFront={isFront} />
      <Torso />
      <Circle cx={26} cy={58} r={6} fill={SKIN_SHADOW} />
    </>
  );
}

function FrontDetails(): ReactElement {
  return (
    <>
      <Path d="M0 122V274" stroke={TEAM_GREEN} strokeWidth={3} />
      <Path d="M0 286v56" stroke={JERSEY_SHADOW} strokeWidth={3} />
      <Rect x={-8} y={273} width={16} height={13} rx={3} fill={TEAM_YELLOW} />
      <Path d="M29 158l8 8-8 8-8-8z" fill={TEAM_YELLOW} />
      <Path d="M-20 101L0 127L20 101z" fill={TEAM_DARK_GREEN} />
      <Path d="M-13 76h26v26L0 118-13 102z" fill={SKIN_SHADOW} />
      <Rect x={-25} y={28} width={50} height={58} rx={24} fill={SKIN} />
      <Path d="M-25 44h4v14h-4zM21 44h4v14h-4z" fill={HAIR} />
      <Path d="M-27 42a27 27 0 0 1 54 0z" fill={TEAM_GREEN} />
      <Path
        d="M-32 46q32-14 64 0q-32-3-64 0z"
        fill={TEAM_DARK_GREEN}
        stroke={TEAM_DARK_GREEN}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Circle cx={-10} cy={57} r={2.8} fill={INK} />
      <Circle cx={10} cy={57} r={2.8} fill={INK} />
      <Path
        d="M-4 65q4 3 8 0"
        stroke={SKIN_SHADOW}
        strokeWidth={2.2}
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M-6 75q6 2 12 0" stroke={HAIR} strokeWidth={2.2} strokeLinecap="round" fill="none" />
    </>
  );
}

function BackDetails(): ReactElement {
  return (
    <>
      <Path d="M0 286v60" stroke={JERSEY_SHADOW} strokeWidth={3} />
      <Text
        x={0}
        y={198}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.score}
        fontSize={52}
        fill={TEAM_GREEN}
      >
        21
      </Text>
      <Rect x={-25} y={28} width={50} height={56} rx={24} fill={SKIN} />
      <Rect x={-13} y={72} width={26} height={34} fill={SKIN} />
      <Path d="M-18 100q18 8 36 0l2 6q-20 9-40 0z" fill={TEAM_DARK_GREEN} />
      <Path d="M-25 44h50v12q-2 12-11 19q-14 4-28 0q-9-7-11-19z" fill={HAIR} />
      <Path d="M-27 50v-8a27 27 0 0 1 54 0v8q-27 6-54 0z" fill={TEAM_GREEN} />
      <Path d="M-27 46q27 6 54 0v4q-27 6-54 0z" fill={TEAM_DARK_GREEN} />
    </>
  );
}

interface PlayerFigureProps {
  view: FigureView;
  /** In the coordinates of `BODY_MARKERS`. */
  viewBox: string;
}

/** A standing ballplayer. Fills its parent. */
export const PlayerFigure = memo(function PlayerFigure({
  view,
  viewBox,
}: PlayerFigureProps): ReactElement {
  const isFront = view === 'front';
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={viewBox}>
      <BodyHalf isFront={isFront} />
      <G transform="scale(-1 1)">
        <BodyHalf isFront={isFront} />
      </G>
      {isFront ? <FrontDetails /> : <BackDetails />}
    </Svg>
  );
});
