import { matchAll, matchDatedBy, matchUpcoming } from '@/db/booking-conditions';
import { matchOutdoor, selectBookingsWithVenue } from '@/db/travel';
import { shiftDate } from '@/lib/calendar-date';
import { getArrival, isInLeaveAlertRange } from '@/lib/travel/drive';
import { FORECAST_DAY_COUNT } from '@/lib/travel/forecast';

import type { AppJob } from '../app-job';
import { getToday, type ServiceContext } from '../context';
import { createSyncJob } from '../sync-job';
import { refreshDriveEstimate } from './drive-estimates';
import { refreshForecast } from './forecasts';
import { resetRefreshThrottle } from './refresh-throttle';

/** Bounds the requests of one run. A later booking is refreshed when its gig sheet opens. */
const MAX_BOOKING_COUNT = 10;

/** Estimates the drives that need a leave-now alert, and stores the coming forecasts for use offline. */
export async function refreshTravel(context: ServiceContext) {
  const nowMs = context.ports.device.getNowMs();
  const today = getToday(context);
  function matchWithinDays(dayCount: number) {
    // One more day covers a venue in a time zone that is ahead of the phone's.
    return matchAll(matchUpcoming(nowMs), matchDatedBy(shiftDate(today, dayCount + 1)));
  }
  const { nextBookings, outdoorBookings } = await context.database.runQuery(async (db) => ({
    nextBookings: await selectBookingsWithVenue(db, matchWithinDays(1), MAX_BOOKING_COUNT),
    outdoorBookings: await selectBookingsWithVenue(
      db,
      matchAll(matchWithinDays(FORECAST_DAY_COUNT), matchOutdoor()),
      MAX_BOOKING_COUNT,
    ),
  }));

  await Promise.all([
    ...nextBookings
      .filter(
        (booking) =>
          booking.reminderKinds.includes('leaveNow') && isInLeaveAlertRange(getArrival(booking), nowMs),
      )
      .map((booking) => refreshDriveEstimate(context, booking.venue)),
    ...outdoorBookings.map((booking) => refreshForecast(context, booking)),
  ]);
}

export function startTravelJob(context: ServiceContext): AppJob {
  return createSyncJob(['recordsCommitted', 'foregrounded'], (events) => {
    if (events.includes('foregrounded')) resetRefreshThrottle(context);
    return refreshTravel(context);
  });
}
