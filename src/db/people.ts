import { and, eq, getTableColumns } from 'drizzle-orm';

import type { Page } from '@/lib/page';
import type { Person } from '@/lib/person';

import type { Db } from './database';
import { people } from './schema/people';
import { buildSearchText, matchSearchText, omitSearchText } from './search-text';
import { upsertRows } from './upsert';

export const personColumns = omitSearchText(getTableColumns(people));

export interface PersonFilter {
  searchText: string;
  includesArchived: boolean;
}

export async function selectPerson(db: Db, id: string): Promise<Person | null> {
  return (await db.select(personColumns).from(people).where(eq(people.id, id)).get()) ?? null;
}

/** Sorted by name, archived people last. */
export function selectPeople(db: Db, filter: PersonFilter, page: Page): Promise<Person[]> {
  return db
    .select(personColumns)
    .from(people)
    .where(
      and(
        filter.includesArchived ? undefined : eq(people.isArchived, false),
        matchSearchText(people.searchText, filter.searchText),
      ),
    )
    .orderBy(people.isArchived, people.searchText)
    .limit(page.limit)
    .offset(page.offset);
}

export async function upsertPeople(db: Db, records: Person[]) {
  const rows = records.map((person) => ({
    ...person,
    searchText: buildSearchText(person.name, person.phone, person.email),
  }));
  await upsertRows(db, people, rows);
}

export async function deletePersonRow(db: Db, id: string) {
  await db.delete(people).where(eq(people.id, id));
}
