import type { Db } from '@/db/database';
import type { BookingDetail, BookingStatus, SeriesScope } from '@/lib/booking';

import type { ServiceContext } from '../context';
import { loadBookingsInScope } from './series';
import { isBookingUpcoming, markVenueBooked, refreshVenueStatus } from './venue-status';
import { writeBookings } from './write-bookings';

/** Changes the status inside the caller's transaction. A reopened booking follows the default rate again. */
export async function applyBookingStatus(
  context: ServiceContext,
  db: Db,
  existing: BookingDetail,
  status: BookingStatus,
) {
  const booking = { ...existing, status };
  if (status === 'booked' && !booking.hasCommissionOverride) {
    booking.commissionBasisPoints = context.settingsStore.getState().defaultCommissionBasisPoints;
  }
  await writeBookings(db, [booking]);

  if (isBookingUpcoming(booking, context.ports.device.getNowMs())) await markVenueBooked(db, booking.venueId);
  else await refreshVenueStatus(db, booking.venueId, { wasCompleted: status === 'completed' });
}

export function setBookingStatus(
  context: ServiceContext,
  id: string,
  status: BookingStatus,
  scope: SeriesScope = 'single',
) {
  return context.database.runTransaction(async (db) => {
    for (const booking of await loadBookingsInScope(db, id, scope)) {
      await applyBookingStatus(context, db, booking, status);
    }
  });
}
