import { StyleSheet } from 'react-native';

import { formatRecordCounts, formatRowCount, type RecordCounts } from '@/lib/import/preview';
import { getDataRows, type ImportSetup } from '@/lib/import/setup';
import { joinParts } from '@/lib/text';
import { spacing } from '@/theme';

import { Card } from '../Card';
import { Column, Row } from '../Flex';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { KIND_STYLES } from './kind-styles';

interface FileSummaryCardProps {
  setup: ImportSetup;
  addedCounts?: RecordCounts;
}

export function FileSummaryCard({ setup, addedCounts }: FileSummaryCardProps) {
  const { label, icon, color } = KIND_STYLES[setup.kind];
  const additions = addedCounts ? formatRecordCounts(addedCounts) : '';
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon={icon} color={color} />
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {setup.fileName}
          </Text>
          <Text variant="caption">
            {joinParts([
              label,
              formatRowCount(getDataRows(setup).length),
              setup.isOwnExport && 'Showtally export',
            ])}
          </Text>
        </Column>
      </Row>
      {additions !== '' && (
        <Column>
          <Text variant="label">This adds</Text>
          <Text variant="heading">{additions}</Text>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
