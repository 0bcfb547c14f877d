import { eq, getTableColumns } from 'drizzle-orm';

import type { Contact } from '@/lib/contact';

import type { Db } from './database';
import { contacts } from './schema/venues';
import { buildSearchText, omitSearchText } from './search-text';
import { upsertRows } from './upsert';

const contactColumns = omitSearchText(getTableColumns(contacts));

export async function selectContact(db: Db, id: string): Promise<Contact | null> {
  return (await db.select(contactColumns).from(contacts).where(eq(contacts.id, id)).get()) ?? null;
}

export function selectVenueContacts(db: Db, venueId: string): Promise<Contact[]> {
  return db
    .select(contactColumns)
    .from(contacts)
    .where(eq(contacts.venueId, venueId))
    .orderBy(contacts.searchText);
}

export async function upsertContacts(db: Db, records: Contact[]) {
  const rows = records.map((contact) => ({
    ...contact,
    searchText: buildSearchText(contact.name, contact.role, contact.phone, contact.email),
  }));
  await upsertRows(db, contacts, rows);
}

export async function deleteContactRow(db: Db, id: string) {
  await db.delete(contacts).where(eq(contacts.id, id));
}
