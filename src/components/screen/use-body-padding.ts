import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

/** The padding of a screen's scrolling content, which ends clear of the home bar. */
export function useBodyPadding() {
  return { paddingHorizontal: spacing.screen, paddingBottom: useSafeAreaInsets().bottom + spacing.screen };
}
