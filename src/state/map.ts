import { router } from 'expo-router';

import { listMapVenues } from '@/services/map/venue-locations';

import { useServiceQuery } from './queries';

export function openPinPicker(venueId: string) {
  router.push({ pathname: '/map/pin-picker', params: { venueId } });
}

export function openPinReview() {
  router.push('/map/review');
}

export function useMapVenues() {
  return useServiceQuery(['mapVenues'], listMapVenues);
}
