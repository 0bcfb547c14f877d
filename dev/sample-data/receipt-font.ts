export const GLYPH_WIDTH = 5;
export const GLYPH_HEIGHT = 7;

/** A dot-matrix font. A glyph is five columns, each a hexadecimal byte whose lowest bit is the top dot. */
// prettier-ignore
const GLYPHS: Record<string, string> = {
  A: '7e1111117e', B: '7f49494936', C: '3e41414122', D: '7f4141221c', E: '7f49494941', F: '7f09090901',
  G: '3e4149497a', H: '7f0808087f', I: '00417f4100', J: '2040413f01', K: '7f08142241', L: '7f40404040',
  M: '7f020c027f', N: '7f0408107f', O: '3e4141413e', P: '7f09090906', Q: '3e4151215e', R: '7f09192946',
  S: '2649494932', T: '01017f0101', U: '3f4040403f', V: '1f2040201f', W: '3f4038403f', X: '6314081463',
  Y: '0708700807', Z: '6151494543', 0: '3e4141413e', 1: '00427f4000', 2: '4261514946', 3: '2241494936',
  4: '1814127f10', 5: '2745454539', 6: '3c4a494930', 7: '0171090503', 8: '3649494936', 9: '064949291e',
  $: '242a7f2a12', '*': '14083e0814', '-': '0808080808', '.': '0060600000', '/': '2010080402',
  ':': '0036360000',
};

/** A character without a glyph is blank. */
export function hasDot(character: string, column: number, row: number): boolean {
  const columnHex = GLYPHS[character]?.slice(2 * column, 2 * column + 2) || '0';
  return (parseInt(columnHex, 16) & (1 << row)) !== 0;
}
