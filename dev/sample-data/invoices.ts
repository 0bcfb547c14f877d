import type { SampleBooking } from './bookings';
import type { Generation } from './generation';

export async function generateInvoices(generation: Generation, bookings: SampleBooking[]) {}
