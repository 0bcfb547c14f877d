import type { BookingSummary, CalendarField } from '../booking';
import { type BookingInstants, type BookingTimes, DEFAULT_DURATION_MS } from '../booking-times';
import type { CalendarDate } from '../calendar-date';
import type { Formatter } from '../formatter';
import { joinParts, normalizeText } from '../text';
import { getArrival } from '../travel/drive';

type EventPeriod =
  | { isAllDay: true; date: CalendarDate }
  | { isAllDay: false; startsAtMs: number; endsAtMs: number; timeZone: string };

/** An unselected field is "", which also clears it from an existing event. */
export interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  period: EventPeriod;
}

export interface StoredCalendarEvent extends CalendarEvent {
  id: string;
  systemCalendarId: string;
}

export interface ExportedBooking
  extends
    BookingTimes,
    BookingInstants,
    Pick<BookingSummary, 'title' | 'venueName' | 'payCents' | 'notes' | 'calendarFields'> {
  venueAddress: string;
}

export const DEFAULT_EVENT_TITLE = 'Gig';

function hasField(booking: ExportedBooking, field: CalendarField): boolean {
  return booking.calendarFields.includes(field);
}

function buildTitle(booking: ExportedBooking): string {
  const title = (hasField(booking, 'title') && booking.title) || DEFAULT_EVENT_TITLE;
  const namesVenue = normalizeText(title).includes(normalizeText(booking.venueName).replace(/^the /, ''));
  if (hasField(booking, 'venue')) return namesVenue ? title : `${title} at ${booking.venueName}`;
  return namesVenue ? DEFAULT_EVENT_TITLE : title;
}

function buildPeriod(booking: ExportedBooking): EventPeriod {
  const { date, startsAtMs, timeZone } = booking;
  if (!hasField(booking, 'times') || !getArrival(booking)) return { isAllDay: true, date };
  const endsAtMs = booking.endTime ? booking.endsAtMs : startsAtMs + DEFAULT_DURATION_MS;
  return { isAllDay: false, startsAtMs, endsAtMs, timeZone };
}

/** The only place where a booking's fields reach an event. */
export function buildCalendarEvent(booking: ExportedBooking, formatter: Formatter): CalendarEvent {
  const { arrivalTime, payCents } = booking;
  const noteLines = [
    hasField(booking, 'times') && arrivalTime && `Arrive by ${formatter.formatTime(arrivalTime)}, venue time`,
    hasField(booking, 'pay') && payCents > 0 && `Pay: ${formatter.formatAmount(payCents)}`,
    hasField(booking, 'notes') && booking.notes,
  ];
  return {
    title: buildTitle(booking),
    location: hasField(booking, 'venue') ? joinParts([booking.venueName, booking.venueAddress], ', ') : '',
    notes: joinParts(noteLines, '\n'),
    period: buildPeriod(booking),
  };
}

/** Equal for two periods that start together. */
export function getStartKey(period: EventPeriod): string {
  return period.isAllDay ? period.date : String(period.startsAtMs);
}

export function isSameEvent(first: CalendarEvent, second: CalendarEvent): boolean {
  return (
    first.title === second.title &&
    first.location === second.location &&
    first.notes === second.notes &&
    getStartKey(first.period) === getStartKey(second.period)
  );
}
