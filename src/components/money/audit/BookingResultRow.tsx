import { getBookingName } from '@/lib/booking';
import type { BookingResult } from '@/lib/books/audit';
import { formatDate } from '@/lib/date-format';
import { joinParts } from '@/lib/text';
import { openBooking } from '@/state/bookings';
import { useFormatter } from '@/state/settings';
import { getAmountColor } from '@/theme';

import { ListRow } from '../../ListRow';

interface BookingResultRowProps {
  booking: BookingResult;
}

export function BookingResultRow({ booking }: BookingResultRowProps) {
  const { formatAmount, formatSignedAmount } = useFormatter();
  const { payCents, profitCents } = booking.totals;
  return (
    <ListRow
      icon={profitCents < 0 ? 'trending-down' : 'trending-up'}
      iconColor={getAmountColor(profitCents)}
      title={getBookingName(booking)}
      subtitle={joinParts([
        formatDate(booking.date, 'monthDay'),
        booking.status === 'cancelled' ? 'cancelled' : `${formatAmount(payCents)} pay`,
      ])}
      value={formatSignedAmount(profitCents)}
      valueColor={getAmountColor(profitCents)}
      hasChevron
      onPress={() => openBooking(booking.id)}
    />
  );
}
