import { or } from 'drizzle-orm';

import { matchOwedToBand, matchOwedToUser } from '@/db/balances';
import { type BookingCondition, matchAll, matchBookingIds, matchDatedBy } from '@/db/booking-conditions';
import { selectBookingDetails } from '@/db/booking-details';
import { selectBookingSummaries, sumBookingPay } from '@/db/bookings';
import type { Db } from '@/db/database';
import type { BookingDetail } from '@/lib/booking';
import { type CalendarDate, getYearRange } from '@/lib/calendar-date';
import type { Page } from '@/lib/page';

import { assertFeature } from '../access';
import type { ServiceContext } from '../context';

/** Includes earlier years, because their money may have been paid in this one. */
function matchUnsettled(context: ServiceContext, latestDate: CalendarDate): BookingCondition {
  const nowMs = context.ports.device.getNowMs();
  return matchAll(matchDatedBy(latestDate), or(matchOwedToUser(nowMs), matchOwedToBand(nowMs)));
}

/** Counts the past bookings up to `latestDate` that have an open balance or unpaid cuts. */
export async function loadUnsettledCount(
  context: ServiceContext,
  db: Db,
  latestDate: CalendarDate,
): Promise<number> {
  return (await sumBookingPay(db, matchUnsettled(context, latestDate))).bookingCount;
}

/** Newest first. */
export async function listUnsettledBookings(
  context: ServiceContext,
  year: number,
  page: Page,
): Promise<BookingDetail[]> {
  assertFeature(context, 'taxYear');
  const condition = matchUnsettled(context, getYearRange(year).endDate);
  return context.database.runQuery(async (db) => {
    const summaries = await selectBookingSummaries(db, condition, { isNewestFirst: true, page });
    return (
      await selectBookingDetails(db, matchBookingIds(summaries.map((booking) => booking.id)))
    ).reverse();
  });
}
