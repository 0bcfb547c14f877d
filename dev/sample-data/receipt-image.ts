import type { GrayImage } from '@/lib/receipts/ocr/gray-image';

import { GLYPH_HEIGHT, GLYPH_WIDTH, hasDot } from './receipt-font';

export const COLUMN_COUNT = 26;

/** These sizes are in printer dots. */
const CELL_WIDTH = GLYPH_WIDTH + 1;
const CELL_HEIGHT = GLYPH_HEIGHT + 4;
const TABLE_MARGIN = 10;
const TEXT_MARGIN = 22;

const DOT_WIDTH_PIXELS = 2;
const DOT_HEIGHT_PIXELS = 3;
const GRAY_VALUES = { table: 52, paper: 240, ink: 48 };

/** Draws `rows` as a till prints them, on a strip of paper with torn ends. */
export function drawReceipt(rows: string[]): GrayImage {
  const dotColumnCount = COLUMN_COUNT * CELL_WIDTH + 2 * TEXT_MARGIN;
  const dotRowCount = rows.length * CELL_HEIGHT + 2 * TEXT_MARGIN;

  function getDotValue(x: number, y: number): number {
    const toothDepth = Math.abs((x % 6) - 3);
    const edgeDistance = Math.min(x, dotColumnCount - x, y - toothDepth, dotRowCount - y - toothDepth);
    if (edgeDistance < TABLE_MARGIN) return GRAY_VALUES.table;
    const textX = x - TEXT_MARGIN;
    const textY = y - TEXT_MARGIN;
    const character = rows[Math.floor(textY / CELL_HEIGHT)]?.[Math.floor(textX / CELL_WIDTH)] ?? ' ';
    return hasDot(character, textX % CELL_WIDTH, textY % CELL_HEIGHT) ? GRAY_VALUES.ink : GRAY_VALUES.paper;
  }

  const width = dotColumnCount * DOT_WIDTH_PIXELS;
  const height = dotRowCount * DOT_HEIGHT_PIXELS;
  const pixels = new Uint8ClampedArray(width * height);
  const pixelRow = new Uint8ClampedArray(width);
  for (let y = 0; y < dotRowCount; y++) {
    for (let x = 0; x < dotColumnCount; x++)
      pixelRow.fill(getDotValue(x, y), x * DOT_WIDTH_PIXELS, (x + 1) * DOT_WIDTH_PIXELS);
    for (let offset = 0; offset < DOT_HEIGHT_PIXELS; offset++)
      pixels.set(pixelRow, (y * DOT_HEIGHT_PIXELS + offset) * width);
  }
  return { pixels, width, height };
}
