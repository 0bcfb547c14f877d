import { and, desc, eq, getTableColumns, inArray, isNull, or, sql } from 'drizzle-orm';

import type { ExportedBooking } from '@/lib/calendar-export/calendar-event';

import { type BookingCondition, matchNotCancelled } from './booking-conditions';
import type { Db } from './database';
import { matchIds } from './match-ids';
import { bookings } from './schema/bookings';
import { chosenCalendars, eventLinks } from './schema/calendar-export';
import { venues } from './schema/venues';
import { upsertRows } from './upsert';

export type ChosenCalendar = typeof chosenCalendars.$inferSelect;
export type EventLink = typeof eventLinks.$inferSelect;

export function matchCalendar(calendarId: string): BookingCondition {
  return eq(bookings.calendarId, calendarId);
}

/** The most recently chosen comes first. */
export function selectChosenCalendars(db: Db): Promise<ChosenCalendar[]> {
  return db.select().from(chosenCalendars).orderBy(desc(chosenCalendars.chosenAtMs));
}

export async function upsertChosenCalendar(db: Db, calendar: ChosenCalendar) {
  await upsertRows(db, chosenCalendars, [calendar]);
}

export async function clearDefaultCalendar(db: Db) {
  await db.update(chosenCalendars).set({ defaultFields: null });
}

const exportedColumns = {
  title: bookings.title,
  venueName: venues.name,
  venueAddress: venues.address,
  date: bookings.date,
  arrivalTime: bookings.arrivalTime,
  startTime: bookings.startTime,
  endTime: bookings.endTime,
  timeZone: bookings.timeZone,
  arrivesAtMs: bookings.arrivesAtMs,
  startsAtMs: bookings.startsAtMs,
  endsAtMs: bookings.endsAtMs,
  payCents: bookings.payCents,
  notes: bookings.notes,
  calendarFields: bookings.calendarFields,
};

export interface PendingExport extends ExportedBooking {
  id: string;
  calendarId: string;
  fingerprint: string;
}

/**
 * The bookings whose event is missing or out of date. SQLite compares the fingerprints, so a write
 * that changes no event loads no rows.
 */
export function selectPendingExports(db: Db, currencyCode: string): Promise<PendingExport[]> {
  const fingerprint = sql<string>`json_array(${currencyCode}, ${bookings.calendarId}, ${sql.join(Object.values(exportedColumns), sql`, `)})`;
  return db
    .select({ ...exportedColumns, id: bookings.id, calendarId: chosenCalendars.id, fingerprint })
    .from(chosenCalendars)
    .innerJoin(bookings, eq(bookings.calendarId, chosenCalendars.id))
    .innerJoin(venues, eq(venues.id, bookings.venueId))
    .leftJoin(eventLinks, eq(eventLinks.id, bookings.id))
    .where(and(matchNotCancelled(), sql`${eventLinks.fingerprint} IS NOT ${fingerprint}`));
}

/** The links whose booking was deleted, cancelled, or taken off the link's calendar. */
export function selectObsoleteEventLinks(db: Db): Promise<EventLink[]> {
  return db
    .select(getTableColumns(eventLinks))
    .from(eventLinks)
    .leftJoin(bookings, and(eq(bookings.id, eventLinks.id), eq(bookings.calendarId, eventLinks.calendarId)))
    .where(or(isNull(bookings.id), eq(bookings.status, 'cancelled')));
}

export async function selectEventLink(db: Db, bookingId: string): Promise<EventLink | null> {
  return (await db.select().from(eventLinks).where(eq(eventLinks.id, bookingId)).get()) ?? null;
}

export async function selectLinkedEventIds(db: Db, eventIds: string[]): Promise<string[]> {
  const rows = await db
    .select({ eventId: eventLinks.eventId })
    .from(eventLinks)
    .where(inArray(eventLinks.eventId, eventIds));
  return rows.map((row) => row.eventId);
}

export async function upsertEventLinks(db: Db, links: EventLink[]) {
  await upsertRows(db, eventLinks, links);
}

export async function clearEventFingerprints(db: Db, bookingIds: string[]) {
  await db.update(eventLinks).set({ fingerprint: null }).where(inArray(eventLinks.id, bookingIds));
}

export async function deleteEventLinks(db: Db, bookingIds: string[]) {
  await db.delete(eventLinks).where(matchIds(eventLinks.id, bookingIds));
}
