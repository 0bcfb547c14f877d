import { BOOKING_TYPE_LABELS, type BookingSummary, type BookingType } from '@/lib/booking';

import { Badge } from '../Badge';

export function getLineupLabel(booking: BookingSummary): string {
  return booking.bandName ?? BOOKING_TYPE_LABELS[booking.type];
}

interface LineupBadgeProps {
  type: BookingType;
  label?: string;
}

export function LineupBadge({ type, label = BOOKING_TYPE_LABELS[type] }: LineupBadgeProps) {
  return type === 'solo' ? (
    <Badge label={label} icon="user" color="textSecondary" />
  ) : (
    <Badge label={label} icon="users" color="person" />
  );
}
