import { StyleSheet } from 'react-native';

import type { BookingSummary } from '@/lib/booking';
import { type CalendarDate, getMonth } from '@/lib/calendar-date';
import { groupBy } from '@/lib/collections';
import { buildMonthGrid, listWeekdayInitials } from '@/lib/month-grid';
import { useLocale } from '@/state/settings';
import { spacing } from '@/theme';

import { Column, Row } from '../Flex';
import { Text } from '../Text';
import { DayCell } from './DayCell';

interface MonthGridProps {
  selectedDate: CalendarDate;
  bookings: BookingSummary[];
  onSelectDate: (date: CalendarDate) => void;
}

export function MonthGrid({ selectedDate, bookings, onSelectDate }: MonthGridProps) {
  const { firstWeekday } = useLocale();
  const bookingsByDate = groupBy(bookings, (booking) => booking.date);
  return (
    <Column>
      <Row aria-hidden>
        {listWeekdayInitials(firstWeekday).map((initial, index) => (
          <Text key={index} variant="label" style={styles.weekday}>
            {initial}
          </Text>
        ))}
      </Row>
      {buildMonthGrid(getMonth(selectedDate), firstWeekday).map((week, weekIndex) => (
        <Row key={weekIndex} align="stretch">
          {week.map((date, index) =>
            date ? (
              <DayCell
                key={index}
                date={date}
                bookings={bookingsByDate.get(date) ?? []}
                isSelected={date === selectedDate}
                onSelect={onSelectDate}
              />
            ) : (
              <Column key={index} isFlexible />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1, paddingVertical: spacing.xs, textAlign: 'center' },
});
