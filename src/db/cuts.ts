import { eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';

import { groupBy } from '@/lib/collections';
import type { Cut, CutDetail } from '@/lib/cuts';

import type { BookingCondition } from './booking-conditions';
import type { Db } from './database';
import { matchIds } from './match-ids';
import { bookings, cuts } from './schema/bookings';
import { cutPayments } from './schema/money';
import { people } from './schema/people';
import { upsertRows } from './upsert';

/** Returns the cuts that match `condition`, a condition on the `cuts` table, in lineup order. */
export async function selectCutDetails(db: Db, condition: SQL | undefined): Promise<CutDetail[]> {
  const cutRows = await db
    .select({ ...getTableColumns(cuts), personName: people.name })
    .from(cuts)
    .innerJoin(people, eq(people.id, cuts.personId))
    .where(condition)
    .orderBy(cuts.sortIndex);
  const payments = await db
    .select(getTableColumns(cutPayments))
    .from(cutPayments)
    .innerJoin(cuts, eq(cuts.id, cutPayments.cutId))
    .where(condition)
    .orderBy(cutPayments.date);
  const paymentsByCutId = groupBy(payments, (payment) => payment.cutId);
  return cutRows.map((cut) => ({ ...cut, payments: paymentsByCutId.get(cut.id) ?? [] }));
}

export function matchPersonInLineup(db: Db, personId: string): BookingCondition {
  return inArray(
    bookings.id,
    db.select({ id: cuts.bookingId }).from(cuts).where(eq(cuts.personId, personId)),
  );
}

export function matchCutIds(db: Db, cutIds: string[]): BookingCondition {
  return inArray(bookings.id, db.select({ id: cuts.bookingId }).from(cuts).where(matchIds(cuts.id, cutIds)));
}

export async function countPersonCuts(db: Db, personId: string): Promise<number> {
  return db.$count(cuts, eq(cuts.personId, personId));
}

export async function upsertCuts(db: Db, records: Cut[]) {
  await upsertRows(db, cuts, records);
}

export async function deleteCutRows(db: Db, ids: string[]) {
  if (ids.length > 0) await db.delete(cuts).where(inArray(cuts.id, ids));
}
