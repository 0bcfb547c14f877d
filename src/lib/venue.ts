import { z } from 'zod';

import type { CalendarDate } from './calendar-date';
import { createNameField, createTextField, notesField, optionalAmountField } from './fields';
import { formatAmountInput } from './money';

export const VENUE_STATUSES = ['potential', 'contacted', 'booked', 'completed'] as const;
export type VenueStatus = (typeof VENUE_STATUSES)[number];

export const VENUE_STATUS_LABELS: Record<VenueStatus, string> = {
  potential: 'Potential',
  contacted: 'Contacted',
  booked: 'Booked',
  completed: 'Completed',
};

export interface Venue {
  id: string;
  name: string;
  address: string;
  /** The coordinates and `timeZone` are null until the address is geocoded or a pin is placed. */
  latitude: number | null;
  longitude: number | null;
  timeZone: string | null;
  isOutdoor: boolean;
  status: VenueStatus;
  typicalPayCents: number | null;
  lastOutreachDate: CalendarDate | null;
  outreachReminderDate: CalendarDate | null;
  notes: string;
  isArchived: boolean;
  createdAtMs: number;
}

export interface VenueSummary extends Venue {
  nextBookingDate: CalendarDate | null;
  lastCompletedDate: CalendarDate | null;
  completedBookingCount: number;
}

export type VenueSort = 'name' | 'newestOutreach' | 'oldestOutreach';

export interface VenueFilter {
  searchText: string;
  status: VenueStatus | null;
  isArchived: boolean;
  sort: VenueSort;
}

export const DEFAULT_VENUE_FILTER: VenueFilter = {
  searchText: '',
  status: null,
  isArchived: false,
  sort: 'name',
};

const MAX_ADDRESS_LENGTH = 300;

export const venueFormSchema = z.object({
  name: createNameField('Give the venue a name.'),
  address: createTextField(MAX_ADDRESS_LENGTH),
  isOutdoor: z.boolean(),
  status: z.enum(VENUE_STATUSES),
  typicalPayCents: optionalAmountField,
  notes: notesField,
});

export type VenueFormValues = z.input<typeof venueFormSchema>;
export type VenueInput = z.output<typeof venueFormSchema>;

export function getVenueFormValues(venue: Partial<Venue>): VenueFormValues {
  return {
    name: venue.name ?? '',
    address: venue.address ?? '',
    isOutdoor: venue.isOutdoor ?? false,
    status: venue.status ?? 'potential',
    typicalPayCents: formatAmountInput(venue.typicalPayCents ?? null),
    notes: venue.notes ?? '',
  };
}

const UNKNOWN_LOCATION = { latitude: null, longitude: null, timeZone: null };

export function buildVenue(id: string, input: VenueInput, createdAtMs: number): Venue {
  return {
    id,
    ...input,
    ...UNKNOWN_LOCATION,
    lastOutreachDate: null,
    outreachReminderDate: null,
    isArchived: false,
    createdAtMs,
  };
}

/** A changed address clears the location that was derived from the previous one. */
export function applyVenueInput(venue: Venue, input: VenueInput): Venue {
  return { ...venue, ...input, ...(input.address !== venue.address && UNKNOWN_LOCATION) };
}

const STREET_OR_UNIT = /\d|^(suite|ste|unit|apt|floor)\b/i;

/** "418 Mill Street, Salem, OR" gives "Salem". An address with no recognizable town is returned whole. */
export function getTown(address: string): string {
  const parts = address.split(/\s*[,\n]\s*/);
  return parts.find((part) => part.length > 2 && !STREET_OR_UNIT.test(part)) ?? address;
}

/** The status after one of the venue's bookings was completed, cancelled, deleted or moved elsewhere. */
export function getStatusAfterBookingClosed(
  status: VenueStatus,
  bookingCounts: { booked: number; completed: number },
  wasCompleted: boolean,
): VenueStatus {
  if (bookingCounts.booked > 0 || (status !== 'booked' && !wasCompleted)) return status;
  return bookingCounts.completed > 0 ? 'completed' : 'contacted';
}

/** What the phone's maps app searches for. */
export function getVenueDestination(venue: Venue): string {
  return venue.address || venue.name;
}
