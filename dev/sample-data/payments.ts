import { upsertBookingPayments, upsertCutPayments } from '@/db/payments';
import { shiftDate } from '@/lib/calendar-date';
import { calculateShareCents } from '@/lib/money';
import { PAYMENT_METHODS } from '@/lib/payment';

import type { SampleBooking } from './bookings';
import type { Generation } from './generation';

/** These have a deposit, an open balance and unpaid cuts. Every other completed booking is settled. */
const DEPOSIT_BOOKING_IDS = ['booking-tonight', 'booking-wedding', 'booking-overdue'];
const DEPOSIT_BASIS_POINTS = 2_500;

export async function generatePayments({ db, random }: Generation, bookings: SampleBooking[]) {
  const settledBookings = bookings.filter(
    (booking) => booking.status === 'completed' && !DEPOSIT_BOOKING_IDS.includes(booking.id),
  );
  const deposits = bookings
    .filter((booking) => DEPOSIT_BOOKING_IDS.includes(booking.id))
    .map(({ id, date, payCents }) => ({
      id: `deposit-${id}`,
      bookingId: id,
      date: shiftDate(date, -30),
      amountCents: calculateShareCents(payCents, DEPOSIT_BASIS_POINTS),
      method: 'transfer' as const,
    }));
  const fullPayments = settledBookings.map(({ id, date, payCents }) => ({
    id: `payment-${id}`,
    bookingId: id,
    date,
    amountCents: payCents,
    method: random.pickItem(PAYMENT_METHODS),
  }));
  const cutPayments = settledBookings.flatMap(({ cuts, date }) =>
    cuts.map(({ id, amountCents }) => ({
      id: `payment-${id}`,
      cutId: id,
      date,
      amountCents,
      method: random.pickItem(['cash', 'check', 'app'] as const),
    })),
  );

  await upsertBookingPayments(db, [...deposits, ...fullPayments]);
  await upsertCutPayments(db, cutPayments);
}
