import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { colors, sizes, spacing } from '@/theme';

import { useBottomInset } from './use-bottom-inset';
import { Row } from '../Flex';

/** The footer's height above the keyboard. */
export const FOOTER_HEIGHT = sizes.button + 2 * spacing.md;

interface ScreenFooterProps {
  children: ReactNode;
}

/** A screen's main actions, above the home bar or the keyboard. */
export function ScreenFooter({ children }: ScreenFooterProps) {
  const bottom = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <Row gap="sm" style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>
        {children}
      </Row>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    backgroundColor: colors.tabBarBackground,
    borderTopWidth: 1,
    borderTopColor: colors.borderDefault,
  },
});
