import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Row } from './Flex';

/** The narrowest that the main content gets before `end` moves to a line of its own. */
const MIN_MAIN_WIDTH = 96;

interface SplitRowProps {
  /** An amount or a badge. It is never truncated. */
  end: ReactNode;
  children: ReactNode;
}

export function SplitRow({ end, children }: SplitRowProps) {
  return (
    <Row isWrapping style={styles.row}>
      <View style={styles.main}>{children}</View>
      {end}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_MAIN_WIDTH },
});
