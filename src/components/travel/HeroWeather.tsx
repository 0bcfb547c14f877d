import type { BookingProps } from '../bookings/sheet/booking-props';

export function HeroWeather(props: BookingProps) {
  return null;
}
