import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ExpenseCategory, MoneyEntryKind } from '@/lib/money-entry';
import type { PaymentMethod } from '@/lib/payment';

import { bookings, cuts, defineBookingReference } from './bookings';
import { bands } from './people';

function definePaymentColumns() {
  return {
    id: text().primaryKey(),
    date: text().notNull(),
    amountCents: integer().notNull(),
    method: text().$type<PaymentMethod>().notNull(),
  };
}

export const bookingPayments = sqliteTable(
  'booking_payments',
  { ...definePaymentColumns(), bookingId: defineBookingReference() },
  (table) => [
    index('booking_payments_by_booking').on(table.bookingId, table.amountCents),
    index('booking_payments_by_date').on(table.date),
  ],
);

export const cutPayments = sqliteTable(
  'cut_payments',
  {
    ...definePaymentColumns(),
    cutId: text()
      .notNull()
      .references(() => cuts.id, { onDelete: 'cascade' }),
  },
  (table) => [
    index('cut_payments_by_cut').on(table.cutId, table.amountCents),
    index('cut_payments_by_date').on(table.date),
  ],
);

export const moneyEntries = sqliteTable(
  'money_entries',
  {
    id: text().primaryKey(),
    kind: text().$type<MoneyEntryKind>().notNull(),
    date: text().notNull(),
    bookingId: text().references(() => bookings.id, { onDelete: 'set null' }),
    bandId: text().references(() => bands.id, { onDelete: 'set null' }),
    amountCents: integer().notNull(),
    shareNumerator: integer().notNull(),
    shareDenominator: integer().notNull(),
    category: text().$type<ExpenseCategory>(),
    vendor: text().notNull(),
    note: text().notNull(),
    distanceMiles: real().notNull(),
    isRoundTrip: integer({ mode: 'boolean' }).notNull(),
    destination: text().notNull(),
    receiptPhotoId: text(),
    isAutomatic: integer({ mode: 'boolean' }).notNull(),
    searchText: text().notNull(),
  },
  (table) => [
    index('money_entries_by_date').on(table.date),
    index('money_entries_by_kind').on(table.kind, table.date),
    index('money_entries_by_booking').on(table.bookingId, table.kind),
    index('money_entries_by_search_text').on(table.searchText, table.date),
  ],
);
