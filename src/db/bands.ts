import { eq, getTableColumns, type SQL } from 'drizzle-orm';

import type { Band } from '@/lib/band';
import { groupBy } from '@/lib/collections';

import type { Db } from './database';
import { bandMembers, bands, people } from './schema/people';
import { buildSearchText, omitSearchText } from './search-text';
import { upsertRows } from './upsert';

const bandColumns = omitSearchText(getTableColumns(bands));

/** Returns the bands that match `condition`, sorted by name, with their members. */
export async function selectBands(db: Db, condition?: SQL): Promise<Band[]> {
  const bandRows = await db.select(bandColumns).from(bands).where(condition).orderBy(bands.searchText);
  const memberRows = await db
    .select({
      bandId: bandMembers.bandId,
      member: {
        personId: people.id,
        personName: people.name,
        shareBasisPoints: bandMembers.shareBasisPoints,
      },
    })
    .from(bandMembers)
    .innerJoin(bands, eq(bands.id, bandMembers.bandId))
    .innerJoin(people, eq(people.id, bandMembers.personId))
    .where(condition)
    .orderBy(bandMembers.sortIndex);
  const memberRowsByBandId = groupBy(memberRows, (row) => row.bandId);
  return bandRows.map((band) => ({
    ...band,
    members: (memberRowsByBandId.get(band.id) ?? []).map((row) => row.member),
  }));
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
