import { and, desc, eq } from 'drizzle-orm';

import type { PersonAmount } from '@/lib/books/open-cuts';
import type { DateRange } from '@/lib/calendar-date';
import type { BookingPayment, CutPayment, PaymentMethod } from '@/lib/payment';

import type { Db } from './database';
import { matchIds } from './match-ids';
import { matchPeriod } from './match-period';
import { bookings, cuts } from './schema/bookings';
import { bookingPayments, cutPayments } from './schema/money';
import { people } from './schema/people';
import { upsertRows } from './upsert';

/** How the venue paid last time, else cash. */
export async function selectLastVenuePaymentMethod(db: Db, venueId: string): Promise<PaymentMethod> {
  const [payment] = await db
    .select({ method: bookingPayments.method })
    .from(bookings)
    .innerJoin(bookingPayments, eq(bookingPayments.bookingId, bookings.id))
    .where(eq(bookings.venueId, venueId))
    .orderBy(desc(bookingPayments.date))
    .limit(1);
  return payment?.method ?? 'cash';
}

/** Returns the payments to bandmates that were made within `range`, to `personId`, or both. */
export function selectPersonPayments(
  db: Db,
  { range, personId }: { range?: DateRange; personId?: string },
): Promise<PersonAmount[]> {
  return db
    .select({
      personId: people.id,
      personName: people.name,
      date: cutPayments.date,
      amountCents: cutPayments.amountCents,
    })
    .from(cutPayments)
    .innerJoin(cuts, eq(cuts.id, cutPayments.cutId))
    .innerJoin(people, eq(people.id, cuts.personId))
    .where(and(range && matchPeriod(cutPayments, range), personId ? eq(cuts.personId, personId) : undefined));
}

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
  await db.delete(cutPayments).where(matchIds(cutPayments.id, ids));
}
