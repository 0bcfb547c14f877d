import { spacing } from '@/theme';

import { useBottomInset } from './use-bottom-inset';

/** The padding of a screen's scrolling content, which ends clear of the home bar. */
export function useBodyPadding() {
  return { paddingHorizontal: spacing.screen, paddingBottom: useBottomInset() + spacing.screen };
}
