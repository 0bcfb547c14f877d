import type { GrayImage } from './gray-image';
import { findMaxBy, listOffsets } from '../../statistics';

const DEGREE = Math.PI / 180;
const COARSE_ANGLES = listOffsets(20 * DEGREE, DEGREE);
const FINE_ANGLES = listOffsets(0.6 * DEGREE, 0.2 * DEGREE);
const MAX_INK_VALUE = 180;
const SAMPLING_STEP = 7;

interface Point {
  x: number;
  y: number;
}

function sampleInkPoints({ pixels, width }: GrayImage): Point[] {
  const points: Point[] = [];
  for (let index = 0; index < pixels.length; index += SAMPLING_STEP)
    if ((pixels[index] ?? 0) < MAX_INK_VALUE) points.push({ x: index % width, y: Math.floor(index / width) });
  return points;
}

/** Returns the clockwise tilt of the text: the angle along which the ink falls into the fewest rows. */
export function estimateSkewRadians(image: GrayImage): number {
  const points = sampleInkPoints(image);

  function measureConcentration(angleRadians: number): number {
    const cosine = Math.cos(angleRadians);
    const sine = Math.sin(angleRadians);
    const rowCounts = new Uint32Array(image.height + 2 * image.width);
    for (const { x, y } of points) {
      const row = Math.round(y * cosine - x * sine) + image.width;
      rowCounts[row] = (rowCounts[row] ?? 0) + 1;
    }
    return rowCounts.reduce((sum, count) => sum + count * count, 0);
  }

  const coarseAngle = findMaxBy(COARSE_ANGLES, measureConcentration) ?? 0;
  return (
    findMaxBy(
      FINE_ANGLES.map((angle) => coarseAngle + angle),
      measureConcentration,
    ) ?? 0
  );
}
