import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

interface ChipScrollerProps {
  children: ReactNode;
}

/** One line of chips that scrolls to the screen's edges. */
export function ChipScroller({ children }: ChipScrollerProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
