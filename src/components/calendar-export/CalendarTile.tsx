import type { BookingProps } from '../bookings/sheet/booking-props';

export function CalendarTile(props: BookingProps) {
  return null;
}
