import { matchAll, matchDatedBy, matchDateRange, matchUpcoming, matchVenue } from '@/db/booking-conditions';
import { matchBookingText, selectBookingSummaries, sumBookingPay } from '@/db/bookings';
import { countVenues } from '@/db/venues';
import { type CalendarMonth, getMonthRange, shiftDate } from '@/lib/calendar-date';
import type { Page } from '@/lib/page';

import { getToday, type ServiceContext } from '../context';
import { loadBookingView } from './booking-view';

/** The number of days after today, or null for everything booked. */
export type UpcomingDayCount = 15 | 30 | null;

function matchUpcomingWithin(context: ServiceContext, dayCount: UpcomingDayCount) {
  const isUpcoming = matchUpcoming(context.ports.device.getNowMs());
  return dayCount === null
    ? isUpcoming
    : matchAll(isUpcoming, matchDatedBy(shiftDate(getToday(context), dayCount)));
}

export function listUpcomingBookings(context: ServiceContext, dayCount: UpcomingDayCount, page: Page) {
  return context.database.runQuery((db) =>
    selectBookingSummaries(db, matchUpcomingWithin(context, dayCount), { page }),
  );
}

export function getUpcomingTotals(context: ServiceContext, dayCount: UpcomingDayCount) {
  return context.database.runQuery((db) => sumBookingPay(db, matchUpcomingWithin(context, dayCount)));
}

export function getScheduleOverview(context: ServiceContext) {
  return context.database.runQuery(async (db) => {
    const [next] = await selectBookingSummaries(db, matchUpcomingWithin(context, null), {
      page: { offset: 0, limit: 1 },
    });
    return {
      hasVenues: (await countVenues(db)) > 0,
      nextBooking: next ? await loadBookingView(context, db, next.id) : null,
    };
  });
}

export function listMonthBookings({ database }: ServiceContext, month: CalendarMonth) {
  return database.runQuery((db) => selectBookingSummaries(db, matchDateRange(getMonthRange(month))));
}

export function listVenueBookings({ database }: ServiceContext, venueId: string, page: Page) {
  return database.runQuery((db) =>
    selectBookingSummaries(db, matchVenue(venueId), { isNewestFirst: true, page }),
  );
}

/** The bookings closest to now, past or future, come first. */
export function listBookingChoices(context: ServiceContext, searchText: string, page: Page) {
  return context.database.runQuery((db) => {
    const condition = searchText.trim() === '' ? undefined : matchBookingText(db, searchText);
    return selectBookingSummaries(db, condition, { nearestToMs: context.ports.device.getNowMs(), page });
  });
}
