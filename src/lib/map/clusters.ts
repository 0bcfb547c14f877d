import KDBush from 'kdbush';

import type { Coordinates } from '../coordinates';
import { MAX_ZOOM } from './camera';
import type { Pin } from './pins';

/** The diameter of the largest marker. Markers that are closer would overlap. */
export const MARKER_SPACING_PIXELS = 40;

const WORLD_SIZE_PIXELS = 512;

/** One marker. It has the id and the position of its first pin. */
export interface Cluster extends Coordinates {
  id: string;
  pins: [Pin, ...Pin[]];
}

/** Web Mercator: pixels from the world's north-west corner at `zoom`. */
export function projectToPixels({ latitude, longitude }: Coordinates, zoom: number) {
  const worldSize = WORLD_SIZE_PIXELS * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((latitude * Math.PI) / 180));
  return { x: (0.5 + longitude / 360) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

/** Merges the pins that would overlap at `zoom`. No two of the resulting markers overlap. */
export function clusterPins(pins: Pin[], zoom: number): Cluster[] {
  const points = pins.map((pin) => ({ pin, ...projectToPixels(pin, zoom) }));
  const spatialIndex = new KDBush(points.length);
  for (const { x, y } of points) spatialIndex.add(x, y);
  spatialIndex.finish();

  const unassignedPins = new Set(pins);
  const clusters: Cluster[] = [];
  for (const { pin, x, y } of points) {
    if (!unassignedPins.has(pin)) continue;
    unassignedPins.delete(pin);
    const neighbors = spatialIndex
      .within(x, y, MARKER_SPACING_PIXELS)
      .flatMap((index) => pins[index] ?? [])
      .filter((neighbor) => unassignedPins.has(neighbor));
    for (const neighbor of neighbors) unassignedPins.delete(neighbor);
    clusters.push({
      id: pin.id,
      latitude: pin.latitude,
      longitude: pin.longitude,
      pins: [pin, ...neighbors],
    });
  }
  return clusters;
}

/** The first whole zoom level at which `cluster` splits, or null when its pins are at one point. */
export function findSplitZoom(cluster: Cluster): number | null {
  for (let zoom = 0; zoom <= MAX_ZOOM; zoom += 1) {
    if (clusterPins(cluster.pins, zoom).length > 1) return zoom;
  }
  return null;
}
