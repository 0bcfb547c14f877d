import { matchAll, matchBookingIds, matchUpcoming, matchVenue } from '@/db/booking-conditions';
import { selectBookingDetails } from '@/db/booking-details';
import { hasBookings } from '@/db/bookings';
import type { Db } from '@/db/database';
import {
  countImportedRows,
  deleteImportedRows,
  deleteLastImport,
  selectImportSummary,
  selectPersonNames,
  selectUndoLog,
} from '@/db/import';
import { selectVenuesByIds } from '@/db/search-records';
import { upsertVenues } from '@/db/venues';
import { requireRecord } from '@/lib/errors';
import { type PlannedBooking, toPlannedBooking } from '@/lib/import/plan/changes';
import { processInSlices } from '@/lib/import/slices';
import { type Edit, revertBooking, revertFields } from '@/lib/import/undo-log';
import { applyVenueInput, type Venue } from '@/lib/venue';

import { markVenueBooked } from '../bookings/venue-status';
import type { ServiceContext } from '../context';
import { writeBookingChanges } from './write-changes';
import { writeTaxId } from '../tax-id-store';

export function getLastImport({ database }: ServiceContext) {
  return database.runQuery(selectImportSummary);
}

async function revertBookingEdits(db: Db, edits: Edit<PlannedBooking>[]) {
  const editsById = new Map(edits.map((edit) => [edit.after.id, edit]));
  const bookings = await selectBookingDetails(db, matchBookingIds([...editsById.keys()]));
  const changes = bookings.map(toPlannedBooking).flatMap((booking) => {
    const edit = editsById.get(booking.id);
    return edit ? { before: booking, after: revertBooking(booking, edit) } : [];
  });
  await writeBookingChanges(db, changes);
}

/** A venue that has been booked again since the import stays booked. */
async function revertVenueEdits(db: Db, edits: Edit<Venue>[], nowMs: number) {
  const editsById = new Map(edits.map((edit) => [edit.after.id, edit]));
  const venues = await selectVenuesByIds(db, [...editsById.keys()]);
  const revertedVenues = venues.flatMap((venue) => {
    const edit = editsById.get(venue.id);
    return edit ? applyVenueInput(venue, revertFields(venue, edit)) : [];
  });
  await upsertVenues(db, revertedVenues);
  for (const { id } of venues.filter((venue) => venue.status === 'booked')) {
    if (await hasBookings(db, matchAll(matchVenue(id), matchUpcoming(nowMs)))) await markVenueBooked(db, id);
  }
}

/** Undoes the latest import. `keptCount` counts its records that stay because the user has built on them. */
export async function undoLastImport(context: ServiceContext): Promise<{ keptCount: number }> {
  const { database, ports } = context;
  const { keptCount, deletedPersonIds } = await database.runTransaction(async (db) => {
    const { addedIds, bookingEdits, venueEdits } = requireRecord(await selectUndoLog(db), 'import');
    await processInSlices(bookingEdits, (edits) => revertBookingEdits(db, edits));
    await deleteImportedRows(db, addedIds);
    await processInSlices(venueEdits, (edits) => revertVenueEdits(db, edits, ports.device.getNowMs()));
    await deleteLastImport(db);
    const remainingPersonIds = new Set((await selectPersonNames(db)).map((person) => person.id));
    return {
      keptCount: await countImportedRows(db, addedIds),
      deletedPersonIds: addedIds.people.filter((id) => !remainingPersonIds.has(id)),
    };
  });
  for (const personId of deletedPersonIds) await writeTaxId(context, personId, null);
  return { keptCount };
}
