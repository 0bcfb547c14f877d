import { colors } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 32 };

export const radii = { input: 14, button: 18, card: 22, sheet: 28, pill: 999 };

export const sizes = {
  touchTarget: 44,
  input: 48,
  button: 52,
  dock: 58,
  /** Headers take a smaller title on screens below this width. */
  narrowScreen: 350,
};

/** The translucent fill and border of cards, fields and secondary buttons. */
export const surface = {
  backgroundColor: colors.cardBackground,
  borderColor: colors.borderDefault,
  borderWidth: 1,
};
