import { eq } from 'drizzle-orm';

import type { Db } from './database';
import { buildJsonObject, defineJsonSelection, readRecords } from './json-select';
import { matchIds } from './match-ids';
import { linkedEntryColumns } from './money-entries';
import { bookings } from './schema/bookings';
import { moneyEntries } from './schema/money';
import { people } from './schema/people';
import { contacts, venues } from './schema/venues';
import { venueColumns } from './venues';

const venueSelection = defineJsonSelection(buildJsonObject(venueColumns));

const contactSelection = defineJsonSelection(
  buildJsonObject({
    id: contacts.id,
    name: contacts.name,
    role: contacts.role,
    phone: contacts.phone,
    email: contacts.email,
    venueId: venues.id,
    venueName: venues.name,
  }),
);

const entrySelection = defineJsonSelection(buildJsonObject(linkedEntryColumns));

export function selectVenuesByIds(db: Db, ids: string[]) {
  return readRecords(db.select(venueSelection).from(venues).where(matchIds(venues.id, ids)));
}

export function selectContactsByIds(db: Db, ids: string[]) {
  return readRecords(
    db
      .select(contactSelection)
      .from(contacts)
      .innerJoin(venues, eq(venues.id, contacts.venueId))
      .where(matchIds(contacts.id, ids)),
  );
}

export function selectPeopleByIds(db: Db, ids: string[]) {
  return db.select().from(people).where(matchIds(people.id, ids));
}

export function selectEntriesByIds(db: Db, ids: string[]) {
  return readRecords(
    db
      .select(entrySelection)
      .from(moneyEntries)
      .leftJoin(bookings, eq(bookings.id, moneyEntries.bookingId))
      .leftJoin(venues, eq(venues.id, bookings.venueId))
      .where(matchIds(moneyEntries.id, ids)),
  );
}
