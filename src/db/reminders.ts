import { and, eq, gte, ne } from 'drizzle-orm';

import type { CalendarDate } from '@/lib/calendar-date';
import type { RemindedBooking } from '@/lib/reminders/booking-reminders';
import type { RemindedVenue } from '@/lib/reminders/schedule';

import { matchOpen } from './booking-conditions';
import type { Db } from './database';
import { buildJsonObject, defineJsonSelection, readRecords } from './json-select';
import { bookings } from './schema/bookings';
import { venues } from './schema/venues';

const remindedBookingSelection = defineJsonSelection(
  buildJsonObject({
    id: bookings.id,
    title: bookings.title,
    venueId: bookings.venueId,
    venueName: venues.name,
    date: bookings.date,
    arrivalTime: bookings.arrivalTime,
    startTime: bookings.startTime,
    endTime: bookings.endTime,
    timeZone: bookings.timeZone,
    arrivesAtMs: bookings.arrivesAtMs,
    startsAtMs: bookings.startsAtMs,
    endsAtMs: bookings.endsAtMs,
    reminderKinds: bookings.reminderKinds,
  }),
);

/** The earliest open bookings from `startDate` that have a reminder switched on. */
export function selectRemindedBookings(
  db: Db,
  startDate: CalendarDate,
  limit: number,
): Promise<RemindedBooking[]> {
  return readRecords(
    db
      .select(remindedBookingSelection)
      .from(bookings)
      .innerJoin(venues, eq(venues.id, bookings.venueId))
      .where(and(matchOpen(), gte(bookings.date, startDate), ne(bookings.reminderKinds, [])))
      .orderBy(bookings.date, bookings.startsAtMs)
      .limit(limit),
  );
}

/** The active venues with the earliest follow-ups from `startDate`. */
export function selectRemindedVenues(
  db: Db,
  startDate: CalendarDate,
  limit: number,
): Promise<RemindedVenue[]> {
  return db
    .select({ id: venues.id, name: venues.name, outreachReminderDate: venues.outreachReminderDate })
    .from(venues)
    .where(and(eq(venues.isArchived, false), gte(venues.outreachReminderDate, startDate)))
    .orderBy(venues.outreachReminderDate)
    .limit(limit);
}
