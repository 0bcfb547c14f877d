import type { TextStyle } from 'react-native';

import { fontFamilies } from './typography';

/** `textSize` is the `stageTextSize` setting: 1 gives 17-point lyrics, and each step adds 3 points. */
export function getSheetTextStyles(textSize: number) {
  const fontSize = 14 + 3 * textSize;
  const chordFontSize = Math.round(fontSize * 0.8);
  const headingFontSize = Math.max(11, Math.round(fontSize * 0.55));
  return {
    lyric: { fontFamily: fontFamilies.medium, fontSize, lineHeight: Math.round(fontSize * 1.2) },
    chord: {
      fontFamily: fontFamilies.semibold,
      fontSize: chordFontSize,
      lineHeight: Math.round(chordFontSize * 1.2),
    },
    heading: { fontSize: headingFontSize, lineHeight: Math.round(headingFontSize * 1.4) },
  } satisfies Record<string, TextStyle>;
}

export type SheetTextStyles = ReturnType<typeof getSheetTextStyles>;

/** For text whose columns align: tablature, and chords while they are typed. */
export const fixedWidthText = {
  fontFamily: fontFamilies.mono,
  fontSize: 13,
  lineHeight: 18,
} satisfies TextStyle;

/** JetBrains Mono's advance width, as a fraction of the font size. */
const MONO_CHARACTER_WIDTH = 0.6;

/** The largest fixed-width style, up to `maxFontSize`, in which `columnCount` characters fit in `width`. */
export function fitFixedWidthText(columnCount: number, width: number, maxFontSize: number): TextStyle {
  const fontSize = Math.min(maxFontSize, width / ((columnCount + 1) * MONO_CHARACTER_WIDTH));
  return {
    ...fixedWidthText,
    fontSize,
    lineHeight: Math.ceil(fontSize * 1.3),
    fontVariant: ['no-contextual'],
  };
}
