import { selectBookingDetail } from '@/db/booking-details';
import type { Db } from '@/db/database';
import { deleteBookingPaymentRow, upsertBookingPayments } from '@/db/payments';
import type { BookingDetail } from '@/lib/booking';
import { getBookingInput } from '@/lib/booking-input';
import { sumAmountCents } from '@/lib/collections';
import { requireRecord, UserError } from '@/lib/errors';
import type { BookingPayment } from '@/lib/payment';

import { applyBookingInput } from '../bookings/save-booking';
import { writeBookings } from '../bookings/write-bookings';
import type { ServiceContext } from '../context';

/** A cancelled booking's commission follows what was received, so a change of payments rewrites it. */
async function applyPayments(db: Db, booking: BookingDetail, payments: BookingPayment[]) {
  if (sumAmountCents(payments) < 0)
    throw new UserError('That would refund more than you’ve received for this gig.');
  await writeBookings(db, [{ ...booking, payments }]);
}

/** Adds or replaces `payment` inside the caller's transaction. */
export async function writeBookingPayment(db: Db, payment: BookingPayment) {
  const booking = requireRecord(await selectBookingDetail(db, payment.bookingId), 'gig');
  await applyPayments(db, booking, [...booking.payments.filter((other) => other.id !== payment.id), payment]);
  await upsertBookingPayments(db, [payment]);
}

/** Removes `payment` inside the caller's transaction. */
export async function removeBookingPayment(db: Db, payment: Pick<BookingPayment, 'id' | 'bookingId'>) {
  const booking = requireRecord(await selectBookingDetail(db, payment.bookingId), 'gig');
  await applyPayments(
    db,
    booking,
    booking.payments.filter((other) => other.id !== payment.id),
  );
  await deleteBookingPaymentRow(db, payment.id);
}

export function saveBookingPayment({ database }: ServiceContext, payment: BookingPayment) {
  return database.runTransaction((db) => writeBookingPayment(db, payment));
}

export function deleteBookingPayment({ database }: ServiceContext, payment: BookingPayment) {
  return database.runTransaction((db) => removeBookingPayment(db, payment));
}

/** Lowers the pay to what was received. The cuts become manual, so the bandmates are owed the same. */
export function writeOffBalance(context: ServiceContext, bookingId: string) {
  return context.database.runTransaction(async (db) => {
    const booking = requireRecord(await selectBookingDetail(db, bookingId), 'gig');
    await applyBookingInput(context, db, booking, {
      ...getBookingInput(booking),
      payCents: Math.min(booking.payCents, sumAmountCents(booking.payments)),
      lineup: booking.cuts.map((cut) => ({ ...cut, isManual: true })),
    });
  });
}
