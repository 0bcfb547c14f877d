import { StyleSheet } from 'react-native';

import { BOOKING_STATUS_LABELS, type BookingSummary, getBookingName } from '@/lib/booking';
import { formatShortDate } from '@/lib/date-format';
import { joinParts } from '@/lib/text';
import { openBooking } from '@/state/bookings';
import { useFormatter, useToday } from '@/state/settings';
import { spacing } from '@/theme';

import { Badge } from '../Badge';
import { Card } from '../Card';
import { Column } from '../Flex';
import { SplitRow } from '../SplitRow';
import { Text } from '../Text';
import { DateTile } from './DateTile';
import { LineupBadge } from './LineupBadge';

interface BookingCardProps {
  booking: BookingSummary;
}

export function BookingCard({ booking }: BookingCardProps) {
  const { formatAmount, formatBookingTimes } = useFormatter();
  const { status, payCents } = booking;
  const when = joinParts([formatShortDate(booking.date, useToday()), formatBookingTimes(booking)]);
  const pay = payCents > 0 && (
    <Text
      variant="cardTitle"
      color={status === 'cancelled' ? 'textSecondary' : 'income'}
      style={status === 'cancelled' && styles.struckOut}
    >
      {formatAmount(payCents)}
    </Text>
  );
  const badge =
    status === 'booked' ? (
      <LineupBadge type={booking.type} />
    ) : (
      <Badge label={BOOKING_STATUS_LABELS[status]} color={status} />
    );

  return (
    <Card onPress={() => openBooking(booking.id)} style={styles.card}>
      <DateTile date={booking.date} />
      <Column isFlexible gap="xs">
        <SplitRow end={pay}>
          <Text variant="cardTitle" numberOfLines={2}>
            {getBookingName(booking)}
          </Text>
        </SplitRow>
        <SplitRow end={badge}>
          <Text variant="caption">{when}</Text>
        </SplitRow>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  struckOut: { textDecorationLine: 'line-through' },
});
