import { router } from 'expo-router';

export function openBookingEditor(id: string) {
  router.push({ pathname: '/bookings/edit', params: { id } });
}

export function openRebookingForm(sourceBookingId: string) {
  router.push({ pathname: '/bookings/new', params: { sourceBookingId } });
}

export function openWrapUp(id: string) {
  router.push({ pathname: '/bookings/wrap-up', params: { id } });
}

/** Opens the stored payment `id`, or a new one. */
export function openPaymentForm(bookingId: string, id?: string) {
  router.push({ pathname: '/money/payment-form', params: { bookingId, id } });
}
