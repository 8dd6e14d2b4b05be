export const FIGURE_VIEWS = ['front', 'back'] as const;
export type FigureView = (typeof FIGURE_VIEWS)[number];

/** In points. The figure is never scaled, so that its markers stay a touch target apart. */
export const FIGURE_WIDTH = 280;
export const FIGURE_HEIGHT = 590;
export const MARKER_SIZE = 48;

export interface BodyMarker {
  regionId: string;
  view: FigureView;
  /** From the figure's center line, positive toward the right of the screen. */
  x: number;
  y: number;
}

/** A part with `x` above 0 stands for the regions `right_<part>` and `left_<part>`. */
type PartPositions = Record<string, { x: number; y: number }>;

const SHARED_PARTS: PartPositions = {
  head: { x: 0, y: 34 },
  neck: { x: 0, y: 98 },
  shoulder: { x: 55, y: 132 },
  elbow: { x: 86, y: 228 },
  forearm: { x: 100, y: 276 },
  hand: { x: 111, y: 326 },
  knee: { x: 37, y: 448 },
  foot: { x: 41, y: 546 },
};

const FRONT_PARTS: PartPositions = {
  ...SHARED_PARTS,
  chest: { x: 0, y: 156 },
  biceps: { x: 74, y: 180 },
  side: { x: 26, y: 208 },
  stomach: { x: 0, y: 256 },
  hip: { x: 40, y: 304 },
  groin: { x: 24, y: 352 },
  thigh: { x: 36, y: 400 },
  shin: { x: 39, y: 496 },
};

const BACK_PARTS: PartPositions = {
  ...SHARED_PARTS,
  upper_back: { x: 0, y: 146 },
  triceps: { x: 74, y: 180 },
  lat: { x: 26, y: 208 },
  lower_back: { x: 0, y: 256 },
  glute: { x: 28, y: 322 },
  hamstring: { x: 34, y: 386 },
  calf: { x: 39, y: 496 },
};

function createMarkers(view: FigureView, parts: PartPositions): BodyMarker[] {
  // Seen from the front, the player's right is on the left of the screen.
  const rightSign = view === 'front' ? -1 : 1;
  return Object.entries(parts)
    .flatMap(([part, { x, y }]) =>
      x === 0
        ? [{ regionId: part, view, x, y }]
        : [
            { regionId: `right_${part}`, view, x: x * rightSign, y },
            { regionId: `left_${part}`, view, x: -x * rightSign, y },
          ],
    )
    .sort((first, second) => first.y - second.y);
}

/** Each view's markers run from head to foot, which is the screen reader's order. */
export const BODY_MARKERS: Record<FigureView, BodyMarker[]> = {
  front: createMarkers('front', FRONT_PARTS),
  back: createMarkers('back', BACK_PARTS),
};

/** Prefers the front view for a region that both views show. */
export function getBodyMarker(regionId: string): BodyMarker {
  const marker = [...BODY_MARKERS.front, ...BODY_MARKERS.back].find(
    (candidate) => candidate.regionId === regionId,
  );
  if (marker === undefined) {
    throw new RangeError(`regionId "${regionId}" has no entry in BODY_MARKERS`);
  }
  return marker;
}
