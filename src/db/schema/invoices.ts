import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { InvoiceLine, InvoiceSnapshot, InvoiceStatus } from '@/lib/invoices/invoice';

import { defineBookingReference } from './bookings';

export const invoices = sqliteTable(
  'invoices',
  {
    id: text().primaryKey(),
    bookingId: defineBookingReference(),
    number: text().notNull().unique(),
    issueDate: text().notNull(),
    dueDate: text().notNull(),
    status: text().$type<InvoiceStatus>().notNull(),
    reminderDate: text(),
    billToName: text().notNull(),
    billToAddress: text().notNull(),
    description: text().notNull(),
    depositCents: integer(),
    extraLines: text({ mode: 'json' }).$type<InvoiceLine[]>().notNull(),
    note: text().notNull(),
    uncreditedCents: integer().notNull(),
    snapshot: text({ mode: 'json' }).$type<InvoiceSnapshot>(),
    // Not foreign keys, so that undoing the deletion of either record also restores its link.
    paymentId: text(),
    entryId: text(),
    searchText: text().notNull(),
  },
  (table) => [
    index('invoices_by_booking').on(table.bookingId),
    index('invoices_by_date').on(table.issueDate, table.number),
  ],
);

/** Every number that an invoice ever had, in order of use. No row is deleted, so no number is reused. */
export const invoiceNumbers = sqliteTable('invoice_numbers', {
  id: integer().primaryKey(),
  number: text().notNull().unique(),
});
