import { StyleSheet } from 'react-native';

import { BOOKING_STATUS_LABELS, BOOKING_STATUSES, type BookingSummary } from '@/lib/booking';
import { type CalendarDate, getMonth, shiftMonth } from '@/lib/calendar-date';
import { sumBy } from '@/lib/collections';
import { formatDate } from '@/lib/date-format';
import { formatCount } from '@/lib/text';
import { useFormatter, useToday } from '@/state/settings';
import { sizes, spacing } from '@/theme';

import { Card } from '../Card';
import { Dot } from '../Dot';
import { Row } from '../Flex';
import { PeriodStepper } from '../PeriodStepper';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { MonthGrid } from './MonthGrid';

interface MonthCardProps {
  selectedDate: CalendarDate;
  /** The bookings of the month of `selectedDate`. */
  bookings: BookingSummary[];
  onSelectDate: (date: CalendarDate) => void;
}

export function MonthCard({ selectedDate, bookings, onSelectDate }: MonthCardProps) {
  const { formatAmount } = useFormatter();
  const today = useToday();
  const activeBookings = bookings.filter((booking) => booking.status !== 'cancelled');
  const payCents = sumBy(activeBookings, (booking) => booking.payCents);

  function stepMonth(step: number) {
    const month = shiftMonth(getMonth(selectedDate), step);
    onSelectDate(month === getMonth(today) ? today : `${month}-01`);
  }

  return (
    <Card style={styles.card}>
      <PeriodStepper
        unit="month"
        title={formatDate(selectedDate, 'monthYear')}
        titleColor="textPrimary"
        caption={
          activeBookings.length > 0
            ? `${formatCount(activeBookings.length, 'gig')} · ${formatAmount(payCents)}`
            : 'No gigs'
        }
        onStep={stepMonth}
      />
      <MonthGrid selectedDate={selectedDate} bookings={bookings} onSelectDate={onSelectDate} />
      <Row gap="sm" style={styles.footer}>
        <Row isFlexible isWrapping style={styles.legend}>
          {BOOKING_STATUSES.map((status) => (
            <Row key={status} gap="xs">
              <Dot color={status} />
              <Text variant="caption">{BOOKING_STATUS_LABELS[status]}</Text>
            </Row>
          ))}
        </Row>
        <TextButton label="Today" onPress={() => onSelectDate(today)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingTop: spacing.md, paddingBottom: 0 },
  footer: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  legend: { columnGap: spacing.md },
});
