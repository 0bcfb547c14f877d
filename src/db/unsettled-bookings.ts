import { desc, or } from 'drizzle-orm';

import type { CalendarDate } from '@/lib/calendar-date';

import { matchOwedToBand, matchReceivable, matchStarted } from './balances';
import { matchAll, matchDatedBy } from './booking-conditions';
import { buildBookingIdQuery } from './bookings';
import type { Db } from './database';
import { bookings } from './schema/bookings';

/**
 * The past bookings up to `latestDate` that have an open balance or unpaid cuts, newest first. There
 * is no earliest date, because an old booking's money may have been paid in any later year.
 * `invoicedIds` are the bookings whose invoice awaits payment.
 */
export async function selectUnsettledBookingIds(
  db: Db,
  nowMs: number,
  latestDate: CalendarDate,
  invoicedIds: string[],
): Promise<string[]> {
  const condition = matchAll(
    matchDatedBy(latestDate),
    matchStarted(nowMs),
    or(matchReceivable(nowMs, invoicedIds), matchOwedToBand(nowMs)),
  );
  const rows = await buildBookingIdQuery(db, condition).orderBy(
    desc(bookings.date),
    desc(bookings.startsAtMs),
  );
  return rows.map((row) => row.id);
}
