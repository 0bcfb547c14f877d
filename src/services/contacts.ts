import { deleteContactRow, selectContact, upsertContacts } from '@/db/contacts';
import { selectVenue } from '@/db/venues';
import type { ContactInput } from '@/lib/contact';
import { requireRecord } from '@/lib/errors';

import type { ServiceContext } from './context';

export function getContact({ database }: ServiceContext, id: string) {
  return database.runQuery((db) => selectContact(db, id));
}

/** Creates the contact when it has no `id`. */
export function saveContact(
  { database, ports }: ServiceContext,
  contact: ContactInput & { id?: string; venueId: string },
) {
  return database.runTransaction(async (db) => {
    requireRecord(await selectVenue(db, contact.venueId), 'venue');
    await upsertContacts(db, [{ ...contact, id: contact.id ?? ports.device.createId() }]);
  });
}

export function deleteContact({ database }: ServiceContext, id: string) {
  return database.runTransaction((db) => deleteContactRow(db, id));
}
