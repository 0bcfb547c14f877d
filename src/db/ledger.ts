import { and, count, eq, getTableColumns, inArray, or, sql } from 'drizzle-orm';

import { type DateRange, getYear, getYearRange } from '@/lib/calendar-date';
import { buildMoneyEntry, EXPENSE_CATEGORIES, MONEY_ENTRY_KINDS } from '@/lib/money-entry';
import {
  type LedgerBooking,
  type LedgerCutPayment,
  type LedgerSources,
  TAX_ITEMS_BY_ENTRY_KIND,
} from '@/lib/taxes/ledger';
import type { LedgerGroups } from '@/lib/taxes/ledger-groups';
import type { TaxItem } from '@/lib/taxes/schedule-c';

import type { Db } from './database';
import { matchIds } from './match-ids';
import { matchPeriod } from './match-period';
import { moneyEntryColumns } from './money-entries';
import { bookings, cuts } from './schema/bookings';
import { bookingPayments, cutPayments, moneyEntries } from './schema/money';
import { people } from './schema/people';
import { venues } from './schema/venues';

const entryYear = sql`substr(${moneyEntries.date}, 1, 4)`.mapWith(Number);

function matchTypedEntries(range: DateRange) {
  return and(matchPeriod(moneyEntries, range), eq(moneyEntries.isAutomatic, false));
}

function matchEntryItems(items: TaxItem[]) {
  const kinds = MONEY_ENTRY_KINDS.filter(
    (kind) => kind !== 'expense' && items.includes(TAX_ITEMS_BY_ENTRY_KIND[kind]),
  );
  const categories = EXPENSE_CATEGORIES.filter((category) => items.includes(category));
  return or(
    inArray(moneyEntries.kind, kinds),
    and(
      eq(moneyEntries.kind, 'expense'),
      inArray(sql`coalesce(${moneyEntries.category}, 'other')`, categories),
    ),
  );
}

function selectLedgerCutPayments(db: Db, range: DateRange): Promise<LedgerCutPayment[]> {
  return db
    .select({ ...getTableColumns(cutPayments), bookingId: cuts.bookingId, personName: people.name })
    .from(cutPayments)
    .innerJoin(cuts, eq(cuts.id, cutPayments.cutId))
    .innerJoin(people, eq(people.id, cuts.personId))
    .where(matchPeriod(cutPayments, range));
}

function selectLedgerBookings(db: Db, records: { bookingId: string | null }[]): Promise<LedgerBooking[]> {
  const { id, date, title, clientName, commissionBasisPoints } = bookings;
  const ids = new Set(records.flatMap((record) => record.bookingId ?? []));
  return db
    .select({ id, date, title, clientName, commissionBasisPoints, venueName: venues.name })
    .from(bookings)
    .innerJoin(venues, eq(venues.id, bookings.venueId))
    .where(matchIds(id, [...ids]));
}

/** Searches the whole of each year that `range` touches. */
async function selectMileageYears(db: Db, range: DateRange): Promise<number[]> {
  const { startDate } = getYearRange(getYear(range.startDate));
  const { endDate } = getYearRange(getYear(range.endDate));
  const rows = await db
    .selectDistinct({ year: entryYear })
    .from(moneyEntries)
    .where(and(eq(moneyEntries.kind, 'mileage'), matchPeriod(moneyEntries, { startDate, endDate })));
  return rows.map((row) => row.year);
}

/** Leaves out the rows that can produce none of `items`. */
export async function selectLedgerSources(
  db: Db,
  range: DateRange,
  items: TaxItem[],
): Promise<LedgerSources> {
  const needsBookingPayments = items.includes('gigPay') || items.includes('commission');
  const records = {
    bookingPayments: needsBookingPayments
      ? await db.select().from(bookingPayments).where(matchPeriod(bookingPayments, range))
      : [],
    cutPayments: items.includes('cutPayments') ? await selectLedgerCutPayments(db, range) : [],
    entries: await db
      .select(moneyEntryColumns)
      .from(moneyEntries)
      .where(and(matchTypedEntries(range), matchEntryItems(items))),
  };
  return {
    ...records,
    bookings: await selectLedgerBookings(db, Object.values(records).flat()),
    mileageYears: await selectMileageYears(db, range),
  };
}

async function selectEntryGroups(db: Db, range: DateRange): Promise<LedgerGroups['entries']> {
  const { id, kind, category, date, shareNumerator, shareDenominator, distanceMiles } = moneyEntries;
  // Trips and band income are rounded per entry, so each is a group of its own.
  const groupKey = sql`case when ${kind} = 'mileage' or ${shareNumerator} <> ${shareDenominator} then ${id} else ${entryYear} end`;
  const amountCents = sql<number>`sum(${moneyEntries.amountCents})`;
  const rows = await db
    .select({
      id,
      kind,
      category,
      date,
      shareNumerator,
      shareDenominator,
      distanceMiles,
      amountCents,
      recordCount: count(),
    })
    .from(moneyEntries)
    .where(matchTypedEntries(range))
    .groupBy(kind, category, groupKey);
  return rows.map(({ recordCount, ...fields }) => ({ entry: buildMoneyEntry(fields), recordCount }));
}

export async function selectLedgerGroups(db: Db, range: DateRange): Promise<LedgerGroups> {
  const { commissionBasisPoints } = bookings;
  return {
    bookingPayments: await db
      .select({ centsPerPayment: bookingPayments.amountCents, commissionBasisPoints, recordCount: count() })
      .from(bookingPayments)
      .innerJoin(bookings, eq(bookings.id, bookingPayments.bookingId))
      .where(matchPeriod(bookingPayments, range))
      .groupBy(bookingPayments.amountCents, commissionBasisPoints),
    cutPayments: await db
      .select({
        amountCents: sql<number>`coalesce(sum(${cutPayments.amountCents}), 0)`,
        recordCount: count(),
      })
      .from(cutPayments)
      .where(matchPeriod(cutPayments, range)),
    entries: await selectEntryGroups(db, range),
    mileageYears: await selectMileageYears(db, range),
  };
}
