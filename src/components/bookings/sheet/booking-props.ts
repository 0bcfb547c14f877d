import type { BookingView } from '@/services/bookings/booking-view';

/** The props of each part of the gig sheet. */
export interface BookingProps {
  booking: BookingView;
}
