import type { ReactElement } from 'react';
import { type DerivedValue, interpolate, useDerivedValue } from 'react-native-reanimated';

import { getElement } from '../../../domain/arrays';
import type { BasesPlay } from '../../../domain/games/streetBases';
import type { Point } from '../art/canvas';
import { Ball, Player, Shadow, type Stance } from '../art/figures';
import { SparkBurst } from './SparkBurst';
import { type Pose, Sprite } from './Sprite';
import { usePlayProgress } from './usePlayProgress';

const PLAY_DURATION_MS = 1100;
const STEP_COUNT = 8;
/** The share of a play that the runner spends running. */
const ARRIVAL_PROGRESS = 0.7;
const FEET_OFFSET = 30;
const STANCES: readonly Stance[] = ['standing', 'stride', 'recovery', 'cheering'];

/** The runner's center beside each landmark, from home around to home. */
const STOPS: readonly Point[] = [
  { x: 232, y: 226 },
  { x: 316, y: 118 },
  { x: 195, y: 62 },
  { x: 104, y: 136 },
  { x: 158, y: 226 },
];

/** The share of the way to the next base, at the start, the middle and the end of the running. */
const DISTANCES: Record<BasesPlay, number[]> = {
  advance: [0, 0.5, 1],
  run: [0, 0.5, 1],
  miss: [0, 0.3, 0],
  out: [0, 0.25, 0.4],
};

interface RunnerPose extends Pose {
  stance: Stance;
}

interface StanceSpriteProps {
  stance: Stance;
  runnerPose: DerivedValue<RunnerPose>;
}

/** One drawing of the runner, visible while the runner has its stance. */
function StanceSprite({ stance, runnerPose }: StanceSpriteProps): ReactElement {
  const pose = useDerivedValue<Pose>(() => ({
    ...runnerPose.get(),
    opacity: runnerPose.get().stance === stance ? 1 : 0,
  }));
  return (
    <Sprite size={68} pose={pose}>
      <Player stance={stance} />
    </Sprite>
  );
}

interface RunnerProps {
  startBaseIndex: number;
  /** Undefined while the question is open. */
  play: BasesPlay | undefined;
}

/** Runs to the next base, turns back after a miss, or is thrown out on the way and falls. */
export function Runner({ startBaseIndex, play }: RunnerProps): ReactElement {
  const progress = usePlayProgress(play !== undefined, PLAY_DURATION_MS);
  const start = getElement(STOPS, startBaseIndex);
  const end = getElement(STOPS, startBaseIndex + 1);
  const distances = DISTANCES[play ?? 'advance'];

  const groundPose = useDerivedValue<Pose>(() => {
    const running = Math.min(1, progress.get() / ARRIVAL_PROGRESS);
    const distance = interpolate(running, [0, 0.5, 1], distances);
    return {
      x: interpolate(distance, [0, 1], [start.x, end.x]),
      y: interpolate(distance, [0, 1], [start.y, end.y]) + FEET_OFFSET,
    };
  });

  const runnerPose = useDerivedValue<RunnerPose>(() => {
    const running = progress.get() / ARRIVAL_PROGRESS;
    const { x, y: groundY } = groundPose.get();
    const y = groundY - FEET_OFFSET;
    const facesLeft = end.x < start.x;
    if (running > 0 && running < 1) {
      const isReturning = play === 'miss' && running > 0.5;
      return {
        x,
        y: y - 4 * Math.abs(Math.sin(running * STEP_COUNT * Math.PI)),
        rotationDegrees: 10,
        isMirrored: facesLeft !== isReturning,
        stance: Math.floor(running * STEP_COUNT) % 2 === 0 ? 'stride' : 'recovery',
      };
    }
    const reaction = interpolate(progress.get(), [ARRIVAL_PROGRESS, 1], [0, 1], 'clamp');
    if (play === 'out') {
      const fall = { y: y + 20 * reaction, rotationDegrees: -85 * reaction };
      return { x, ...fall, isMirrored: facesLeft, stance: 'standing' };
    }
    const isCheering = play === 'run' && running >= 1;
    return {
      x,
      y: isCheering ? y - 22 * Math.sin(reaction * Math.PI) : y,
      isMirrored: facesLeft,
      stance: isCheering ? 'cheering' : 'standing',
    };
  });

  const throwPose = useDerivedValue<Pose>(() => {
    const thrown = interpolate(progress.get(), [0.3, ARRIVAL_PROGRESS], [0, 1], 'clamp');
    const { x, y } = groundPose.get();
    return {
      x: interpolate(thrown, [0, 1], [195, x + 22]),
      y: interpolate(thrown, [0, 1], [146, y]) - 30 * Math.sin(thrown * Math.PI),
      scale: 0.7,
    };
  });

  return (
    <>
      {play === 'run' && <SparkBurst {...end} progress={progress} startProgress={0.6} />}
      <Sprite size={36} pose={groundPose}>
        <Shadow radius={17} />
      </Sprite>
      {STANCES.map((stance) => (
        <StanceSprite key={stance} stance={stance} runnerPose={runnerPose} />
      ))}
      {play === 'out' && (
        <Sprite size={22} pose={throwPose}>
          <Ball />
        </Sprite>
      )}
    </>
  );
}
