import { router } from 'expo-router';

import type { BookingSummary } from '@/lib/booking';
import { type CalendarMonth, MINUTE_MS } from '@/lib/calendar-date';
import { type BookingSlot, listOverlappingBookings } from '@/services/bookings/booking-draft';
import {
  getScheduleOverview,
  getUpcomingTotals,
  listBookingChoices,
  listMonthBookings,
  listUpcomingBookings,
  listVenueBookings,
  type UpcomingDayCount,
} from '@/services/bookings/booking-lists';
import { getBookingView } from '@/services/bookings/booking-view';

import { usePagedQuery, useServiceQuery } from './queries';
import { createResultChannel } from './route-results';

/** A booking stops being upcoming when it ends, which no commit announces. */
const UPCOMING_OPTIONS = { refetchIntervalMs: MINUTE_MS, keepsPreviousData: true };

export const bookingResults = createResultChannel<BookingSummary>();

export function openBookingPicker(onPicked: (booking: BookingSummary) => void) {
  router.push({
    pathname: '/bookings/picker',
    params: { resultKey: bookingResults.registerReceiver(onPicked) },
  });
}

export function openBooking(id: string) {
  router.push({ pathname: '/bookings/[id]', params: { id } });
}

export function useBookingView(id: string) {
  return useServiceQuery(['booking', id], (context) => getBookingView(context, id));
}

export function useScheduleOverview() {
  return useServiceQuery(['scheduleOverview'], getScheduleOverview, UPCOMING_OPTIONS);
}

export function useUpcomingBookings(dayCount: UpcomingDayCount) {
  return usePagedQuery(
    ['upcomingBookings', dayCount],
    (context, page) => listUpcomingBookings(context, dayCount, page),
    UPCOMING_OPTIONS,
  );
}

export function useUpcomingTotals(dayCount: UpcomingDayCount) {
  return useServiceQuery(
    ['upcomingTotals', dayCount],
    (context) => getUpcomingTotals(context, dayCount),
    UPCOMING_OPTIONS,
  );
}

export function useMonthBookings(month: CalendarMonth) {
  return useServiceQuery(['monthBookings', month], (context) => listMonthBookings(context, month));
}

export function useVenueBookings(venueId: string) {
  return usePagedQuery(['venueBookings', venueId], (context, page) =>
    listVenueBookings(context, venueId, page),
  );
}

export function useBookingChoices(searchText: string) {
  return usePagedQuery(['bookingChoices', searchText], (context, page) =>
    listBookingChoices(context, searchText, page),
  );
}

export function useOverlappingBookings(slot: BookingSlot) {
  return useServiceQuery(['overlappingBookings', slot], (context) => listOverlappingBookings(context, slot));
}
