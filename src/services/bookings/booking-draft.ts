import { selectBand } from '@/db/bands';
import {
  matchAll,
  matchDatedBy,
  matchDateRange,
  matchNotCancelled,
  matchVenue,
} from '@/db/booking-conditions';
import { selectBookingDetail } from '@/db/booking-details';
import { selectBookingSummaries } from '@/db/bookings';
import type { Db } from '@/db/database';
import { selectRecentlyBookedVenues, selectVenue } from '@/db/venues';
import type { BookingSummary } from '@/lib/booking';
import {
  type BookingFormValues,
  EMPTY_BOOKING_FORM,
  getRebookingFormValues,
  type VenueDefaults,
} from '@/lib/booking-form';
import { areBookingsOverlapping, type BookingTimes, calculateInstants } from '@/lib/booking-times';
import { type CalendarDate, shiftDate } from '@/lib/calendar-date';
import { dateField } from '@/lib/fields';
import { formatAmountInput } from '@/lib/money';
import { listRepeatDates, type Repeat } from '@/lib/repeat';
import type { Venue } from '@/lib/venue';

import { getDefaultCalendarChoice } from '../calendar-export/chosen-calendars';
import { getToday, type ServiceContext } from '../context';

/** The latest booking up to today, else the earliest one after it. */
async function loadLastBooking(
  db: Db,
  venueId: string,
  today: CalendarDate,
): Promise<BookingSummary | undefined> {
  const page = { offset: 0, limit: 1 };
  const isAtVenue = matchAll(matchVenue(venueId), matchNotCancelled());
  const [played] = await selectBookingSummaries(db, matchAll(isAtVenue, matchDatedBy(today)), {
    isNewestFirst: true,
    page,
  });
  return played ?? (await selectBookingSummaries(db, isAtVenue, { page }))[0];
}

export async function getVenueDefaults(context: ServiceContext, venue: Venue): Promise<VenueDefaults> {
  const booking = await context.database.runQuery((db) => loadLastBooking(db, venue.id, getToday(context)));
  return {
    arrivalTime: booking?.arrivalTime ?? null,
    startTime: booking?.startTime ?? null,
    endTime: booking?.endTime ?? null,
    payCents: formatAmountInput(booking?.payCents || venue.typicalPayCents),
    sourceDate: booking?.date ?? null,
  };
}

/** The route parameters of a new booking. */
export type BookingDraftSource = {
  /** The booking to book again. */
  sourceBookingId?: string;
  venueId?: string;
  date?: CalendarDate;
};

export interface BookingDraft {
  values: BookingFormValues;
  venueDefaults: VenueDefaults | null;
}

function loadRebookingValues({ database }: ServiceContext, bookingId: string) {
  return database.runQuery(async (db) => {
    const booking = await selectBookingDetail(db, bookingId);
    return (
      booking && getRebookingFormValues(booking, booking.bandId ? await selectBand(db, booking.bandId) : null)
    );
  });
}

/** Returns the values that a new booking's form opens with, or null when the source booking is gone. */
export async function getBookingDraft(
  context: ServiceContext,
  source: BookingDraftSource,
): Promise<BookingDraft | null> {
  const { sourceBookingId, venueId } = source;
  if (sourceBookingId) {
    const values = await loadRebookingValues(context, sourceBookingId);
    return values && { values, venueDefaults: null };
  }

  const calendarChoice = await getDefaultCalendarChoice(context);
  const values = { ...EMPTY_BOOKING_FORM, ...calendarChoice, date: dateField.catch('').parse(source.date) };
  const venue = venueId ? await context.database.runQuery((db) => selectVenue(db, venueId)) : null;
  if (!venue) return { values, venueDefaults: null };

  const venueDefaults = await getVenueDefaults(context, venue);
  const { sourceDate, ...defaultValues } = venueDefaults;
  return { values: { ...values, ...defaultValues, venueId: venue.id }, venueDefaults };
}

export function listRecentVenues(context: ServiceContext) {
  return context.database.runQuery((db) => selectRecentlyBookedVenues(db, context.ports.device.getNowMs()));
}

export interface BookingSlot extends Omit<BookingTimes, 'timeZone'> {
  venueId: string;
  repeat: Repeat;
  /** The booking that is being edited. */
  bookingId?: string;
}

/** Two days cover an overnight booking in a distant time zone. */
function getNearbyRange(firstDate: CalendarDate, lastDate: CalendarDate) {
  return { startDate: shiftDate(firstDate, -2), endDate: shiftDate(lastDate, 2) };
}

/** Returns the bookings that overlap `slot` on any of its dates. */
export async function listOverlappingBookings({ database, ports }: ServiceContext, slot: BookingSlot) {
  if (slot.date === '') return [];
  const dates = listRepeatDates(slot.date, slot.repeat);
  return database.runQuery(async (db) => {
    const timeZone = (await selectVenue(db, slot.venueId))?.timeZone ?? ports.device.getTimeZone();
    const candidates = dates
      .map((date) => ({ ...slot, date, timeZone }))
      .map((times) => ({ ...times, ...calculateInstants(times) }));
    const range = getNearbyRange(slot.date, dates.at(-1) ?? slot.date);
    const others = await selectBookingSummaries(db, matchAll(matchDateRange(range), matchNotCancelled()));
    return others.filter(
      (other) =>
        other.id !== slot.bookingId &&
        candidates.some((candidate) => areBookingsOverlapping(candidate, other)),
    );
  });
}
