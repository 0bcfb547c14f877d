import type { BookingProps } from '../bookings/sheet/booking-props';

export function InvoiceTile(props: BookingProps) {
  return null;
}
