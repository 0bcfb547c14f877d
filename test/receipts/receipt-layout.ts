import type { TextLine } from '@/lib/receipts/text-line';

const COLUMN_COUNT = 42;
const CHARACTER_WIDTH = 18;
const TEXT_HEIGHT = 30;
const LINE_SPACING = 1.45;
const LARGE_TEXT_SCALE = 1.6;

export const RECEIPT_WIDTH = COLUMN_COUNT * CHARACTER_WIDTH;

/** A receipt that the parser reads as Eastside Music, May 27, 2027 and $32.48. */
export const MUSIC_SHOP_ROWS = [
  '!EASTSIDE MUSIC',
  '^1120 SE Division St',
  '^Portland, OR 97202',
  '05/27/2027  2:14 PM',
  'Guitar strings  24.01',
  'Picks  5.99',
  'Subtotal  30.00',
  'Sales tax  2.48',
  'TOTAL  $32.48',
  'Cash  $40.00',
  'Change  $7.52',
  '^Thank you',
];

/**
 * Positions `rows` as a till prints them. Two spaces separate the boxes of a row, which spread from the left
 * edge to the right. A row that starts with "^" is centered, and one with "!" is centered and large.
 */
export function layOutReceipt(rows: string[]): TextLine[] {
  let nextY = 0;
  return rows.flatMap((row) => {
    const scale = row.startsWith('!') ? LARGE_TEXT_SCALE : 1;
    const texts = row.replace(/^[!^]/, '').split(/ {2,}/);
    const freeWidth = RECEIPT_WIDTH - texts.join('').length * CHARACTER_WIDTH * scale;
    const y = nextY;
    nextY += TEXT_HEIGHT * scale * LINE_SPACING;

    let nextX = /^[!^]/.test(row) ? freeWidth / 2 : 0;
    return texts.map((text) => {
      const line = {
        text,
        x: nextX,
        y,
        width: text.length * CHARACTER_WIDTH * scale,
        height: TEXT_HEIGHT * scale,
      };
      nextX += line.width + freeWidth / (texts.length - 1);
      return line;
    });
  });
}
