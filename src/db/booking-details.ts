import { and, inArray, max } from 'drizzle-orm';

import type { BookingDetail } from '@/lib/booking';
import { groupBy } from '@/lib/collections';

import { type BookingCondition, matchBookingIds } from './booking-conditions';
import { buildBookingIdQuery, selectBookingSummaries } from './bookings';
import { selectCutDetails } from './cuts';
import type { Db } from './database';
import { matchBalanceInvoices } from './invoices';
import { moneyEntryColumns } from './money-entries';
import { cuts } from './schema/bookings';
import { invoices } from './schema/invoices';
import { bookingPayments, moneyEntries } from './schema/money';

function groupByBookingId<Row extends { bookingId: string | null }>(rows: Row[]) {
  return groupBy(rows, (row) => row.bookingId);
}

/** Loads the matching bookings in date order, with one query per child table whatever their number. */
export async function selectBookingDetails(db: Db, condition: BookingCondition): Promise<BookingDetail[]> {
  const summaries = await selectBookingSummaries(db, condition);
  if (summaries.length === 0) return [];

  const bookingIds = buildBookingIdQuery(db, condition);
  const cutGroups = groupByBookingId(await selectCutDetails(db, inArray(cuts.bookingId, bookingIds)));
  const paymentGroups = groupByBookingId(
    await db
      .select()
      .from(bookingPayments)
      .where(inArray(bookingPayments.bookingId, bookingIds))
      .orderBy(bookingPayments.date),
  );
  const entryGroups = groupByBookingId(
    await db
      .select(moneyEntryColumns)
      .from(moneyEntries)
      .where(inArray(moneyEntries.bookingId, bookingIds))
      .orderBy(moneyEntries.date),
  );
  const invoiceGroups = groupByBookingId(
    await db
      .select({ bookingId: invoices.bookingId, dueDate: max(invoices.dueDate) })
      .from(invoices)
      .where(and(inArray(invoices.bookingId, bookingIds), matchBalanceInvoices()))
      .groupBy(invoices.bookingId),
  );

  return summaries.map((booking) => ({
    ...booking,
    cuts: cutGroups.get(booking.id) ?? [],
    payments: paymentGroups.get(booking.id) ?? [],
    entries: entryGroups.get(booking.id) ?? [],
    invoiceDueDate: invoiceGroups.get(booking.id)?.[0]?.dueDate ?? null,
  }));
}

export async function selectBookingDetail(db: Db, id: string): Promise<BookingDetail | null> {
  const [booking] = await selectBookingDetails(db, matchBookingIds([id]));
  return booking ?? null;
}

export async function countBookingInvoices(db: Db, condition: BookingCondition): Promise<number> {
  return db.$count(invoices, inArray(invoices.bookingId, buildBookingIdQuery(db, condition)));
}
