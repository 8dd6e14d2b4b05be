import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { ScoredGame } from '../../../store/schema';
import { BlockBackdrop } from './BlockBackdrop';
import { CANVAS, ROUND_STROKE, WHITE, YELLOW } from './canvas';
import { Ball, Broomstick, Player, Shadow } from './figures';
import { StadiumBackdrop } from './StadiumBackdrop';
import { StreetBackdrop } from './StreetBackdrop';

const PICTURES: Record<ScoredGame, ReactElement> = {
  streetball: (
    <>
      <StreetBackdrop />
      <Path
        d="M106 198h26M116 210h22"
        stroke={WHITE}
        opacity={0.6}
        strokeWidth={2.5}
        {...ROUND_STROKE}
      />
      <Shadow radius={36} x={195} y={253} />
      <G transform="translate(195 200) rotate(-24)">
        <Broomstick />
      </G>
    </>
  ),
  bases: (
    <>
      <BlockBackdrop baseIndex={1} />
      <Shadow radius={17} x={262} y={128} />
      <G transform="translate(262 97) scale(-1 1)">
        <Player stance="stride" />
      </G>
    </>
  ),
  derby: (
    <>
      <StadiumBackdrop />
      <Path
        d="M198 278q30-210 84-172"
        stroke={YELLOW}
        strokeWidth={3}
        strokeDasharray={[1, 9]}
        {...ROUND_STROKE}
      />
      <G transform="translate(288 110)">
        <Ball />
      </G>
    </>
  ),
};

/** A still of the game. It fills its parent and crops to its shape. */
export const GamePicture = memo(function GamePicture({
  gameId,
}: {
  gameId: ScoredGame;
}): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      {PICTURES[gameId]}
    </Svg>
  );
});
