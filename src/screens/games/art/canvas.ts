/** The coordinate system of every scene. */
export const CANVAS = { width: 390, height: 290 };

export interface Point {
  x: number;
  y: number;
}

export const WHITE = '#FFFFFF';
export const INK = '#15171A';
export const YELLOW = '#FFC928';
export const RED = '#D9402A';
export const ASPHALT = '#59616B';
export const SIDEWALK = '#DCD6CA';
export const FOLIAGE = '#1E8B57';

export const ROUND_STROKE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

/** Returns a path of dots, for `ROUND_STROKE`. One path mounts much faster than many circles. */
export function createDotPath(points: readonly Point[]): string {
  return points.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h.01`).join('');
}
