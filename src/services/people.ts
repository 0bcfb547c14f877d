import { deleteMemberships, selectBands } from '@/db/bands';
import { selectBookingDetails } from '@/db/booking-details';
import { countPersonCuts, matchPersonInLineup } from '@/db/cuts';
import { deletePersonRow, type PersonFilter, selectPeople, selectPerson, upsertPeople } from '@/db/people';
import type { BookingDetail } from '@/lib/booking';
import type { CutDetail } from '@/lib/cuts';
import { requireRecord } from '@/lib/errors';
import type { Page } from '@/lib/page';
import type { Person, PersonInput } from '@/lib/person';

import type { ServiceContext } from './context';
import { writeTaxId } from './tax-id-store';

export function listPeople({ database }: ServiceContext, filter: PersonFilter, page: Page) {
  return database.runQuery((db) => selectPeople(db, filter, page));
}

export interface PersonDetail extends Person {
  cutCount: number;
  bandNames: string[];
}

export function getPersonDetail({ database }: ServiceContext, id: string): Promise<PersonDetail | null> {
  return database.runQuery(async (db) => {
    const person = await selectPerson(db, id);
    if (!person) return null;
    const bands = (await selectBands(db)).filter((band) =>
      band.members.some((member) => member.personId === id),
    );
    return { ...person, cutCount: await countPersonCuts(db, id), bandNames: bands.map((band) => band.name) };
  });
}

export interface PersonCut extends CutDetail {
  booking: BookingDetail;
}

/** Newest booking first. */
export function listPersonCuts(
  { database }: ServiceContext,
  personId: string,
  page: Page,
): Promise<PersonCut[]> {
  return database.runQuery(async (db) => {
    const bookings = await selectBookingDetails(db, matchPersonInLineup(db, personId), {
      isNewestFirst: true,
      page,
    });
    return bookings.flatMap((booking) =>
      booking.cuts.filter((cut) => cut.personId === personId).map((cut) => ({ ...cut, booking })),
    );
  });
}

export function createPerson({ database, ports }: ServiceContext, input: PersonInput): Promise<Person> {
  return database.runTransaction(async (db) => {
    const person = { ...input, id: ports.device.createId(), isArchived: false };
    await upsertPeople(db, [person]);
    return person;
  });
}

export function editPerson(
  { database }: ServiceContext,
  id: string,
  changes: Partial<Omit<Person, 'id'>>,
): Promise<Person> {
  return database.runTransaction(async (db) => {
    const person = { ...requireRecord(await selectPerson(db, id), 'person'), ...changes };
    await upsertPeople(db, [person]);
    return person;
  });
}

/** Takes the person out of every band, then archives them if they have cuts and deletes them otherwise. */
export async function removePerson(context: ServiceContext, id: string): Promise<'archived' | 'deleted'> {
  const outcome = await context.database.runTransaction(async (db) => {
    const person = requireRecord(await selectPerson(db, id), 'person');
    await deleteMemberships(db, id);
    if ((await countPersonCuts(db, id)) > 0) {
      await upsertPeople(db, [{ ...person, isArchived: true }]);
      return 'archived';
    }
    await deletePersonRow(db, id);
    return 'deleted';
  });
  if (outcome === 'deleted') await writeTaxId(context, id, null);
  return outcome;
}
