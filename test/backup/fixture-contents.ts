import { sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { selectRecordCounts } from '@/db/backup-records';
import type { Db } from '@/db/database';
import { bookings, cuts } from '@/db/schema/bookings';
import { bookingPayments, cutPayments, moneyEntries } from '@/db/schema/money';
import { songs } from '@/db/schema/setlists';
import { venues } from '@/db/schema/venues';
import type { ServiceContext } from '@/services/context';
import { readTaxId } from '@/services/tax-id-store';

/** Has one directory per released version. */
export const FIXTURE_DIRECTORY = 'test/fixtures/releases';

async function selectTotal(db: Db, column: SQLiteColumn) {
  const [row] = await db.select({ total: sql<number>`sum(${column})` }).from(column.table);
  return row?.total;
}

async function selectSortedValues(db: Db, column: SQLiteColumn) {
  return (await db.select({ value: column }).from(column.table).orderBy(column)).map((row) => row.value);
}

/** Facts that no migration may change, read through the current schema. */
export async function readFixtureContents(context: ServiceContext) {
  return {
    settings: context.settingsStore.getState(),
    taxId: await readTaxId(context, 'person-0'),
    records: await context.database.runQuery(async (db) => ({
      counts: await selectRecordCounts(db),
      payCents: await selectTotal(db, bookings.payCents),
      cutCents: await selectTotal(db, cuts.amountCents),
      bookingPaymentCents: await selectTotal(db, bookingPayments.amountCents),
      cutPaymentCents: await selectTotal(db, cutPayments.amountCents),
      entryCents: await selectTotal(db, moneyEntries.amountCents),
      venueNames: await selectSortedValues(db, venues.name),
      songTitles: await selectSortedValues(db, songs.title),
      bookingDates: await selectSortedValues(db, bookings.date),
    })),
  };
}
