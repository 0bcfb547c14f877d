import { type BookingCondition, matchAll, matchDatedBy, matchUpcoming } from '@/db/booking-conditions';
import { selectBookingDetails } from '@/db/booking-details';
import { hasBookings } from '@/db/bookings';
import type { Db } from '@/db/database';
import { matchOtherTimeZone, matchVenueWithoutTimeZone } from '@/db/venue-locations';
import { calculateInstants } from '@/lib/booking-times';
import { DAY_MS, shiftDate } from '@/lib/calendar-date';

import type { AppJob } from '../app-job';
import { getToday, type ServiceContext } from '../context';
import { createSyncJob } from '../sync-job';
import { writeBookings } from './write-bookings';

/** Moves the bookings that match `condition` to `timeZone`, keeping their wall-clock times. */
export async function applyTimeZone(db: Db, condition: BookingCondition, timeZone: string) {
  const bookings = await selectBookingDetails(db, matchAll(condition, matchOtherTimeZone(timeZone)));
  await writeBookings(
    db,
    bookings.map((booking) => ({ ...booking, timeZone, ...calculateInstants({ ...booking, timeZone }) })),
  );
}

/**
 * Moves the bookings up to tomorrow whose venue has no known time zone to the phone's. The phone is at the
 * venue by showtime, so the alerts of a gig that was booked from another zone then fire on time.
 */
export async function applyDeviceTimeZone(context: ServiceContext) {
  const { database } = context;
  const { device } = context.ports;
  const timeZone = device.getTimeZone();
  function matchOutdated(db: Db): BookingCondition {
    // A booking that has ended in its stored zone can still be upcoming in a zone further west.
    return matchAll(
      matchUpcoming(device.getNowMs() - DAY_MS),
      matchDatedBy(shiftDate(getToday(context), 1)),
      matchVenueWithoutTimeZone(db),
      matchOtherTimeZone(timeZone),
    );
  }
  if (await database.runQuery((db) => hasBookings(db, matchOutdated(db)))) {
    await database.runTransaction((db) => applyTimeZone(db, matchOutdated(db), timeZone));
  }
}

export function startTimeZoneJob(context: ServiceContext): AppJob {
  return createSyncJob(['foregrounded'], () => applyDeviceTimeZone(context));
}
