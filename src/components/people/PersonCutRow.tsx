import { getBookingName, hasBookingStarted } from '@/lib/booking';
import { calculateCutBalanceCents, getEarnedCutCents } from '@/lib/booking-totals';
import { describeCutPayments } from '@/lib/books/payment-status';
import { formatShortDate } from '@/lib/date-format';
import { joinParts } from '@/lib/text';
import type { PersonCut } from '@/services/people';
import { openBooking } from '@/state/bookings';
import { useNowMs } from '@/state/clock';
import { useFormatter, useToday } from '@/state/settings';
import { useHasFeature } from '@/state/tier';

import { ListRow } from '../ListRow';

interface PersonCutRowProps {
  cut: PersonCut;
}

export function PersonCutRow({ cut }: PersonCutRowProps) {
  const { booking } = cut;
  const formatter = useFormatter();
  const isTracked = useHasFeature('cutPayments');
  const isOwed =
    hasBookingStarted(booking, useNowMs()) && isTracked && calculateCutBalanceCents(cut, booking.status) > 0;
  const paymentStatus = describeCutPayments(cut, booking.status, formatter) || (isOwed && 'not paid yet');
  return (
    <ListRow
      title={getBookingName(booking)}
      subtitle={joinParts([
        formatShortDate(booking.date, useToday()),
        booking.status === 'cancelled' && 'cancelled',
        paymentStatus,
      ])}
      subtitleColor={isOwed ? 'date' : undefined}
      value={formatter.formatAmount(getEarnedCutCents(cut, booking.status))}
      valueColor="person"
      onPress={() => openBooking(booking.id)}
    />
  );
}
