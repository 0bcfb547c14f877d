import type { Coordinates } from '../coordinates';
import type { Pin } from './pins';

export const MAX_ZOOM = 17;
/** A town fills the screen. Beyond it, a map without streets has nothing more to show. */
export const TOWN_ZOOM = 11;
export const NEIGHBORHOOD_ZOOM = 13;
export const STREET_ZOOM = 15;

/** West, south, east and north, in degrees. */
type Bounds = [number, number, number, number];

const UNITED_STATES_BOUNDS: Bounds = [-114, 30, -78, 46];

/** The area that the map shows at first, and again whenever a field changes. */
export interface Framing {
  bounds: Bounds;
  maxZoom: number;
  /** A new value returns the map to the same `bounds`. */
  requestId?: string;
}

export interface Camera {
  center: Coordinates;
  zoom: number;
  /** While it is true, `center` is where the movement began. */
  isMoving: boolean;
}

export function framePoints(points: Coordinates[], maxZoom: number): Framing {
  if (points.length === 0) return { bounds: UNITED_STATES_BOUNDS, maxZoom };
  const longitudes = points.map((point) => point.longitude);
  const latitudes = points.map((point) => point.latitude);
  return {
    bounds: [
      Math.min(...longitudes),
      Math.min(...latitudes),
      Math.max(...longitudes),
      Math.max(...latitudes),
    ],
    maxZoom,
  };
}

/** Several exact pins are framed closer, so that those of one town do not start as one cluster. */
export function framePins(pins: Pin[]): Framing {
  const exactPinCount = pins.filter((pin) => !pin.isApproximate).length;
  return framePoints(pins, exactPinCount > 1 ? NEIGHBORHOOD_ZOOM : TOWN_ZOOM);
}
