import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { defineBookingReference } from './bookings';

export const invoices = sqliteTable(
  'invoices',
  {
    id: text().primaryKey(),
    bookingId: defineBookingReference(),
    number: text().notNull().unique(),
    issueDate: text().notNull(),
    dueDate: text().notNull(),
    status: text().$type<'draft' | 'sent' | 'paid'>().notNull(),
    /** The day on which the user is reminded to send a draft. */
    reminderDate: text(),
  },
  (table) => [index('invoices_by_booking').on(table.bookingId)],
);
