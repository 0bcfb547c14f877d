import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Column, Row } from '../Flex';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import type { DataFlow } from './about-content';

/** Unlike `ListRow`, it never truncates its text. */
export function DataFlowRow({ icon, title, description }: DataFlow) {
  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <IconTile icon={icon} color="person" />
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption">{description}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
