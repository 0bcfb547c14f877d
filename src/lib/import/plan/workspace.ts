import { ChangeLog, type ImportChanges, type PlannedBooking, toPlannedBooking } from './changes';
import type { BookingDetail } from '../../booking';
import type { CalendarDate } from '../../calendar-date';
import { groupBy } from '../../collections';
import type { Contact } from '../../contact';
import type { DistanceUnit } from '../../locale';
import { buildMoneyEntry, getCountedCents, type MoneyEntry } from '../../money-entry';
import type { Person } from '../../person';
import type { Song } from '../../songs/song';
import { normalizeText } from '../../text';
import type { Venue } from '../../venue';
import type { EntryFields } from '../rows/money-row';

/** The stored records that a file's rows are compared with. */
export interface ExistingRecords {
  venues: Venue[];
  contacts: Contact[];
  bookings: BookingDetail[];
  entries: MoneyEntry[];
  people: Pick<Person, 'id' | 'name'>[];
  bands: { id: string; name: string }[];
  /** As `getSongMatchKey` returns them. */
  songKeys: string[];
}

export const NO_RECORDS: ExistingRecords = {
  venues: [],
  contacts: [],
  bookings: [],
  entries: [],
  people: [],
  bands: [],
  songKeys: [],
};

export interface ImportEnvironment {
  createId: () => string;
  nowMs: number;
  today: CalendarDate;
  timeZone: string;
  distanceUnit: DistanceUnit;
}

/** Equal for "The Lantern Room" and "lantern room". */
export function getVenueKey(venueName: string): string {
  return normalizeText(venueName).replace(/^the /, '').replace(/ & /g, ' and ');
}

export function getBookingKey({ date, venueName }: { date: CalendarDate; venueName: string }): string {
  return `${date} ${getVenueKey(venueName)}`;
}

function getEntryKey(entry: MoneyEntry): string {
  const name = entry.vendor || entry.destination || entry.note || (entry.category ?? '');
  return [
    entry.date,
    entry.kind,
    getCountedCents(entry),
    Math.round(entry.distanceMiles * 100),
    normalizeText(name),
  ].join(' ');
}

/**
 * Returns a function that tells whether a row with `key` is a duplicate. Each stored record is the
 * duplicate of one row only, so two identical rows are both added once, and neither a second time.
 */
export function createDuplicateClaimer(storedKeys: string[]): (key: string) => boolean {
  const unclaimedKeys = groupBy(storedKeys, (key) => key);
  return (key) => unclaimedKeys.get(key)?.pop() !== undefined;
}

/** The state that the rows of one import share while they are planned. */
export function createWorkspace(environment: ImportEnvironment, existing: ExistingRecords) {
  const bookingGroups = [...groupBy(existing.bookings, getBookingKey)];
  return {
    ...environment,
    existing,
    venuesByKey: groupBy(existing.venues, (venue) => getVenueKey(venue.name)),
    bookingsByKey: new Map(bookingGroups.map(([key, bookings]) => [key, bookings.map(toPlannedBooking)])),
    claimDuplicateEntry: createDuplicateClaimer(existing.entries.map(getEntryKey)),
    venueLog: new ChangeLog<Venue>(),
    bookingLog: new ChangeLog<PlannedBooking>(),
    contacts: [] as Contact[],
    people: [] as Person[],
    entries: [] as MoneyEntry[],
    songs: [] as Song[],
  };
}

export type Workspace = ReturnType<typeof createWorkspace>;

/** Adds the entries that are no duplicates, and returns how many those are. */
export function addEntries(workspace: Workspace, entries: EntryFields[], bookingId: string | null): number {
  const newEntries = entries
    .map((fields) => buildMoneyEntry({ ...fields, id: workspace.createId(), bookingId }))
    .filter((entry) => !workspace.claimDuplicateEntry(getEntryKey(entry)));
  workspace.entries.push(...newEntries);
  return newEntries.length;
}

export function getChanges({
  venueLog,
  bookingLog,
  contacts,
  people,
  entries,
  songs,
}: Workspace): ImportChanges {
  return {
    venues: venueLog.listChanges(),
    bookings: bookingLog.listChanges(),
    contacts,
    people,
    entries,
    songs,
  };
}
