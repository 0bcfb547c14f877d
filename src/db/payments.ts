import { eq, inArray } from 'drizzle-orm';

import type { BookingPayment, CutPayment } from '@/lib/payment';

import type { Db } from './database';
import { bookingPayments, cutPayments } from './schema/money';
import { upsertRows } from './upsert';

export async function upsertBookingPayments(db: Db, records: BookingPayment[]) {
  await upsertRows(db, bookingPayments, records);
}

export async function deleteBookingPaymentRow(db: Db, id: string) {
  await db.delete(bookingPayments).where(eq(bookingPayments.id, id));
}

export async function upsertCutPayments(db: Db, records: CutPayment[]) {
  await upsertRows(db, cutPayments, records);
}

export async function deleteCutPaymentRows(db: Db, ids: string[]) {
  await db.delete(cutPayments).where(inArray(cutPayments.id, ids));
}
