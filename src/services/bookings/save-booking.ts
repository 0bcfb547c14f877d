import { deleteCutRows, upsertCuts } from '@/db/cuts';
import type { Db } from '@/db/database';
import { selectVenue } from '@/db/venues';
import type { Booking, BookingDetail, SeriesScope } from '@/lib/booking';
import { buildCuts } from '@/lib/booking-cuts';
import {
  applySeriesEdit,
  type BookingInput,
  buildBooking,
  getBookingInput,
  getFallbackCommissionBasisPoints,
  omitSurvivingCuts,
} from '@/lib/booking-input';
import { requireRecord } from '@/lib/errors';
import { listRepeatDates, NO_REPEAT } from '@/lib/repeat';

import type { ServiceContext } from '../context';
import { loadBookingsInScope } from './series';
import {
  clearAnsweredFollowUp,
  isBookingUpcoming,
  markVenueBooked,
  refreshVenueStatus,
} from './venue-status';
import { writeBookings } from './write-bookings';

/** The venue's zone, else the phone's. */
async function loadTimeZone({ ports }: ServiceContext, db: Db, venueId: string): Promise<string> {
  return requireRecord(await selectVenue(db, venueId), 'venue').timeZone ?? ports.device.getTimeZone();
}

/** Creates one booking per date of `repeat`, and returns the id of the first. */
export function createBooking(
  context: ServiceContext,
  input: BookingInput,
  repeat = NO_REPEAT,
): Promise<string> {
  const { createId, getNowMs } = context.ports.device;
  return context.database.runTransaction(async (db) => {
    const firstId = createId();
    const dates = listRepeatDates(input.date, repeat);
    const attributes = {
      status: 'booked' as const,
      seriesId: dates.length > 1 ? createId() : null,
      timeZone: await loadTimeZone(context, db, input.venueId),
      fallbackCommissionBasisPoints: context.settingsStore.getState().defaultCommissionBasisPoints,
    };
    const bookings = dates.map((date, index) => ({
      ...buildBooking({ ...input, date }, { ...attributes, id: index === 0 ? firstId : createId() }),
      payments: [],
    }));
    const cuts = bookings.flatMap((booking) => buildCuts(booking, input.lineup, [], createId));

    await writeBookings(db, bookings);
    await upsertCuts(db, cuts);
    if (bookings.some((booking) => isBookingUpcoming(booking, getNowMs()))) {
      await markVenueBooked(db, input.venueId);
      await clearAnsweredFollowUp(db, input.venueId, input.date);
    }
    return firstId;
  });
}

async function updateVenueStatuses(db: Db, before: Booking, after: Booking, nowMs: number) {
  const hasMoved = before.venueId !== after.venueId;
  const isNewlyUpcoming = isBookingUpcoming(after, nowMs) && (hasMoved || !isBookingUpcoming(before, nowMs));
  if (hasMoved) await refreshVenueStatus(db, before.venueId);
  if (isNewlyUpcoming) await markVenueBooked(db, after.venueId);
}

/** Rewrites `existing`, its cuts and its commission from `input`, inside the caller's transaction. */
export async function applyBookingInput(
  context: ServiceContext,
  db: Db,
  existing: BookingDetail,
  input: BookingInput,
) {
  const { createId, getNowMs } = context.ports.device;
  const { defaultCommissionBasisPoints } = context.settingsStore.getState();
  const booking = buildBooking(input, {
    id: existing.id,
    status: existing.status,
    seriesId: existing.seriesId,
    timeZone:
      input.venueId === existing.venueId ? existing.timeZone : await loadTimeZone(context, db, input.venueId),
    fallbackCommissionBasisPoints: getFallbackCommissionBasisPoints(existing, defaultCommissionBasisPoints),
  });
  const cuts = buildCuts(booking, input.lineup, existing.cuts, createId);
  const removedCutIds = existing.cuts.map((cut) => cut.id).filter((id) => !cuts.some((cut) => cut.id === id));

  await writeBookings(db, [{ ...booking, payments: existing.payments }]);
  await deleteCutRows(db, removedCutIds);
  await upsertCuts(db, cuts);
  await updateVenueStatuses(db, existing, booking, getNowMs());
}

export function editBooking(
  context: ServiceContext,
  id: string,
  input: BookingInput,
  scope: SeriesScope = 'single',
) {
  return context.database.runTransaction(async (db) => {
    const [booking, ...laterBookings] = await loadBookingsInScope(db, id, scope);
    await applyBookingInput(context, db, booking, input);
    for (const later of laterBookings) {
      await applyBookingInput(
        context,
        db,
        later,
        applySeriesEdit(getBookingInput(later), getBookingInput(booking), omitSurvivingCuts(input, booking)),
      );
    }
  });
}
