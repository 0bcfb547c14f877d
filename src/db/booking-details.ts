import { getTableColumns, inArray, sql } from 'drizzle-orm';

import type { BookingDetail } from '@/lib/booking';
import type { CalendarDate } from '@/lib/calendar-date';

import { type BookingCondition, matchBookingIds } from './booking-conditions';
import {
  type BookingListOptions,
  bookingSummaryColumns,
  buildBookingIdQuery,
  selectBookings,
} from './bookings';
import type { Db } from './database';
import { matchBalanceInvoices } from './invoices';
import { buildJsonArray, buildJsonObject, defineJsonSelection } from './json-select';
import { moneyEntryColumns } from './money-entries';
import { bookings, cuts } from './schema/bookings';
import { invoices } from './schema/invoices';
import { bookingPayments, cutPayments, moneyEntries } from './schema/money';
import { people } from './schema/people';

const cutJson = buildJsonObject({
  ...getTableColumns(cuts),
  personName: people.name,
  payments: buildJsonArray(
    buildJsonObject(getTableColumns(cutPayments)),
    sql`from ${cutPayments} where ${cutPayments.cutId} = ${cuts.id}`,
    sql`${cutPayments.date}, ${cutPayments}.rowid`,
  ),
});

const detailSelection = defineJsonSelection(
  buildJsonObject({
    ...bookingSummaryColumns,
    cuts: buildJsonArray(
      cutJson,
      sql`from ${cuts} join ${people} on ${people.id} = ${cuts.personId} where ${cuts.bookingId} = ${bookings.id}`,
      cuts.sortIndex,
    ),
    payments: buildJsonArray(
      buildJsonObject(getTableColumns(bookingPayments)),
      sql`from ${bookingPayments} where ${bookingPayments.bookingId} = ${bookings.id}`,
      sql`${bookingPayments.date}, ${bookingPayments}.rowid`,
    ),
    entries: buildJsonArray(
      buildJsonObject(moneyEntryColumns),
      sql`from ${moneyEntries} where ${moneyEntries.bookingId} = ${bookings.id}`,
      moneyEntries.date,
    ),
    invoiceDueDate: sql<CalendarDate | null>`(select max(${invoices.dueDate}) from ${invoices}
      where ${invoices.bookingId} = ${bookings.id} and ${matchBalanceInvoices()})`,
  }),
);

/** Loads the matching bookings with their cuts, payments and entries, in one query. */
export function selectBookingDetails(
  db: Db,
  condition: BookingCondition,
  options?: BookingListOptions,
): Promise<BookingDetail[]> {
  return selectBookings(db, detailSelection, condition, options);
}

export async function selectBookingDetail(db: Db, id: string): Promise<BookingDetail | null> {
  const [booking] = await selectBookingDetails(db, matchBookingIds([id]));
  return booking ?? null;
}

export async function countBookingInvoices(db: Db, condition: BookingCondition): Promise<number> {
  return db.$count(invoices, inArray(invoices.bookingId, buildBookingIdQuery(db, condition)));
}
