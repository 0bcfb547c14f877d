import { eq, inArray } from 'drizzle-orm';

import type { Cut } from '@/lib/cuts';

import type { BookingCondition } from './booking-conditions';
import type { Db } from './database';
import { matchIds } from './match-ids';
import { bookings, cuts } from './schema/bookings';
import { upsertRows } from './upsert';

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
