import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { CANVAS } from '../art/canvas';

/** The backdrop may extend this far beyond each side of the canvas, for a wide, low scene. */
const BLEED = CANVAS.width / 6;
const BACKDROP_VIEW_BOX = `${-BLEED} 0 ${CANVAS.width + 2 * BLEED} ${CANVAS.height}`;
const BLEED_OFFSET = `${(-100 * BLEED) / CANVAS.width}%` as const;

interface StageProps {
  /** Fitting the width crops the top of the canvas. Fitting the height shows all of it. */
  fit: 'width' | 'height';
  /** Fills what the backdrop leaves uncovered. */
  backgroundColor: string;
  /** Static SVG elements in canvas coordinates. */
  backdrop: ReactNode;
  /** `Sprite`s. */
  children: ReactNode;
}

/** Scales the canvas to its parent by layout alone, so that nothing is measured in JavaScript. */
export function Stage({ fit, backgroundColor, backdrop, children }: StageProps): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.stage, { backgroundColor }]}>
      <View style={[styles.canvas, { [fit]: '100%' }]}>
        <View style={styles.backdrop}>
          <Svg width="100%" height="100%" viewBox={BACKDROP_VIEW_BOX}>
            {backdrop}
          </Svg>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'flex-end' },
  canvas: { aspectRatio: CANVAS.width / CANVAS.height },
  backdrop: { position: 'absolute', top: 0, bottom: 0, left: BLEED_OFFSET, right: BLEED_OFFSET },
});
