import { router } from 'expo-router';

import type { Venue, VenueFilter } from '@/lib/venue';
import { listRecentVenues } from '@/services/bookings/booking-draft';
import { getVenue, getVenueCounts, getVenueDetail, listVenues } from '@/services/venues';

import { usePagedQuery, useServiceQuery } from './queries';
import { createResultChannel } from './route-results';

export const venueResults = createResultChannel<Venue>();

export function openVenuePicker(onPicked: (venue: Venue) => void) {
  router.push({ pathname: '/venues/picker', params: { resultKey: venueResults.registerReceiver(onPicked) } });
}

export function openVenue(id: string) {
  router.push({ pathname: '/venues/[id]', params: { id } });
}

export function useVenues(filter: VenueFilter) {
  return usePagedQuery(['venues', filter], (context, page) => listVenues(context, filter, page));
}

export function useVenueCounts(isArchived: boolean) {
  return useServiceQuery(['venueCounts', isArchived], (context) => getVenueCounts(context, isArchived), {
    keepsPreviousData: true,
  });
}

export function useVenue(id: string) {
  return useServiceQuery(['venue', id], (context) => getVenue(context, id));
}

export function useVenueDetail(id: string) {
  return useServiceQuery(['venueDetail', id], (context) => getVenueDetail(context, id));
}

export function useRecentVenues() {
  return useServiceQuery(['recentVenues'], listRecentVenues);
}
