import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { OutreachMethod } from '@/lib/outreach';
import type { PinPrecision, VenueStatus } from '@/lib/venue';

export const venues = sqliteTable(
  'venues',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    address: text().notNull(),
    latitude: real(),
    longitude: real(),
    timeZone: text(),
    pinPrecision: text().$type<PinPrecision>(),
    locatedAtMs: integer(),
    isOutdoor: integer({ mode: 'boolean' }).notNull(),
    status: text().$type<VenueStatus>().notNull(),
    typicalPayCents: integer(),
    lastOutreachDate: text(),
    outreachReminderDate: text(),
    notes: text().notNull(),
    isArchived: integer({ mode: 'boolean' }).notNull(),
    createdAtMs: integer().notNull(),
    searchText: text().notNull(),
  },
  (table) => [
    index('venues_by_name').on(table.isArchived, table.searchText),
    index('venues_by_status').on(table.isArchived, table.status, table.searchText),
    index('venues_by_outreach').on(table.isArchived, table.lastOutreachDate),
    index('venues_by_reminder').on(table.isArchived, table.outreachReminderDate),
  ],
);

function defineVenueReference() {
  return text()
    .notNull()
    .references(() => venues.id, { onDelete: 'cascade' });
}

export const contacts = sqliteTable(
  'contacts',
  {
    id: text().primaryKey(),
    venueId: defineVenueReference(),
    name: text().notNull(),
    role: text().notNull(),
    phone: text().notNull(),
    email: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [index('contacts_by_venue').on(table.venueId)],
);

export const outreachLogs = sqliteTable(
  'outreach_logs',
  {
    id: text().primaryKey(),
    venueId: defineVenueReference(),
    date: text().notNull(),
    method: text().$type<OutreachMethod>().notNull(),
    note: text().notNull(),
    createdAtMs: integer().notNull(),
  },
  (table) => [index('outreach_logs_by_venue').on(table.venueId, table.date)],
);
