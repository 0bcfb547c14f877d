import { getBookingName } from '@/lib/booking';
import { getEarnedCutCents } from '@/lib/booking-totals';
import { formatShortDate } from '@/lib/date-format';
import type { PersonCut } from '@/services/people';
import { openBooking } from '@/state/bookings';
import { useFormatter, useToday } from '@/state/settings';

import { ListRow } from '../ListRow';

interface PersonCutRowProps {
  cut: PersonCut;
}

export function PersonCutRow({ cut }: PersonCutRowProps) {
  const { booking } = cut;
  const { formatAmount } = useFormatter();
  return (
    <ListRow
      title={getBookingName(booking)}
      subtitle={formatShortDate(booking.date, useToday())}
      value={formatAmount(getEarnedCutCents(cut, booking.status))}
      valueColor="person"
      onPress={() => openBooking(booking.id)}
    />
  );
}
