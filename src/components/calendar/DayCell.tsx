import { StyleSheet, View } from 'react-native';

import type { BookingSummary } from '@/lib/booking';
import { type CalendarDate, getDayOfMonth } from '@/lib/calendar-date';
import { groupBy } from '@/lib/collections';
import { formatDate } from '@/lib/date-format';
import { formatCount, joinParts } from '@/lib/text';
import { useToday } from '@/state/settings';
import { getTint, radii, sizes, spacing } from '@/theme';

import { Dot } from '../Dot';
import { Row } from '../Flex';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface DayCellProps {
  date: CalendarDate;
  bookings: BookingSummary[];
  isSelected: boolean;
  onSelect: (date: CalendarDate) => void;
}

export function DayCell({ date, bookings, isSelected, onSelect }: DayCellProps) {
  const isToday = date === useToday();
  const statusCounts = [...groupBy(bookings, (booking) => booking.status)].map(([status, group]) =>
    formatCount(group.length, `${status} gig`),
  );
  const unselectedColor = isToday ? 'accent' : 'textPrimary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinParts(
        [formatDate(date, 'longWeekdayMonthDay'), isToday && 'today', ...statusCounts],
        ', ',
      )}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      {isSelected && <View style={styles.selection} />}
      <Text variant="bodyStrong" color={isSelected ? 'date' : unselectedColor}>
        {getDayOfMonth(date)}
      </Text>
      <Row isWrapping justify="center" style={styles.dots}>
        {bookings.map((booking) => (
          <Dot key={booking.id} color={booking.status} />
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', paddingVertical: 6 },
  selection: {
    ...getTint('date'),
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  dots: { gap: 3, paddingTop: 2, paddingHorizontal: spacing.xs },
});
