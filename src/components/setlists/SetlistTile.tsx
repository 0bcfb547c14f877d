import type { BookingProps } from '../bookings/sheet/booking-props';

export function SetlistTile(props: BookingProps) {
  return null;
}
