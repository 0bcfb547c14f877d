import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { CalendarMonth } from '@/lib/calendar-date';
import { formatDate } from '@/lib/date-format';
import type { MonthTotals } from '@/services/money/audit';
import { useMonthTotals } from '@/state/money';
import { useFormatter } from '@/state/settings';

import { Card } from '../Card';
import { Figure } from '../Figure';
import { Column, Row } from '../Flex';
import { Icon } from '../Icon';
import { QueryContent } from '../QueryContent';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MonthChart } from './MonthChart';

interface MonthSummaryCardProps {
  lastMonth: CalendarMonth;
  selectedMonth: CalendarMonth;
  onSelectMonth: (month: CalendarMonth) => void;
}

export function MonthSummaryCard({ lastMonth, selectedMonth, onSelectMonth }: MonthSummaryCardProps) {
  const { formatAmount } = useFormatter();

  function renderFigure({ month, madeCents, incomeCents, costCents }: MonthTotals) {
    return (
      <Touchable
        key={month}
        accessibilityHint="Opens the monthly audit"
        onPress={() => router.push({ pathname: '/money/audit', params: { month } })}
      >
        <Row isWrapping justify="space-between" gap="xs">
          <Figure label={`You made in ${formatDate(month, 'month')}`} amountCents={madeCents} />
          <Row gap="xs" style={styles.flows}>
            <Column align="flex-end">
              <Text variant="captionStrong" color="income">{`${formatAmount(incomeCents)} in`}</Text>
              <Text variant="captionStrong" color="expense">{`${formatAmount(costCents)} out`}</Text>
            </Column>
            <Icon name="chevron-right" color="textSecondary" size={18} />
          </Row>
        </Row>
      </Touchable>
    );
  }

  return (
    <QueryContent query={useMonthTotals(lastMonth)}>
      {(months) => (
        <Card>
          {months.filter((totals) => totals.month === selectedMonth).map(renderFigure)}
          {months.some((totals) => totals.incomeCents !== 0 || totals.costCents !== 0) ? (
            <MonthChart months={months} selectedMonth={selectedMonth} onSelectMonth={onSelectMonth} />
          ) : (
            <Text variant="caption">Your last six months chart here once you’ve played a gig.</Text>
          )}
        </Card>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  flows: { marginLeft: 'auto' },
});
