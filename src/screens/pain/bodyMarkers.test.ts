import { catalog } from '../../../test/createTestRuntime';
import { listBodyRegions } from '../../domain/painReport';
import { BODY_MARKERS, FIGURE_VIEWS, getBodyMarker, MARKER_SIZE } from './bodyMarkers';

it('has a marker for exactly the regions of the list', () => {
  const markers = [...BODY_MARKERS.front, ...BODY_MARKERS.back];
  const regions = listBodyRegions(catalog.pain);

  expect(new Set(markers.map(({ regionId }) => regionId))).toEqual(
    new Set(regions.map(({ id }) => id)),
  );
});

it.each([
  ['front', -1],
  ['back', 1],
] as const)('gives the player’s right in the %s view an x of sign %i', (view, expectedSign) => {
  const rightMarkers = BODY_MARKERS[view].filter(({ regionId }) => regionId.startsWith('right_'));

  expect(new Set(rightMarkers.map(({ x }) => Math.sign(x)))).toEqual(new Set([expectedSign]));
});

it.each(FIGURE_VIEWS)('has no overlapping touch targets in the %s view', (view) => {
  const overlappingMarkers = BODY_MARKERS[view].filter((marker) =>
    BODY_MARKERS[view].some(
      (other) =>
        other !== marker &&
        Math.abs(other.x - marker.x) < MARKER_SIZE &&
        Math.abs(other.y - marker.y) < MARKER_SIZE,
    ),
  );

  expect(overlappingMarkers).toEqual([]);
});

it('throws for a region without a marker', () => {
  expect(() => getBodyMarker('unknown')).toThrow('regionId "unknown"');
});
