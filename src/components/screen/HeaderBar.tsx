import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Row } from '../Flex';

interface HeaderBarProps {
  children: ReactNode;
}

export function HeaderBar({ children }: HeaderBarProps) {
  return (
    <Row gap="sm" style={styles.bar}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
