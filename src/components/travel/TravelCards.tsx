import { isBookingOutdoor } from '@/lib/booking';
import { hasShowStarted } from '@/lib/travel/drive';
import { isBookingUpcoming } from '@/services/bookings/venue-status';
import { useNowMs } from '@/state/clock';

import type { BookingProps } from '../bookings/sheet/booking-props';
import { Row } from '../Flex';
import { LeaveByCard } from './LeaveByCard';
import { WeatherCard } from './WeatherCard';

/** The leave-by time until showtime, and an outdoor gig's weather until it ends. */
export function TravelCards({ booking }: BookingProps) {
  const nowMs = useNowMs();
  const hasDrive = !hasShowStarted(booking, nowMs);
  const hasWeather = isBookingOutdoor(booking, booking.venue);
  if (!isBookingUpcoming(booking, nowMs) || !(hasDrive || hasWeather)) return null;
  return (
    <Row gap="sm" align="stretch">
      {hasDrive && <LeaveByCard booking={booking} />}
      {hasWeather && <WeatherCard booking={booking} />}
    </Row>
  );
}
