import { selectBands } from '@/db/bands';
import { matchBookingIds } from '@/db/booking-conditions';
import { selectBookingSummaries } from '@/db/bookings';
import type { Db } from '@/db/database';
import { matchIds } from '@/db/match-ids';
import { invoices } from '@/db/schema/invoices';
import { bands } from '@/db/schema/people';
import { setlists } from '@/db/schema/setlists';
import {
  selectContactsByIds,
  selectEntriesByIds,
  selectPeopleByIds,
  selectVenuesByIds,
} from '@/db/search-records';
import { selectSetlistSummaries } from '@/db/setlists';
import { selectSongsByIds } from '@/db/songs';
import { BOOKING_STATUS_LABELS, getBookingName } from '@/lib/booking';
import { groupBy } from '@/lib/collections';
import { INVOICE_STATE_LABELS } from '@/lib/invoices/invoice-state';
import {
  EXPENSE_CATEGORY_LABELS,
  getCountedCents,
  getMoneyEntryName,
  type MoneyEntry,
} from '@/lib/money-entry';
import type { Candidate } from '@/lib/search/ranking';
import type { SearchResult, SearchSource } from '@/lib/search/results';
import { formatTotals } from '@/lib/setlists/setlist';
import { formatDuration } from '@/lib/songs/duration';
import { formatList, joinParts } from '@/lib/text';
import { getTown, VENUE_STATUS_LABELS } from '@/lib/venue';

import type { ServiceContext } from '../context';
import { loadInvoiceViews } from '../invoices/invoice-views';

type ResultLoader = (db: Db, ids: string[], context: ServiceContext) => Promise<SearchResult[]>;

function buildEntryResult(entry: MoneyEntry & { bookingName: string | null }): SearchResult {
  const result: SearchResult = {
    id: entry.id,
    type: entry.kind,
    title: getMoneyEntryName(entry),
    date: entry.date,
    detail: joinParts([
      entry.vendor && entry.category && EXPENSE_CATEGORY_LABELS[entry.category],
      entry.destination || entry.bookingName,
    ]),
    hiddenTexts: [entry.note],
  };
  if (entry.kind === 'mileage') return { ...result, distanceMiles: entry.distanceMiles };

  const amountCents = entry.kind === 'expense' ? -entry.amountCents : getCountedCents(entry);
  return entry.isAutomatic && entry.bookingId
    ? { ...result, amountCents, type: 'commission', parentId: entry.bookingId }
    : { ...result, amountCents };
}

const RESULT_LOADERS: Record<SearchSource, ResultLoader> = {
  venues: async (db, ids) =>
    (await selectVenuesByIds(db, ids)).map((venue) => ({
      id: venue.id,
      type: 'venue',
      title: venue.name,
      detail: joinParts([
        getTown(venue.address),
        venue.isArchived ? 'Archived' : VENUE_STATUS_LABELS[venue.status],
      ]),
      hiddenTexts: [venue.address, venue.notes],
    })),
  contacts: async (db, ids) =>
    (await selectContactsByIds(db, ids)).map((contact) => ({
      id: contact.id,
      type: 'contact',
      parentId: contact.venueId,
      title: contact.name,
      detail: joinParts([contact.role, contact.venueName]),
      hiddenTexts: [contact.phone, contact.email],
    })),
  people: async (db, ids) =>
    (await selectPeopleByIds(db, ids)).map((person) => ({
      id: person.id,
      type: 'person',
      title: person.name,
      detail: joinParts([person.phone || person.email, person.isArchived && 'Archived']),
      hiddenTexts: [person.email],
    })),
  bands: async (db, ids) =>
    (await selectBands(db, matchIds(bands.id, ids))).map((band) => ({
      id: band.id,
      type: 'band',
      title: band.name,
      detail: formatList(['You', ...band.members.map((member) => member.personName)]),
    })),
  bookings: async (db, ids) =>
    (await selectBookingSummaries(db, matchBookingIds(ids))).map((booking) => ({
      id: booking.id,
      type: 'booking',
      title: getBookingName(booking),
      date: booking.date,
      detail: joinParts([booking.title && booking.venueName, BOOKING_STATUS_LABELS[booking.status]]),
      hiddenTexts: [booking.clientName, booking.notes],
      amountCents: booking.payCents || undefined,
    })),
  songs: async (db, ids) =>
    (await selectSongsByIds(db, ids)).map((song) => ({
      id: song.id,
      type: 'song',
      title: song.title,
      detail: joinParts([
        song.artist,
        song.key,
        song.durationSeconds !== null && formatDuration(song.durationSeconds),
      ]),
      hiddenTexts: [song.genre],
    })),
  setlists: async (db, ids) =>
    (await selectSetlistSummaries(db, matchIds(setlists.id, ids), { offset: 0, limit: ids.length })).map(
      (setlist) => ({ id: setlist.id, type: 'setlist', title: setlist.name, detail: formatTotals(setlist) }),
    ),
  invoices: async (db, ids, context) =>
    (await loadInvoiceViews(context, db, matchIds(invoices.id, ids))).map((invoice) => ({
      id: invoice.id,
      type: 'invoice',
      title: `Invoice ${invoice.number}`,
      date: invoice.issueDate,
      detail: joinParts([invoice.billToName, INVOICE_STATE_LABELS[invoice.state]]),
      amountCents: invoice.totalCents,
    })),
  entries: async (db, ids) => (await selectEntriesByIds(db, ids)).map(buildEntryResult),
};

/** Loads what the rows of `candidates` display, in the same order. */
export async function loadResults(
  context: ServiceContext,
  db: Db,
  candidates: Candidate[],
): Promise<SearchResult[]> {
  const resultsById = new Map<string, SearchResult>();
  for (const [source, sourceCandidates] of groupBy(candidates, (candidate) => candidate.source)) {
    const ids = sourceCandidates.map((candidate) => candidate.id);
    for (const result of await RESULT_LOADERS[source](db, ids, context)) resultsById.set(result.id, result);
  }
  return candidates.flatMap(({ id, songTitle }) => {
    const result = resultsById.get(id);
    if (!result) return [];
    return songTitle ? { ...result, detail: `Has “${songTitle}”` } : result;
  });
}
