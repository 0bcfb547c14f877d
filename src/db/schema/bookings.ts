import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { BookingReminderKind, BookingStatus, BookingType, CalendarField } from '@/lib/booking';

import { bands, people } from './people';
import { venues } from './venues';

export const bookings = sqliteTable(
  'bookings',
  {
    id: text().primaryKey(),
    venueId: text()
      .notNull()
      .references(() => venues.id),
    title: text().notNull(),
    clientName: text().notNull(),
    notes: text().notNull(),
    date: text().notNull(),
    arrivalTime: text(),
    startTime: text(),
    endTime: text(),
    timeZone: text().notNull(),
    arrivesAtMs: integer(),
    startsAtMs: integer().notNull(),
    endsAtMs: integer().notNull(),
    payCents: integer().notNull(),
    type: text().$type<BookingType>().notNull(),
    bandId: text().references(() => bands.id, { onDelete: 'set null' }),
    isSplitEvenly: integer({ mode: 'boolean' }).notNull(),
    commissionBasisPoints: integer().notNull(),
    hasCommissionOverride: integer({ mode: 'boolean' }).notNull(),
    outdoorOverride: integer({ mode: 'boolean' }),
    status: text().$type<BookingStatus>().notNull(),
    seriesId: text(),
    reminderKinds: text({ mode: 'json' }).$type<BookingReminderKind[]>().notNull(),
    calendarId: text(),
    calendarFields: text({ mode: 'json' }).$type<CalendarField[]>().notNull(),
    searchText: text().notNull(),
  },
  (table) => [
    index('bookings_by_date').on(table.date, table.startsAtMs),
    index('bookings_by_status').on(table.status, table.date, table.startsAtMs),
    index('bookings_by_venue').on(table.venueId, table.status, table.date),
    index('bookings_by_series').on(table.seriesId),
  ],
);

/** A column for rows that are deleted together with their booking. */
export function defineBookingReference() {
  return text()
    .notNull()
    .references(() => bookings.id, { onDelete: 'cascade' });
}

export const cuts = sqliteTable(
  'cuts',
  {
    id: text().primaryKey(),
    bookingId: defineBookingReference(),
    personId: text()
      .notNull()
      .references(() => people.id),
    shareBasisPoints: integer().notNull(),
    amountCents: integer().notNull(),
    isManual: integer({ mode: 'boolean' }).notNull(),
    sortIndex: integer().notNull(),
  },
  (table) => [
    uniqueIndex('cuts_by_booking').on(table.bookingId, table.personId),
    index('cuts_by_person').on(table.personId),
  ],
);
