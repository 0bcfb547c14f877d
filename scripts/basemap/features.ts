import type { Feature, Position } from 'geojson';

import type { Inputs, Town } from './inputs';

const KILOMETERS_PER_DEGREE = 111.2;
const MAX_CORNER_CUT_DEGREES = 0.005;

/** GeoNames codes of abandoned, historical and destroyed places. */
const UNINHABITED_FEATURE_CODES = ['PPLQ', 'PPLH', 'PPLW', 'PPLCH'];

/** The smallest population in the tiles of each zoom level. */
const MIN_POPULATIONS = [5_000_000, 2_000_000, 700_000, 350_000, 150_000, 50_000, 25_000, 0];

const BORDER_MIN_ZOOMS = { country: 0, state: 2, county: 5 };

function calculateAreaKm2(ring: Position[]): number {
  let doubledArea = 0;
  ring.forEach(([x = 0, y = 0], index) => {
    const [nextX = x, nextY = y] = ring[index + 1] ?? [];
    doubledArea += x * nextY - nextX * y;
  });
  const latitude = Math.min(Math.abs(ring[0]?.[1] ?? 0), 85);
  return (Math.abs(doubledArea) / 2) * KILOMETERS_PER_DEGREE ** 2 * Math.cos((latitude * Math.PI) / 180);
}

/** One pass of Chaikin's algorithm. The source has about one vertex per kilometer, which looks jagged. */
function cutCorners(ring: Position[]): Position[] {
  const points = ring.slice(1).flatMap(([endX = 0, endY = 0], index) => {
    const [x = 0, y = 0] = ring[index] ?? [];
    const cutShare = Math.min(0.25, MAX_CORNER_CUT_DEGREES / Math.hypot(endX - x, endY - y));
    return [cutShare, 1 - cutShare].map((share) => [x + (endX - x) * share, y + (endY - y) * share]);
  });
  return points.concat(points.slice(0, 1));
}

/** Omits lakes smaller than `minAreaKm2`. Islands down to a tenth of that remain, since towns are on them. */
export function buildWaterFeatures({ water }: Inputs, minAreaKm2: number, isSmoothed: boolean): Feature[] {
  const shapeRing = (ring: Position[]) => (isSmoothed ? cutCorners(cutCorners(ring)) : ring);
  const isLargeEnough = (ring: Position[]) => calculateAreaKm2(ring) >= minAreaKm2 / 10;
  return water.geometries
    .flatMap((geometry) => geometry.coordinates)
    .filter(([outerRing = []]) => calculateAreaKm2(outerRing) >= minAreaKm2)
    .map((rings) => ({
      type: 'Feature',
      properties: {},
      geometry: { type: 'Polygon', coordinates: rings.filter(isLargeEnough).map(shapeRing) },
    }));
}

export function buildBorderFeatures({ borders }: Inputs): Feature[] {
  return (['country', 'state', 'county'] as const).map((kind) => ({
    type: 'Feature',
    properties: { kind, minZoom: BORDER_MIN_ZOOMS[kind] },
    geometry: borders[kind],
  }));
}

function buildTownFeature({ name, population, loc }: Town): Feature {
  const properties = {
    name,
    // The logarithm of the population. A tile stores each distinct value once, so it is rounded.
    magnitude: Math.round(Math.log10(Math.max(population, 100)) * 10) / 10,
    minZoom: MIN_POPULATIONS.findIndex((minPopulation) => population >= minPopulation),
  };
  return { type: 'Feature', properties, geometry: loc };
}

export function buildTownFeatures({ towns }: Inputs, minPopulation: number): Feature[] {
  return towns
    .filter(
      (town) => town.population >= minPopulation && !UNINHABITED_FEATURE_CODES.includes(town.featureCode),
    )
    .sort((first, second) => second.population - first.population)
    .map(buildTownFeature);
}
