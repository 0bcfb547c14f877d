import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/theme';

import { Column } from '../Flex';
import { FOOTER_HEIGHT } from './ScreenFooter';
import { useBodyPadding } from './use-body-padding';

interface ScrollBodyProps {
  children: ReactNode;
}

/** A screen's scrolling content. It keeps the focused field clear of the keyboard and the footer. */
export function ScrollBody({ children }: ScrollBodyProps) {
  return (
    <KeyboardAwareScrollView bottomOffset={FOOTER_HEIGHT + spacing.xl} keyboardShouldPersistTaps="handled">
      <Column gap="md" style={useBodyPadding()}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}
