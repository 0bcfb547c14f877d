import { matchVenue } from '@/db/booking-conditions';
import { countBookingsByStatus, deleteBookingRows } from '@/db/bookings';
import { selectVenueContacts } from '@/db/contacts';
import { selectOutreachLogs } from '@/db/outreach-logs';
import {
  countVenues,
  countVenuesByStatus,
  deleteVenueRow,
  selectVenue,
  selectVenueSummaries,
  updateVenue,
  upsertVenues,
} from '@/db/venues';
import { requireRecord } from '@/lib/errors';
import type { Page } from '@/lib/page';
import {
  applyVenueInput,
  buildVenue,
  type Venue,
  type VenueFilter,
  type VenueInput,
  type VenueStatus,
} from '@/lib/venue';

import { assertCapacity } from './access';
import { loadDeletionImpact } from './bookings/delete-booking';
import type { ServiceContext } from './context';

export function listVenues({ database, ports }: ServiceContext, filter: VenueFilter, page: Page) {
  return database.runQuery((db) => selectVenueSummaries(db, filter, ports.device.getNowMs(), page));
}

export function getVenueCounts({ database }: ServiceContext, isArchived: boolean) {
  return database.runQuery(async (db) => ({
    byStatus: await countVenuesByStatus(db, isArchived),
    totalWithArchived: await countVenues(db),
  }));
}

export function getVenue({ database }: ServiceContext, id: string) {
  return database.runQuery((db) => selectVenue(db, id));
}

export type VenueDetail = NonNullable<Awaited<ReturnType<typeof getVenueDetail>>>;

export function getVenueDetail({ database }: ServiceContext, id: string) {
  return database.runQuery(async (db) => {
    const venue = await selectVenue(db, id);
    if (!venue) return null;
    return {
      ...venue,
      contacts: await selectVenueContacts(db, id),
      outreachLogs: await selectOutreachLogs(db, id),
      bookingCounts: await countBookingsByStatus(db, matchVenue(id)),
    };
  });
}

export function createVenue(context: ServiceContext, input: VenueInput): Promise<Venue> {
  const { device } = context.ports;
  return context.database.runTransaction(async (db) => {
    await assertCapacity(context, db, 'venues');
    const venue = buildVenue(device.createId(), input, device.getNowMs());
    await upsertVenues(db, [venue]);
    return venue;
  });
}

export function editVenue({ database }: ServiceContext, id: string, input: VenueInput): Promise<Venue> {
  return database.runTransaction(async (db) => {
    const venue = applyVenueInput(requireRecord(await selectVenue(db, id), 'venue'), input);
    await upsertVenues(db, [venue]);
    return venue;
  });
}

export function setVenueStatus({ database }: ServiceContext, id: string, status: VenueStatus) {
  return database.runTransaction((db) => updateVenue(db, id, { status }));
}

export function setVenueArchived({ database }: ServiceContext, id: string, isArchived: boolean) {
  return database.runTransaction((db) => updateVenue(db, id, { isArchived }));
}

export function getVenueDeletionImpact({ database }: ServiceContext, id: string) {
  return database.runQuery((db) => loadDeletionImpact(db, matchVenue(id)));
}

export function deleteVenue({ database }: ServiceContext, id: string) {
  return database.runTransaction(async (db) => {
    await deleteBookingRows(db, matchVenue(id));
    await deleteVenueRow(db, id);
  });
}
