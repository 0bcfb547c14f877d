import { upsertContacts } from '@/db/contacts';
import { deleteCutRows, upsertCuts } from '@/db/cuts';
import type { Db } from '@/db/database';
import { upsertMoneyEntries } from '@/db/money-entries';
import {
  deleteBookingPaymentRow,
  deleteCutPaymentRows,
  upsertBookingPayments,
  upsertCutPayments,
} from '@/db/payments';
import { upsertPeople } from '@/db/people';
import { upsertSongs } from '@/db/songs';
import { upsertVenues } from '@/db/venues';
import { calculateInstants } from '@/lib/booking-times';
import { sumBy } from '@/lib/collections';
import { recalculateCuts } from '@/lib/cuts';
import {
  type BookingChildType,
  type Change,
  type ImportChanges,
  listExtraChildIds,
  type PlannedBooking,
} from '@/lib/import/plan/changes';
import { processInSlices, type ProgressListener } from '@/lib/import/slices';

import { markVenueBooked, refreshVenueStatus } from '../bookings/venue-status';
import { writeBookings } from '../bookings/write-bookings';

/** Stores each booking with exactly the payments and cuts of its `after`. */
export async function writeBookingChanges(db: Db, changes: Change<PlannedBooking>[]) {
  function listRemovedIds(type: BookingChildType): string[] {
    return changes.flatMap(({ before, after }) => (before ? listExtraChildIds(before, after, type) : []));
  }
  const bookings = changes.map(({ after }) => ({ ...after, ...calculateInstants(after) }));

  for (const id of listRemovedIds('payments')) await deleteBookingPaymentRow(db, id);
  await deleteCutPaymentRows(db, listRemovedIds('cutPayments'));
  await deleteCutRows(db, listRemovedIds('cuts'));
  await writeBookings(db, bookings);
  await upsertBookingPayments(
    db,
    bookings.flatMap((booking) => booking.payments),
  );
  await upsertCuts(
    db,
    bookings.flatMap((booking) => recalculateCuts(booking.cuts, booking)),
  );
  await upsertCutPayments(
    db,
    bookings.flatMap((booking) => booking.cutPayments),
  );

  for (const { before, after } of changes) {
    if (!before || before.status === after.status) continue;
    if (after.status === 'booked') await markVenueBooked(db, after.venueId);
    else await refreshVenueStatus(db, after.venueId, { wasCompleted: true });
  }
}

export async function writeChanges(db: Db, changes: ImportChanges, onProgress: ProgressListener) {
  const totalCount = sumBy<unknown[]>(Object.values(changes), (records) => records.length);
  let writtenCount = 0;

  function writeInSlices<Value>(records: Value[], writeRecords: (db: Db, records: Value[]) => Promise<void>) {
    return processInSlices(records, async (slice) => {
      await writeRecords(db, slice);
      writtenCount += slice.length;
      onProgress(writtenCount / totalCount);
    });
  }
  await writeInSlices(
    changes.venues.map((change) => change.after),
    upsertVenues,
  );
  await writeInSlices(changes.contacts, upsertContacts);
  await writeInSlices(changes.people, upsertPeople);
  await writeInSlices(changes.bookings, writeBookingChanges);
  await writeInSlices(changes.entries, upsertMoneyEntries);
  await writeInSlices(changes.songs, upsertSongs);
}
