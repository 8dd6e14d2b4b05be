import { memo, type ReactElement } from 'react';
import { interpolate, type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { createRange, getElement } from '../../../domain/arrays';
import type { Answer } from '../../../domain/games/game';
import { CANVAS, createDotPath, type Point, ROUND_STROKE, YELLOW } from '../art/canvas';
import { Ball } from '../art/figures';
import { NIGHT_SKY, STADIUM_PLATE, StadiumBackdrop } from '../art/StadiumBackdrop';
import { SparkBurst } from './SparkBurst';
import { type Pose, Sprite } from './Sprite';
import { Stage } from './Stage';
import { usePlayProgress } from './usePlayProgress';

const PLAY_DURATION_MS = 1400;
/** The share of the play that the ball spends in the air. The fireworks take the rest. */
const LANDING_PROGRESS = 0.6;
const TRAIL_DOT_COUNT = 20;

interface Trajectory {
  end: Point;
  arcHeight: number;
}

/** Used in rotation, so that consecutive home runs go to different parts of the park. */
const HOME_RUNS: readonly Trajectory[] = [
  { end: { x: 306, y: 104 }, arcHeight: 110 },
  { end: { x: 92, y: 100 }, arcHeight: 120 },
  { end: { x: 244, y: 84 }, arcHeight: 100 },
  { end: { x: 140, y: 88 }, arcHeight: 105 },
];
const GROUND_BALL: Trajectory = { end: { x: 158, y: 246 }, arcHeight: 14 };

/** Returns the ball's position at `fraction`, from 0 to 1, of its flight. */
function getFlightPoint({ end, arcHeight }: Trajectory, fraction: number): Point {
  'worklet';
  return {
    x: interpolate(fraction, [0, 1], [STADIUM_PLATE.x, end.x]),
    y:
      interpolate(fraction, [0, 1], [STADIUM_PLATE.y, end.y]) -
      4 * arcHeight * fraction * (1 - fraction),
  };
}

interface TrailProps {
  trajectory: Trajectory;
  progress: SharedValue<number>;
}

/** The dotted arc of a home run, which fades in behind the ball. */
function Trail({ trajectory, progress }: TrailProps): ReactElement {
  const center = { x: CANVAS.width / 2, y: CANVAS.height / 2 };
  const dots = createRange(TRAIL_DOT_COUNT).map((index) => {
    const { x, y } = getFlightPoint(trajectory, index / TRAIL_DOT_COUNT);
    return { x: x - center.x, y: y - center.y };
  });
  const pose = useDerivedValue<Pose>(() => ({
    ...center,
    opacity: interpolate(progress.get(), [0.3, LANDING_PROGRESS], [0, 1], 'clamp'),
  }));
  return (
    <Sprite size={CANVAS.height} pose={pose}>
      <Path d={createDotPath(dots)} stroke={YELLOW} strokeWidth={3.5} {...ROUND_STROKE} />
    </Sprite>
  );
}

const BattedBall = memo(function BattedBall({
  trajectory,
}: {
  trajectory: Trajectory;
}): ReactElement {
  const progress = usePlayProgress(true, PLAY_DURATION_MS);
  const pose = useDerivedValue<Pose>(() => {
    const fraction = Math.min(1, progress.get() / LANDING_PROGRESS);
    return {
      ...getFlightPoint(trajectory, fraction),
      rotationDegrees: 900 * fraction,
      scale: interpolate(fraction, [0, 1], [1.4, 0.6]),
    };
  });
  return (
    <>
      {trajectory !== GROUND_BALL && (
        <>
          <Trail trajectory={trajectory} progress={progress} />
          <SparkBurst {...trajectory.end} progress={progress} startProgress={LANDING_PROGRESS} />
        </>
      )}
      <Sprite size={22} pose={pose}>
        <Ball />
      </Sprite>
    </>
  );
});

/** Shows the last swing. Its flight continues into the next question. */
export function DerbyScene({ answers }: { answers: readonly Answer[] }): ReactElement {
  const lastIndex = answers.length - 1;
  const outcome = answers[lastIndex]?.outcome;
  return (
    <Stage fit="width" backgroundColor={NIGHT_SKY} backdrop={<StadiumBackdrop />}>
      {outcome === 'correct' && (
        <BattedBall
          key={lastIndex}
          trajectory={getElement(HOME_RUNS, lastIndex % HOME_RUNS.length)}
        />
      )}
      {outcome === 'wrong' && <BattedBall key={lastIndex} trajectory={GROUND_BALL} />}
    </Stage>
  );
}
