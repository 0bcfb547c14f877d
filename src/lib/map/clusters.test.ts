import fc from 'fast-check';
import { expect, test } from 'vitest';

import { clusterPins, findSplitZoom, MARKER_SPACING_PIXELS, projectToPixels } from './clusters';
import type { Pin } from './pins';

const ZOOM = 10;
const DEGREES_PER_PIXEL = 360 / (512 * 2 ** ZOOM);

/** `offsets` are pixels east and north of (0, 0) at `ZOOM`. */
function buildPins(offsets: [number, number][]): Pin[] {
  return offsets.map(([x, y], index) => ({
    id: `venue-${index}`,
    name: `Venue ${index}`,
    status: 'potential',
    isApproximate: false,
    longitude: x * DEGREES_PER_PIXEL,
    latitude: y * DEGREES_PER_PIXEL,
  }));
}

function buildPinPair(distancePixels: number): Pin[] {
  return buildPins([0, distancePixels].map((x) => [x, 0]));
}

const pinLists = fc.array(fc.tuple(fc.nat(300), fc.nat(300)), { size: 'medium' }).map(buildPins);

test('pins that would overlap form a cluster', () => {
  expect(clusterPins(buildPinPair(MARKER_SPACING_PIXELS - 1), ZOOM)).toHaveLength(1);
});

test('pins that would not overlap stay separate', () => {
  expect(clusterPins(buildPinPair(MARKER_SPACING_PIXELS + 1), ZOOM)).toHaveLength(2);
});

test('every pin is in exactly one marker', () => {
  fc.assert(
    fc.property(pinLists, (pins) => {
      const clusteredIds = clusterPins(pins, ZOOM).flatMap((cluster) => cluster.pins.map((pin) => pin.id));

      expect(clusteredIds.sort()).toEqual(pins.map((pin) => pin.id).sort());
    }),
  );
});

test('no two markers overlap', () => {
  fc.assert(
    fc.property(pinLists, (pins) => {
      const points = clusterPins(pins, ZOOM).map((cluster) => projectToPixels(cluster, ZOOM));
      const distances = points.flatMap((point, index) =>
        points.slice(index + 1).map((other) => Math.hypot(point.x - other.x, point.y - other.y)),
      );

      expect(Math.min(...distances)).toBeGreaterThanOrEqual(MARKER_SPACING_PIXELS);
    }),
  );
});

test('a cluster splits at the first zoom level that separates its pins', () => {
  const [cluster] = clusterPins(buildPinPair(MARKER_SPACING_PIXELS / 3), ZOOM);

  expect(findSplitZoom(cluster!)).toBe(ZOOM + 2);
});

test('pins at one point have no split zoom', () => {
  const [cluster] = clusterPins(buildPinPair(0), ZOOM);

  expect(findSplitZoom(cluster!)).toBeNull();
});
