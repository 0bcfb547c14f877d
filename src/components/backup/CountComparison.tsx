import { StyleSheet } from 'react-native';

import { RECORD_COUNT_LABELS, type RecordCounts } from '@/lib/backup/snapshot';
import { spacing } from '@/theme';

import { Card } from '../Card';
import { Divider } from '../Divider';
import { Row } from '../Flex';
import { Text } from '../Text';

const RECORD_TYPES = Object.keys(RECORD_COUNT_LABELS) as (keyof RecordCounts)[];

interface CountComparisonProps {
  backupCounts: RecordCounts;
  phoneCounts: RecordCounts;
}

export function CountComparison({ backupCounts, phoneCounts }: CountComparisonProps) {
  const rows = RECORD_TYPES.map((type) => ({
    label: RECORD_COUNT_LABELS[type],
    backupCount: backupCounts[type],
    phoneCount: phoneCounts[type],
  }));

  return (
    <Card>
      <Row aria-hidden justify="flex-end" align="flex-end">
        <Text variant="captionStrong" color="textSecondary" style={styles.count}>
          Backup
        </Text>
        <Text variant="captionStrong" color="textSecondary" style={styles.count}>
          This phone
        </Text>
      </Row>
      <Divider />
      {rows.map(({ label, backupCount, phoneCount }) => (
        <Row
          key={label}
          accessible
          role="group"
          tabIndex={0}
          aria-label={`${label}: ${backupCount} in the backup, ${phoneCount} on this phone`}
          style={styles.row}
        >
          <Text style={styles.label}>{label}</Text>
          <Text
            variant="cardTitle"
            color={backupCount > phoneCount ? 'income' : 'textSecondary'}
            style={styles.count}
          >
            {backupCount}
          </Text>
          <Text
            variant="cardTitle"
            color={phoneCount > backupCount ? 'income' : 'textSecondary'}
            style={styles.count}
          >
            {phoneCount}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  label: { flex: 1 },
  count: { width: '31%', textAlign: 'right' },
});
