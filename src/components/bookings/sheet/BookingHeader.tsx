import { StyleSheet } from 'react-native';

import { getBookingName } from '@/lib/booking';
import { formatWeekdayDate } from '@/lib/date-format';
import { joinParts } from '@/lib/text';
import { useFormatter, useToday } from '@/state/settings';
import { spacing } from '@/theme';

import type { BookingProps } from './booking-props';
import { BookingMenuButton } from './BookingMenuButton';
import { Column, Row } from '../../Flex';
import { IconButton } from '../../IconButton';
import { QuickActionsButton } from '../../quick-actions/QuickActionsButton';
import { goBack } from '../../screen/navigation';
import { Text } from '../../Text';

export function BookingHeader({ booking }: BookingProps) {
  const { formatBookingTimes } = useFormatter();
  return (
    <Column gap="xs" style={styles.header}>
      <Row gap="sm">
        <IconButton icon="chevron-down" label="Close" onPress={goBack} />
        <Text variant="label" color="date" style={styles.date}>
          {joinParts([formatWeekdayDate(booking.date, useToday()), formatBookingTimes(booking)], '\n')}
        </Text>
        <QuickActionsButton target={{ bookingId: booking.id, venueId: booking.venueId }} />
        <BookingMenuButton booking={booking} />
      </Row>
      <Text variant="subtitle" role="heading" numberOfLines={2}>
        {getBookingName(booking)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  date: { flex: 1, paddingLeft: spacing.xs },
});
