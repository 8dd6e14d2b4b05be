import type { ReactElement, ReactNode } from 'react';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { CANVAS, type Point } from '../art/canvas';

/** The position is that of the sprite's center, in canvas coordinates. */
export interface Pose extends Point {
  rotationDegrees?: number;
  scale?: number;
  opacity?: number;
  isMirrored?: boolean;
}

interface SpriteProps {
  /** The side of the square that contains the drawing, in canvas units. */
  size: number;
  pose: DerivedValue<Pose>;
  /** SVG elements centered on the origin. */
  children: ReactNode;
}

/** A small view that the UI thread moves over the `Stage`. Its SVG is never redrawn. */
export function Sprite({ size, pose, children }: SpriteProps): ReactElement {
  const poseStyle = useAnimatedStyle(() => {
    const { x, y, rotationDegrees = 0, scale = 1, opacity = 1, isMirrored = false } = pose.get();
    return {
      opacity,
      transform: [
        // A percentage translation is relative to the sprite's own size.
        { translateX: `${(100 * x) / size - 50}%` },
        { translateY: `${(100 * y) / size - 50}%` },
        { scaleX: isMirrored ? -scale : scale },
        { scaleY: scale },
        { rotate: `${rotationDegrees}deg` },
      ],
    };
  });
  const width = `${(100 * size) / CANVAS.width}%` as const;
  const height = `${(100 * size) / CANVAS.height}%` as const;

  return (
    <Animated.View style={[{ position: 'absolute', left: 0, top: 0, width, height }, poseStyle]}>
      <Svg width="100%" height="100%" viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        {children}
      </Svg>
    </Animated.View>
  );
}
