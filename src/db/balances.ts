import { and, eq, gt, lte, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { OpenCut } from '@/lib/books/open-cuts';

import { type BookingCondition, matchBookingIds, matchNotCancelled } from './booking-conditions';
import type { Db } from './database';
import { bookings, cuts } from './schema/bookings';
import { bookingPayments, cutPayments } from './schema/money';
import { people } from './schema/people';

/** Sums `amountCents` over the payments of the query's row of `bookings`. */
export function sumPayments(amountCents: SQLWrapper) {
  return sql<number>`(select coalesce(sum(${amountCents}), 0) from ${bookingPayments}
    where ${bookingPayments.bookingId} = ${bookings.id})`;
}

const receivedCents = sumPayments(bookingPayments.amountCents);
const cutBalanceCents = sql<number>`${cuts.amountCents} - (select coalesce(sum(${cutPayments.amountCents}), 0) from ${cutPayments} where ${cutPayments.cutId} = ${cuts.id})`;

/** The SQL form of `hasBookingStarted`. */
export function matchStarted(nowMs: number): BookingCondition {
  return and(matchNotCancelled(), or(eq(bookings.status, 'completed'), lte(bookings.startsAtMs, nowMs)));
}

/** Bookings that have started and have an open balance, and the bookings `invoicedIds`. */
export function matchReceivable(nowMs: number, invoicedIds: string[]): BookingCondition {
  return or(and(matchStarted(nowMs), gt(bookings.payCents, receivedCents)), matchBookingIds(invoicedIds));
}

/** Bookings that have started and have an unpaid cut. */
export function matchOwedToBand(nowMs: number): BookingCondition {
  return and(
    matchStarted(nowMs),
    sql`exists (select 1 from ${cuts} where ${cuts.bookingId} = ${bookings.id} and ${cutBalanceCents} > 0)`,
  );
}

/** Returns the unpaid cuts of bookings that have started, of everyone or of `personId`. */
export function selectOpenCuts(db: Db, nowMs: number, personId?: string): Promise<OpenCut[]> {
  const isOfPerson: SQL | undefined = personId === undefined ? undefined : eq(cuts.personId, personId);
  return db
    .select({
      id: cuts.id,
      personId: cuts.personId,
      personName: people.name,
      date: bookings.date,
      amountCents: cutBalanceCents,
    })
    .from(cuts)
    .innerJoin(bookings, eq(bookings.id, cuts.bookingId))
    .innerJoin(people, eq(people.id, cuts.personId))
    .where(and(isOfPerson, gt(cutBalanceCents, 0), matchStarted(nowMs)));
}
