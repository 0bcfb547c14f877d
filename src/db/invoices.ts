import { and, desc, eq, getTableColumns, inArray, isNull, lt, ne, or, type SQL, sql } from 'drizzle-orm';

import { splitIntoChunks } from '@/lib/collections';
import type { Invoice, InvoiceDetail } from '@/lib/invoices/invoice';
import type { Page } from '@/lib/page';

import { sumPayments } from './balances';
import { matchNotCancelled } from './booking-conditions';
import type { Db } from './database';
import { buildJsonObject, defineJsonSelection, readRecords } from './json-select';
import { bookings } from './schema/bookings';
import { invoiceNumbers, invoices } from './schema/invoices';
import { bookingPayments, moneyEntries } from './schema/money';
import { venues } from './schema/venues';
import { buildSearchText, omitSearchText } from './search-text';
import { ROWS_PER_STATEMENT, upsertRows } from './upsert';

/** A condition on `invoices` joined with `bookings`. Undefined matches every invoice. */
export type InvoiceCondition = SQL | undefined;

const receivedCents = sumPayments(bookingPayments.amountCents);
const grossReceivedCents = sumPayments(sql`max(${bookingPayments.amountCents}, 0)`);

const detailSelection = defineJsonSelection(
  buildJsonObject({
    ...omitSearchText(getTableColumns(invoices)),
    booking: buildJsonObject({
      date: bookings.date,
      title: bookings.title,
      status: bookings.status,
      payCents: bookings.payCents,
      venueName: venues.name,
    }),
    receivedCents,
    grossReceivedCents,
    entryCents: sql<number>`coalesce(${moneyEntries.amountCents}, 0)`,
  }),
);

export function matchInvoiceId(id: string): InvoiceCondition {
  return eq(invoices.id, id);
}

export function matchBookingInvoices(bookingId: string): InvoiceCondition {
  return eq(invoices.bookingId, bookingId);
}

/** Leaves out invoices that are certainly settled. `buildInvoiceView` decides about the rest. */
export function matchPossiblyUnpaid(): InvoiceCondition {
  return and(
    ne(invoices.status, 'void'),
    or(ne(invoices.status, 'paid'), lt(grossReceivedCents, bookings.payCents)),
    matchNotCancelled(),
    sql`(${receivedCents} - ${invoices.uncreditedCents} < ${bookings.payCents} or ${invoices.extraLines} <> '[]')`,
  );
}

/** The invoices whose due date is that of their booking's balance: sent, not void and not for a deposit. */
export function matchBalanceInvoices(): InvoiceCondition {
  return and(inArray(invoices.status, ['sent', 'paid']), isNull(invoices.depositCents));
}

/** Newest first. */
export function selectInvoiceDetails(
  db: Db,
  condition: InvoiceCondition,
  page?: Page,
): Promise<InvoiceDetail[]> {
  const query = db
    .select(detailSelection)
    .from(invoices)
    .innerJoin(bookings, eq(bookings.id, invoices.bookingId))
    .innerJoin(venues, eq(venues.id, bookings.venueId))
    .leftJoin(moneyEntries, eq(moneyEntries.id, invoices.entryId))
    .where(condition)
    .orderBy(desc(invoices.issueDate), desc(invoices.number));
  return readRecords(page ? query.limit(page.limit).offset(page.offset) : query);
}

export async function countInvoices(db: Db): Promise<number> {
  return db.$count(invoices);
}

export async function upsertInvoices(db: Db, records: Invoice[]) {
  const rows = records.map((invoice) => ({
    ...invoice,
    searchText: buildSearchText(invoice.number, invoice.billToName),
  }));
  await upsertRows(db, invoices, rows);
}

export async function deleteInvoiceRow(db: Db, id: string) {
  await db.delete(invoices).where(matchInvoiceId(id));
}

export async function selectLastInvoiceNumber(db: Db): Promise<string | null> {
  const [row] = await db.select().from(invoiceNumbers).orderBy(desc(invoiceNumbers.id)).limit(1);
  return row?.number ?? null;
}

export async function isInvoiceNumberUsed(db: Db, number: string): Promise<boolean> {
  return (await db.$count(invoiceNumbers, eq(invoiceNumbers.number, number))) > 0;
}

export async function insertInvoiceNumber(db: Db, number: string) {
  await db.insert(invoiceNumbers).values({ number });
}

/** Adds the numbers of `source` that `target` lacks, in their order of use. */
export async function copyInvoiceNumbers(source: Db, target: Db) {
  const rows = await source
    .select({ number: invoiceNumbers.number })
    .from(invoiceNumbers)
    .orderBy(invoiceNumbers.id);
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await target.insert(invoiceNumbers).values(chunk).onConflictDoNothing();
  }
}
