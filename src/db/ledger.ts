import { and, between, eq, getTableColumns, inArray, or, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { type DateRange, getYear, getYearRange } from '@/lib/calendar-date';
import type { LedgerBooking, LedgerSources } from '@/lib/taxes/ledger';

import type { Db } from './database';
import { moneyEntryColumns } from './money-entries';
import { bookings, cuts } from './schema/bookings';
import { bookingPayments, cutPayments, moneyEntries } from './schema/money';
import { people } from './schema/people';
import { venues } from './schema/venues';

function matchPeriod(table: { date: SQLiteColumn }, range: DateRange) {
  return between(table.date, range.startDate, range.endDate);
}

function matchTypedEntries(range: DateRange) {
  return and(matchPeriod(moneyEntries, range), eq(moneyEntries.isAutomatic, false));
}

function selectLedgerBookings(db: Db, range: DateRange): Promise<LedgerBooking[]> {
  const { id, date, title, clientName, commissionBasisPoints } = bookings;
  const idQueries = [
    db
      .select({ id: bookingPayments.bookingId })
      .from(bookingPayments)
      .where(matchPeriod(bookingPayments, range)),
    db
      .select({ id: cuts.bookingId })
      .from(cutPayments)
      .innerJoin(cuts, eq(cuts.id, cutPayments.cutId))
      .where(matchPeriod(cutPayments, range)),
    db.select({ id: moneyEntries.bookingId }).from(moneyEntries).where(matchTypedEntries(range)),
  ];
  return db
    .select({ id, date, title, clientName, commissionBasisPoints, venueName: venues.name })
    .from(bookings)
    .innerJoin(venues, eq(venues.id, bookings.venueId))
    .where(or(...idQueries.map((idQuery) => inArray(id, idQuery))));
}

/** Searches the whole of each year that `range` touches. */
async function selectMileageYears(db: Db, range: DateRange): Promise<number[]> {
  const { startDate } = getYearRange(getYear(range.startDate));
  const { endDate } = getYearRange(getYear(range.endDate));
  const rows = await db
    .selectDistinct({ year: sql`substr(${moneyEntries.date}, 1, 4)`.mapWith(Number) })
    .from(moneyEntries)
    .where(and(eq(moneyEntries.kind, 'mileage'), matchPeriod(moneyEntries, { startDate, endDate })));
  return rows.map((row) => row.year);
}

export async function selectLedgerSources(db: Db, range: DateRange): Promise<LedgerSources> {
  return {
    bookingPayments: await db.select().from(bookingPayments).where(matchPeriod(bookingPayments, range)),
    cutPayments: await db
      .select({ ...getTableColumns(cutPayments), bookingId: cuts.bookingId, personName: people.name })
      .from(cutPayments)
      .innerJoin(cuts, eq(cuts.id, cutPayments.cutId))
      .innerJoin(people, eq(people.id, cuts.personId))
      .where(matchPeriod(cutPayments, range)),
    entries: await db.select(moneyEntryColumns).from(moneyEntries).where(matchTypedEntries(range)),
    bookings: await selectLedgerBookings(db, range),
    mileageYears: await selectMileageYears(db, range),
  };
}
