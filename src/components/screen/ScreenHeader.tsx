import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Column } from '../Flex';
import { IconButton } from '../IconButton';
import { type QuickActionTarget } from '../quick-actions/quick-actions';
import { QuickActionsButton } from '../quick-actions/QuickActionsButton';
import { Text } from '../Text';
import { HeaderBar } from './HeaderBar';
import { goBack } from './navigation';

interface ScreenHeaderProps {
  title?: string;
  /** Displays Close in place of Back. */
  isModal?: boolean;
  /** The record that quick actions apply to. */
  quickActionTarget?: QuickActionTarget;
  /** More `IconButton`s. */
  children?: ReactNode;
}

/** The header of a screen that was pushed onto the stack. */
export function ScreenHeader({ title, isModal, quickActionTarget, children }: ScreenHeaderProps) {
  return (
    <HeaderBar>
      <IconButton icon={isModal ? 'x' : 'chevron-left'} label={isModal ? 'Close' : 'Back'} onPress={goBack} />
      <Column isFlexible style={styles.title}>
        {title ? (
          <Text variant="heading" role="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </Column>
      <QuickActionsButton target={quickActionTarget} />
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { paddingLeft: spacing.xs },
});
