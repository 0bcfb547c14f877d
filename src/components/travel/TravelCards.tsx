import type { BookingProps } from '../bookings/sheet/booking-props';

export function TravelCards(props: BookingProps) {
  return null;
}
