import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import type { Band } from '@/lib/band';

import type { Db } from './database';
import { buildJsonArray, buildJsonObject, defineJsonSelection, readRecords } from './json-select';
import { bandMembers, bands, people } from './schema/people';
import { buildSearchText, omitSearchText } from './search-text';
import { upsertRows } from './upsert';

const memberJson = buildJsonObject({
  personId: people.id,
  personName: people.name,
  shareBasisPoints: bandMembers.shareBasisPoints,
});

const bandSelection = defineJsonSelection(
  buildJsonObject({
    ...omitSearchText(getTableColumns(bands)),
    members: buildJsonArray(
      memberJson,
      sql`from ${bandMembers} join ${people} on ${people.id} = ${bandMembers.personId} where ${bandMembers.bandId} = ${bands.id}`,
      bandMembers.sortIndex,
    ),
  }),
);

/** Returns the bands that match `condition`, sorted by name, with their members. */
export function selectBands(db: Db, condition?: SQL): Promise<Band[]> {
  return readRecords(db.select(bandSelection).from(bands).where(condition).orderBy(bands.searchText));
}

export async function selectBand(db: Db, id: string): Promise<Band | null> {
  const [band] = await selectBands(db, eq(bands.id, id));
  return band ?? null;
}

export async function upsertBand(db: Db, band: Band) {
  await upsertRows(db, bands, [{ ...band, searchText: buildSearchText(band.name) }]);
  await db.delete(bandMembers).where(eq(bandMembers.bandId, band.id));
  if (band.members.length === 0) return;
  await db
    .insert(bandMembers)
    .values(band.members.map((member, sortIndex) => ({ ...member, bandId: band.id, sortIndex })));
}

export async function deleteBandRow(db: Db, id: string) {
  await db.delete(bands).where(eq(bands.id, id));
}

export async function deleteMemberships(db: Db, personId: string) {
  await db.delete(bandMembers).where(eq(bandMembers.personId, personId));
}
