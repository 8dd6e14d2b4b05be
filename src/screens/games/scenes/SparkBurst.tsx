import type { ReactElement } from 'react';
import { interpolate, type SharedValue, useDerivedValue } from 'react-native-reanimated';

import type { Point } from '../art/canvas';
import { Sparks } from '../art/figures';
import { type Pose, Sprite } from './Sprite';

interface SparkBurstProps extends Point {
  progress: SharedValue<number>;
  /** The value of `progress` at which it bursts. It has faded by 1. */
  startProgress: number;
}

export function SparkBurst({ x, y, progress, startProgress }: SparkBurstProps): ReactElement {
  const pose = useDerivedValue<Pose>(() => {
    const burst = interpolate(progress.get(), [startProgress, 1], [0, 1], 'clamp');
    return {
      x,
      y,
      scale: interpolate(burst, [0, 0.3, 1], [0.2, 1, 1.4]),
      opacity: interpolate(burst, [0, 0.05, 0.6, 1], [0, 1, 1, 0]),
    };
  });
  return (
    <Sprite size={84} pose={pose}>
      <Sparks />
    </Sprite>
  );
}
