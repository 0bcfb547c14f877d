import { and, count, desc, eq, getTableColumns, gt, inArray, lte, or, sql } from 'drizzle-orm';

import { type CalendarDate, type DateRange, getMonthRange } from '@/lib/calendar-date';
import {
  type EntryFilter,
  EXPENSE_CATEGORY_LABELS,
  getMoneyEntryName,
  type MoneyEntry,
  type MoneyEntryKind,
} from '@/lib/money-entry';
import type { Page } from '@/lib/page';

import type { Db } from './database';
import { buildJsonObject, defineJsonSelection, readRecords } from './json-select';
import { matchIds } from './match-ids';
import { matchPeriod } from './match-period';
import { bookings } from './schema/bookings';
import { moneyEntries } from './schema/money';
import { venues } from './schema/venues';
import { buildSearchText, omitSearchText } from './search-text';
import { upsertRows } from './upsert';

export const moneyEntryColumns = omitSearchText(getTableColumns(moneyEntries));

/** Adds the name of the entry's gig. The query must left-join `bookings` and `venues`. */
export const linkedEntryColumns = {
  ...moneyEntryColumns,
  bookingName: sql<string | null>`coalesce(nullif(${bookings.title}, ''), ${venues.name})`,
};

const entrySelection = defineJsonSelection(buildJsonObject(moneyEntryColumns));

export async function selectMoneyEntry(db: Db, id: string): Promise<MoneyEntry | null> {
  return (await db.select(moneyEntryColumns).from(moneyEntries).where(eq(moneyEntries.id, id)).get()) ?? null;
}

/** Oldest first. */
export function selectEntriesInRange(db: Db, range: DateRange): Promise<MoneyEntry[]> {
  return readRecords(
    db
      .select(entrySelection)
      .from(moneyEntries)
      .where(matchPeriod(moneyEntries, range))
      .orderBy(moneyEntries.date),
  );
}

/** The commission entries of gigs after `today`. */
export async function sumUpcomingCommission(db: Db, today: CalendarDate) {
  const row = await db
    .select({ entryCount: count(), amountCents: sql<number>`coalesce(sum(${moneyEntries.amountCents}), 0)` })
    .from(moneyEntries)
    .where(and(gt(moneyEntries.date, today), eq(moneyEntries.isAutomatic, true)))
    .get();
  return row ?? { entryCount: 0, amountCents: 0 };
}

/** Newest first. The commission of gigs after `today` would fill the top, so only its own category lists it. */
export function selectEntryPage(db: Db, filter: EntryFilter, today: CalendarDate, page: Page) {
  return db
    .select(linkedEntryColumns)
    .from(moneyEntries)
    .leftJoin(bookings, eq(bookings.id, moneyEntries.bookingId))
    .leftJoin(venues, eq(venues.id, bookings.venueId))
    .where(
      and(
        filter.category === 'commission'
          ? undefined
          : or(eq(moneyEntries.isAutomatic, false), lte(moneyEntries.date, today)),
        filter.kind ? eq(moneyEntries.kind, filter.kind) : undefined,
        filter.category ? eq(moneyEntries.category, filter.category) : undefined,
        filter.month ? matchPeriod(moneyEntries, getMonthRange(filter.month)) : undefined,
      ),
    )
    .orderBy(desc(moneyEntries.date))
    .limit(page.limit)
    .offset(page.offset);
}

export async function selectLastTripToVenue(db: Db, venueId: string): Promise<MoneyEntry | null> {
  // CROSS JOIN makes SQLite start from the venue's bookings, not from every trip ever logged.
  const [trip] = await db
    .select(moneyEntryColumns)
    .from(bookings)
    .crossJoin(moneyEntries)
    .where(
      and(
        eq(bookings.venueId, venueId),
        eq(moneyEntries.bookingId, bookings.id),
        eq(moneyEntries.kind, 'mileage'),
      ),
    )
    .orderBy(desc(moneyEntries.date))
    .limit(1);
  return trip ?? null;
}

/** Excludes automatic commission entries, which count toward no limit. */
export async function countTypedEntries(db: Db, kinds: MoneyEntryKind[]): Promise<number> {
  return db.$count(moneyEntries, and(inArray(moneyEntries.kind, kinds), eq(moneyEntries.isAutomatic, false)));
}

export async function upsertMoneyEntries(db: Db, records: MoneyEntry[]) {
  const rows = records.map((entry) => ({
    ...entry,
    searchText: buildSearchText(
      getMoneyEntryName(entry),
      entry.category && EXPENSE_CATEGORY_LABELS[entry.category],
      entry.destination,
      entry.note,
    ),
  }));
  await upsertRows(db, moneyEntries, rows);
}

export async function deleteMoneyEntryRows(db: Db, ids: string[]) {
  if (ids.length > 0) await db.delete(moneyEntries).where(matchIds(moneyEntries.id, ids));
}
