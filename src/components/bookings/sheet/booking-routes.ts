import { router } from 'expo-router';

export function openBookingEditor(id: string) {
  router.push({ pathname: '/bookings/edit', params: { id } });
}

export function openRebookingForm(sourceBookingId: string) {
  router.push({ pathname: '/bookings/new', params: { sourceBookingId } });
}
