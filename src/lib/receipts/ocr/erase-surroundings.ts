import { type GrayImage, WHITE } from './gray-image';

/** Narrower than a receipt's margin, and wider than the gaps in wood grain or cloth. */
const CELL_SIZE = 24;
const MIN_BLANK_VALUE = 220;

/**
 * Erases a pattern that `removeBackground` left because it is as bright as the paper. It works from the left
 * and right edges to the first blank cell, so it also erases text that has no margin.
 */
export function eraseSurroundings(image: GrayImage): GrayImage {
  const { width, height } = image;
  const pixels = image.pixels.slice();
  const cellLefts = Array.from({ length: Math.ceil(width / CELL_SIZE) }, (_, index) =>
    Math.min(index * CELL_SIZE, width - CELL_SIZE),
  );

  function listCellRows(source: Uint8ClampedArray, left: number, top: number): Uint8ClampedArray[] {
    return Array.from({ length: CELL_SIZE }, (_, offset) => {
      const startIndex = (top + offset) * width + left;
      return source.subarray(startIndex, startIndex + CELL_SIZE);
    });
  }

  function eraseUntilBlank(lefts: number[], top: number) {
    for (const left of lefts) {
      if (listCellRows(image.pixels, left, top).every((row) => Math.min(...row) >= MIN_BLANK_VALUE)) return;
      listCellRows(pixels, left, top).forEach((row) => row.fill(WHITE));
    }
  }

  for (let top = 0; top < height; top += CELL_SIZE) {
    eraseUntilBlank(cellLefts, top);
    eraseUntilBlank([...cellLefts].reverse(), top);
  }
  return { pixels, width, height };
}
