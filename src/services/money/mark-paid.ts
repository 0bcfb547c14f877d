import { selectBookingDetail } from '@/db/booking-details';
import type { Db } from '@/db/database';
import { deleteCutPaymentRows, upsertCutPayments } from '@/db/payments';
import { calculateBalanceCents, calculateCutBalanceCents } from '@/lib/booking-totals';
import { requireRecord, UserError } from '@/lib/errors';
import type { BookingPayment, CutPayment, PaymentDetails } from '@/lib/payment';

import { assertFeature } from '../access';
import type { ServiceContext } from '../context';
import { writeBookingPayment } from './booking-payments';
import { loadCuts } from './cut-payments';

/** Records a payment of the booking's open balance, and returns it. */
export function markBookingPaid(
  context: ServiceContext,
  bookingId: string,
  details: PaymentDetails,
): Promise<BookingPayment> {
  return context.database.runTransaction(async (db) => {
    const amountCents = calculateBalanceCents(requireRecord(await selectBookingDetail(db, bookingId), 'gig'));
    if (amountCents <= 0) throw new UserError('This gig is already paid.');
    const payment = { ...details, id: context.ports.device.createId(), bookingId, amountCents };
    await writeBookingPayment(db, payment);
    return payment;
  });
}

/** Pays what is still open of each cut, inside the caller's transaction. */
export async function writeCutSettlements(
  context: ServiceContext,
  db: Db,
  cutIds: string[],
  details: PaymentDetails,
): Promise<CutPayment[]> {
  assertFeature(context, 'cutPayments');
  const payments = (await loadCuts(db, cutIds))
    .map((cut) => ({
      ...details,
      id: context.ports.device.createId(),
      cutId: cut.id,
      amountCents: calculateCutBalanceCents(cut, cut.booking.status),
    }))
    .filter((payment) => payment.amountCents > 0);
  await upsertCutPayments(db, payments);
  return payments;
}

export function markCutsPaid(
  context: ServiceContext,
  cutIds: string[],
  details: PaymentDetails,
): Promise<CutPayment[]> {
  return context.database.runTransaction((db) => writeCutSettlements(context, db, cutIds, details));
}

/** `payments` is the result of `markCutsPaid`. */
export function undoCutsPaid({ database }: ServiceContext, payments: CutPayment[]) {
  return database.runTransaction((db) =>
    deleteCutPaymentRows(
      db,
      payments.map((payment) => payment.id),
    ),
  );
}
