import type { TextStyle } from 'react-native';

export const fontFamilies = {
  display: 'BricolageGrotesque_700Bold',
  regular: 'InterTight_400Regular',
  medium: 'InterTight_500Medium',
  semibold: 'InterTight_600SemiBold',
  mono: 'JetBrainsMono_500Medium',
};

export const textStyles = {
  figure: { fontFamily: fontFamilies.display, fontSize: 40, lineHeight: 46, letterSpacing: -0.8 },
  title: { fontFamily: fontFamilies.display, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  subtitle: { fontFamily: fontFamilies.display, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.display, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: fontFamilies.display, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 20 },
  input: { fontFamily: fontFamilies.regular, fontSize: 16 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fontFamilies.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** The largest multiple of a font size that the phone's text size setting can apply. */
export const MAX_FONT_SCALE = 1.6;
