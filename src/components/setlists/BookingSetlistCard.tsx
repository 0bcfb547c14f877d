import type { BookingProps } from '../bookings/sheet/booking-props';

export function BookingSetlistCard(props: BookingProps) {
  return null;
}
