import { matchAll, matchDatedBy, matchUpcoming } from '@/db/booking-conditions';
import { matchOutdoorOrDueBy, selectBookingsWithVenue } from '@/db/travel';
import { shiftDate } from '@/lib/calendar-date';
import { getArrival, isInLeaveAlertRange, LEAVE_ALERT_RANGE_MS } from '@/lib/travel/drive';
import { FORECAST_DAY_COUNT } from '@/lib/travel/forecast';

import type { AppJob } from '../app-job';
import { getToday, type ServiceContext } from '../context';
import { createSyncJob } from '../sync-job';
import { refreshDriveEstimate } from './drive-estimates';
import { refreshForecast } from './forecasts';
import { resetRefreshThrottle } from './refresh-throttle';

/** Bounds the requests of one run. A later booking is refreshed when its gig sheet opens. */
const MAX_BOOKING_COUNT = 12;

/** Estimates the drives that need a leave-now alert, and stores the coming forecasts for use offline. */
export async function refreshTravel(context: ServiceContext) {
  const nowMs = context.ports.device.getNowMs();
  // One more day covers a venue in a time zone that is ahead of the phone's.
  const latestDate = shiftDate(getToday(context), FORECAST_DAY_COUNT + 1);
  const condition = matchAll(
    matchUpcoming(nowMs),
    matchDatedBy(latestDate),
    matchOutdoorOrDueBy(nowMs + LEAVE_ALERT_RANGE_MS),
  );
  const bookings = await context.database.runQuery((db) =>
    selectBookingsWithVenue(db, condition, MAX_BOOKING_COUNT),
  );

  await Promise.all([
    ...bookings
      .filter(
        (booking) =>
          booking.reminderKinds.includes('leaveNow') && isInLeaveAlertRange(getArrival(booking), nowMs),
      )
      .map((booking) => refreshDriveEstimate(context, booking.venue)),
    ...bookings.map((booking) => refreshForecast(context, booking)),
  ]);
}

export function startTravelJob(context: ServiceContext): AppJob {
  return createSyncJob(['recordsCommitted', 'foregrounded'], (events) => {
    if (events.includes('foregrounded')) resetRefreshThrottle(context);
    return refreshTravel(context);
  });
}
