import type { BookingProps } from '../bookings/sheet/booking-props';

export function HeroLeaveBy(props: BookingProps) {
  return null;
}
