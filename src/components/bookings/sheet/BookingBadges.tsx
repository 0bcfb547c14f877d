import { BOOKING_STATUS_LABELS } from '@/lib/booking';

import { PaymentBadge } from './PaymentBadge';
import { Badge } from '../../Badge';
import { Row } from '../../Flex';
import { getLineupLabel, LineupBadge } from '../LineupBadge';
import type { BookingProps } from './booking-props';

export function BookingBadges({ booking }: BookingProps) {
  return (
    <Row isWrapping gap="sm">
      <Badge label={BOOKING_STATUS_LABELS[booking.status]} color={booking.status} />
      <LineupBadge type={booking.type} label={getLineupLabel(booking)} />
      <PaymentBadge booking={booking} />
      {booking.seriesId !== null && <Badge label="Repeats" icon="repeat" color="date" />}
    </Row>
  );
}
