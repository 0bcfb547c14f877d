import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CalendarField } from '@/lib/booking';

/** The calendars that the user chose on this phone. `bookings.calendar_id` holds an `id`. */
export const chosenCalendars = sqliteTable('device_calendars', {
  id: text().primaryKey(),
  systemId: text().notNull(),
  title: text().notNull(),
  accountName: text().notNull(),
  chosenAtMs: integer().notNull(),
  /** Set on the one calendar that new bookings go to. */
  defaultFields: text({ mode: 'json' }).$type<CalendarField[]>(),
});

/** `id` is the booking's. It has no foreign key, because a row stays until its event is removed. */
export const eventLinks = sqliteTable('device_calendar_events', {
  id: text().primaryKey(),
  calendarId: text().notNull(),
  systemCalendarId: text().notNull(),
  eventId: text().notNull(),
  /** With `eventStartKey`, it tells our event from another that has the same id. */
  eventTitle: text().notNull(),
  eventStartKey: text().notNull(),
  /** The values that the event was built from. Null requests a rewrite. */
  fingerprint: text(),
});
