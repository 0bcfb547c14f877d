import type { RecordCounts } from '@/lib/backup/snapshot';

import type { Db } from './database';
import { bookings } from './schema/bookings';
import { invoices } from './schema/invoices';
import { moneyEntries } from './schema/money';
import { people } from './schema/people';
import { setlists, songs } from './schema/setlists';
import { venues } from './schema/venues';

export async function selectRecordCounts(db: Db): Promise<RecordCounts> {
  return {
    bookings: await db.$count(bookings),
    venues: await db.$count(venues),
    people: await db.$count(people),
    moneyEntries: await db.$count(moneyEntries),
    invoices: await db.$count(invoices),
    setlists: await db.$count(setlists),
    songs: await db.$count(songs),
  };
}

/** Includes archived people. */
export async function selectPersonIds(db: Db): Promise<string[]> {
  return (await db.select({ id: people.id }).from(people)).map((person) => person.id);
}
