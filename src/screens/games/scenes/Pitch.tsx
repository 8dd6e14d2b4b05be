import type { ReactElement } from 'react';
import {
  interpolate,
  type SharedValue,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';

import type { Outcome } from '../../../domain/games/game';
import { Ball, Broomstick, MissMark, Player, Shadow } from '../art/figures';
import { STREET_PLATE } from '../art/StreetBackdrop';
import { PITCH_SECONDS } from './PitchCountdown';
import { SparkBurst } from './SparkBurst';
import { type Pose, Sprite } from './Sprite';
import { usePlayProgress } from './usePlayProgress';

const PLAY_DURATION_MS = 800;
const PITCHER = { x: 30, y: 224 };
const RELEASE = { x: 84, y: 214 };
const ARC_HEIGHT = 16;
const FLIGHT_SPIN_DEGREES = 1080;
const RESTING_TILT_DEGREES = -24;
const CONTACT = { x: STREET_PLATE.x - 14, y: STREET_PLATE.y - 30 };
/** The share of a hit that the swing takes before the ball leaves. */
const CONTACT_PROGRESS = 0.18;

interface PitchProps {
  flightProgress: SharedValue<number>;
  /** Undefined while the broomstick is in flight. */
  outcome: Outcome | undefined;
}

function BattedBall({ progress }: { progress: SharedValue<number> }): ReactElement {
  const pose = useDerivedValue<Pose>(() => {
    const flight = interpolate(progress.get(), [CONTACT_PROGRESS, 1], [0, 1], 'clamp');
    return {
      x: interpolate(flight, [0, 1], [CONTACT.x, 128]),
      y: CONTACT.y - 170 * Math.sin(flight * 1.9),
      rotationDegrees: -720 * flight,
      scale: 1.3 - 0.7 * flight,
    };
  });
  return (
    <Sprite size={22} pose={pose}>
      <Ball />
    </Sprite>
  );
}

function StrikeMark({ progress }: { progress: SharedValue<number> }): ReactElement {
  const pose = useDerivedValue<Pose>(() => ({
    ...STREET_PLATE,
    scale: interpolate(progress.get(), [0, 0.25, 0.35], [3, 0.9, 1], 'clamp'),
    opacity: interpolate(progress.get(), [0, 0.2], [0, 1], 'clamp'),
  }));
  return (
    <Sprite size={28} pose={pose}>
      <MissMark />
    </Sprite>
  );
}

/** On a hit the broomstick swings and sends a ball over the roofs; on a strike it falls flat. */
export function Pitch({ flightProgress, outcome }: PitchProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const playProgress = usePlayProgress(outcome !== undefined, PLAY_DURATION_MS);
  const isHit = outcome === 'correct';

  const broomstickPose = useDerivedValue<Pose>(() => {
    const play = playProgress.get();
    // With reduced motion on, it advances in one step for each second and does not spin.
    const flight = isMotionReduced
      ? Math.floor(flightProgress.get() * PITCH_SECONDS) / PITCH_SECONDS
      : flightProgress.get();
    const x = interpolate(flight, [0, 1], [RELEASE.x, CONTACT.x]);
    const y = RELEASE.y - ARC_HEIGHT * Math.sin(flight * Math.PI);
    const spin = RESTING_TILT_DEGREES + (isMotionReduced ? 0 : flight * FLIGHT_SPIN_DEGREES);
    if (isHit) {
      return {
        x: interpolate(play, [0, CONTACT_PROGRESS], [x, CONTACT.x], 'clamp'),
        y: interpolate(play, [0, CONTACT_PROGRESS], [y, CONTACT.y], 'clamp'),
        rotationDegrees: interpolate(play, [0, 0.45], [spin % 360, -420], 'clamp'),
      };
    }
    const groundY = STREET_PLATE.y + 14;
    return {
      x,
      y: interpolate(play, [0, 0.3, 0.45, 0.6], [y, groundY, groundY - 14, groundY], 'clamp'),
      rotationDegrees: interpolate(play, [0, 0.3], [spin, Math.ceil(spin / 180) * 180], 'clamp'),
    };
  });
  const shadowPose = useDerivedValue<Pose>(() => ({
    x: broomstickPose.get().x,
    y: STREET_PLATE.y,
    opacity: 1 - playProgress.get(),
  }));
  const pitcherPose = useDerivedValue<Pose>(() => ({
    ...PITCHER,
    rotationDegrees: isMotionReduced
      ? 0
      : interpolate(flightProgress.get(), [0, 0.04, 0.14], [-12, 22, 0], 'clamp'),
  }));

  return (
    <>
      <Sprite size={68} pose={pitcherPose}>
        <Player stance="stride" />
      </Sprite>
      <Sprite size={74} pose={shadowPose}>
        <Shadow radius={36} />
      </Sprite>
      <Sprite size={104} pose={broomstickPose}>
        <Broomstick />
      </Sprite>
      {isHit && (
        <>
          <SparkBurst {...CONTACT} progress={playProgress} startProgress={CONTACT_PROGRESS} />
          <BattedBall progress={playProgress} />
        </>
      )}
      {outcome !== undefined && !isHit && <StrikeMark progress={playProgress} />}
    </>
  );
}
