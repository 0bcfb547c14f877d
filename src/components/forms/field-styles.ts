import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, surface } from '@/theme';

export const fieldStyles = StyleSheet.create({
  box: {
    ...surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  focused: { borderColor: colors.date },
  invalid: { borderColor: colors.expense },
});
