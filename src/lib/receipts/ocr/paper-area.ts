import type { GrayImage } from './gray-image';
import { getQuantile } from '../../statistics';

const BLOCK_SIZE = 8;
/** A block that reaches this fraction of the brightest area is paper. */
const MIN_SEED_BRIGHTNESS = 0.8;
/** A shadow changes the brightness by less than this fraction from block to block, and the paper's edge by more. */
const MAX_BRIGHTNESS_STEP = 0.09;

/**
 * Returns a function that tells whether a pixel is on the receipt. The area is flood-filled from the center
 * and the brightest parts of `background`, an image without text, as far as the next sharp edge.
 */
export function findPaperArea({ pixels, width, height }: GrayImage): (x: number, y: number) => boolean {
  const columnCount = Math.ceil(width / BLOCK_SIZE);
  const blockValues = Array.from(
    { length: columnCount * Math.ceil(height / BLOCK_SIZE) },
    (_, index) => pixels[(Math.floor(index / columnCount) * width + (index % columnCount)) * BLOCK_SIZE] ?? 0,
  );

  function getBlockIndex(x: number, y: number): number {
    return Math.floor(y / BLOCK_SIZE) * columnCount + Math.floor(x / BLOCK_SIZE);
  }

  const minSeedValue = getQuantile(blockValues, 0.95) * MIN_SEED_BRIGHTNESS;
  const isPaper = blockValues.map((value) => value >= minSeedValue);
  isPaper[getBlockIndex(width / 2, height / 2)] = true;

  const queue = isPaper.flatMap((isSeed, index) => (isSeed ? index : []));
  for (const index of queue) {
    const value = blockValues[index] ?? 0;
    for (const neighbor of [index - 1, index + 1, index - columnCount, index + columnCount]) {
      if (
        isPaper[neighbor] === false &&
        Math.abs((blockValues[neighbor] ?? 0) - value) < value * MAX_BRIGHTNESS_STEP
      ) {
        isPaper[neighbor] = true;
        queue.push(neighbor);
      }
    }
  }
  return (x, y) => isPaper[getBlockIndex(x, y)] === true;
}
