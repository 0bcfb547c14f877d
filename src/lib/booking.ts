import type { BookingInstants, BookingTimes } from './booking-times';
import type { CalendarDate } from './calendar-date';
import type { CutDetail, PaySplit } from './cuts';
import type { MoneyEntry } from './money-entry';
import type { BookingPayment } from './payment';

export const BOOKING_TYPES = ['solo', 'duo', 'band'] as const;
export type BookingType = (typeof BOOKING_TYPES)[number];

export const BOOKING_TYPE_LABELS: Record<BookingType, string> = { solo: 'Solo', duo: 'Duo', band: 'Band' };

export const BOOKING_STATUSES = ['booked', 'completed', 'cancelled'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const BOOKING_STATUS_LABELS: Record<BookingStatus, string> = {
  booked: 'Booked',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const BOOKING_REMINDER_KINDS = ['dayOf', 'arrival', 'leaveNow', 'wrapUp'] as const;
export type BookingReminderKind = (typeof BOOKING_REMINDER_KINDS)[number];

export const CALENDAR_FIELDS = ['title', 'venue', 'times', 'pay', 'notes'] as const;
export type CalendarField = (typeof CALENDAR_FIELDS)[number];

/** Whether a change to a booking in a series also applies to the later ones. */
export type SeriesScope = 'single' | 'following';

export interface Booking extends BookingTimes, BookingInstants, PaySplit {
  id: string;
  venueId: string;
  title: string;
  clientName: string;
  notes: string;
  type: BookingType;
  bandId: string | null;
  /** The rate in force: the override, or the default rate that was last applied. */
  commissionBasisPoints: number;
  hasCommissionOverride: boolean;
  /** Null follows the venue. */
  outdoorOverride: boolean | null;
  status: BookingStatus;
  seriesId: string | null;
  reminderKinds: BookingReminderKind[];
  /** The device calendar that holds the booking's event, or null when it is not exported. */
  calendarId: string | null;
  calendarFields: CalendarField[];
}

/** A booking with the names that a list row displays. */
export interface BookingSummary extends Booking {
  venueName: string;
  bandName: string | null;
}

/** A booking with every record that its totals derive from. */
export interface BookingDetail extends BookingSummary {
  cuts: CutDetail[];
  payments: BookingPayment[];
  entries: MoneyEntry[];
  /** The due date of the booking's latest sent invoice. */
  invoiceDueDate: CalendarDate | null;
}

export function getBookingName(booking: Pick<BookingSummary, 'title' | 'venueName'>): string {
  return booking.title || booking.venueName;
}

export function isBookingOutdoor(booking: Booking, venue: { isOutdoor: boolean }): boolean {
  return booking.outdoorOverride ?? venue.isOutdoor;
}

/** From then on, the booking's pay is owed to the user and its cuts to the lineup. */
export function hasBookingStarted(booking: Booking, nowMs: number): boolean {
  return booking.status === 'completed' || (booking.status === 'booked' && booking.startsAtMs <= nowMs);
}
