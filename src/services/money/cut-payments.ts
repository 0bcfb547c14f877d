import { selectBookingDetails } from '@/db/booking-details';
import { matchCutIds } from '@/db/cuts';
import type { Db } from '@/db/database';
import { deleteCutPaymentRows, upsertCutPayments } from '@/db/payments';
import { sumAmountCents } from '@/lib/collections';
import { requireRecord, UserError } from '@/lib/errors';
import type { CutPayment } from '@/lib/payment';

import { assertFeature } from '../access';
import type { ServiceContext } from '../context';
import type { PersonCut } from '../people';

/** Returns the cuts `cutIds` that still exist, each with its booking. */
export async function loadCuts(db: Db, cutIds: string[]): Promise<PersonCut[]> {
  const idSet = new Set(cutIds);
  const bookings = await selectBookingDetails(db, matchCutIds(db, cutIds));
  return bookings.flatMap((booking) =>
    booking.cuts.filter((cut) => idSet.has(cut.id)).map((cut) => ({ ...cut, booking })),
  );
}

async function loadCutPayments(db: Db, cutId: string): Promise<CutPayment[]> {
  const [cut] = await loadCuts(db, [cutId]);
  return requireRecord(cut, 'cut').payments;
}

function assertNoExcessRefund(payments: CutPayment[]) {
  if (sumAmountCents(payments) < 0)
    throw new UserError('That would refund more than you’ve paid them for this gig.');
}

/** Adding a payment needs Premium. A stored one stays editable on any tier. */
export function saveCutPayment(context: ServiceContext, payment: CutPayment) {
  return context.database.runTransaction(async (db) => {
    const payments = await loadCutPayments(db, payment.cutId);
    if (!payments.some((other) => other.id === payment.id)) assertFeature(context, 'cutPayments');
    assertNoExcessRefund([...payments.filter((other) => other.id !== payment.id), payment]);
    await upsertCutPayments(db, [payment]);
  });
}

export function deleteCutPayment({ database }: ServiceContext, payment: CutPayment) {
  return database.runTransaction(async (db) => {
    assertNoExcessRefund(
      (await loadCutPayments(db, payment.cutId)).filter((other) => other.id !== payment.id),
    );
    await deleteCutPaymentRows(db, [payment.id]);
  });
}

/** Undoes a deletion, on any tier. */
export function restoreCutPayment({ database }: ServiceContext, payment: CutPayment) {
  return database.runTransaction((db) => upsertCutPayments(db, [payment]));
}
