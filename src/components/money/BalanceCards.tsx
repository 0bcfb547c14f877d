import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { sumBy } from '@/lib/collections';
import { formatCount, joinParts } from '@/lib/text';
import { useReceivables } from '@/state/money';
import { useFormatter } from '@/state/settings';
import { useHasFeature } from '@/state/tier';
import { spacing } from '@/theme';

import { Card } from '../Card';
import { Row } from '../Flex';
import { Stat } from '../Stat';
import { OwedToBandStat } from './OwedToBandStat';

export function BalanceCards() {
  const { formatAmount } = useFormatter();
  const { data: receivables } = useReceivables();
  const hasCutPayments = useHasFeature('cutPayments');
  const overdueCount = receivables?.filter((booking) => booking.isOverdue).length ?? 0;
  return (
    <Row isWrapping gap="sm" align="stretch">
      <Card style={styles.card} onPress={() => router.push('/money/owed-to-you')}>
        <Stat
          label="Owed to you"
          value={receivables ? formatAmount(sumBy(receivables, (booking) => booking.owedCents)) : '–'}
          caption={joinParts([
            formatCount(receivables?.length ?? 0, 'gig'),
            overdueCount > 0 && `${overdueCount} overdue`,
          ])}
          color="income"
        />
      </Card>
      <Card style={styles.card} onPress={() => router.push('/money/you-owe')}>
        {hasCutPayments ? (
          <OwedToBandStat />
        ) : (
          <Stat label="You owe" value="Premium" caption="Bandmate pay" color="date" />
        )}
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The cards stack when an amount does not fit in half of the row.
  card: { flexGrow: 1, minWidth: '48%', paddingRight: spacing.sm },
});
