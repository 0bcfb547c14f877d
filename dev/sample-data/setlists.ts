import type { SampleBooking } from './bookings';
import type { Generation } from './generation';

export async function generateSetlists(generation: Generation, bookings: SampleBooking[]) {}
