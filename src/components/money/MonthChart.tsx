import { StyleSheet, View } from 'react-native';

import type { CalendarMonth } from '@/lib/calendar-date';
import { formatDate } from '@/lib/date-format';
import type { MonthTotals } from '@/services/money/audit';
import { useFormatter } from '@/state/settings';
import { colors, spacing } from '@/theme';

import { Row } from '../Flex';
import { playSelectionHaptic } from '../haptics';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const CHART_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;

interface MonthChartProps {
  months: MonthTotals[];
  selectedMonth: CalendarMonth;
  onSelectMonth: (month: CalendarMonth) => void;
}

/** A pair of bars per month: money in, and money out. */
export function MonthChart({ months, selectedMonth, onSelectMonth }: MonthChartProps) {
  const { formatAmount } = useFormatter();
  const maxCents = Math.max(1, ...months.flatMap((totals) => [totals.incomeCents, totals.costCents]));

  function getBarHeight(amountCents: number): number {
    return Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * amountCents) / maxCents);
  }

  function selectMonth(month: CalendarMonth) {
    playSelectionHaptic();
    onSelectMonth(month);
  }

  return (
    <Row role="radiogroup" aria-label="Last six months">
      {months.map(({ month, incomeCents, costCents }) => {
        const isSelected = month === selectedMonth;
        return (
          <Touchable
            key={month}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatDate(month, 'month')}: ${formatAmount(incomeCents)} in, ${formatAmount(costCents)} out`}
            onPress={() => selectMonth(month)}
            style={styles.month}
          >
            <Row align="flex-end" gap="xs" style={[styles.bars, !isSelected && styles.dimmed]}>
              <View
                style={[styles.bar, { height: getBarHeight(incomeCents), backgroundColor: colors.income }]}
              />
              <View
                style={[styles.bar, { height: getBarHeight(costCents), backgroundColor: colors.expense }]}
              />
            </Row>
            <Text variant="label" color={isSelected ? 'textPrimary' : 'textSecondary'} numberOfLines={1}>
              {formatDate(month, 'shortMonth')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1, alignItems: 'center', gap: 6, paddingTop: spacing.xs },
  bars: { height: CHART_HEIGHT },
  dimmed: { opacity: 0.55 },
  bar: { width: 14, borderRadius: spacing.xs },
});
