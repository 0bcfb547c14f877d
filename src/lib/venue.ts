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

export const MATCH_PRECISIONS = ['address', 'place', 'street', 'postcode', 'town'] as const;

/** What the geocoder matched, or `manual` for a pin that the user placed. */
export type PinPrecision = (typeof MATCH_PRECISIONS)[number] | 'manual';

/** Every field is null until the address is geocoded or a pin is placed. */
export interface VenueLocation {
  latitude: number | null;
  longitude: number | null;
  timeZone: string | null;
  pinPrecision: PinPrecision | null;
  /** When the current address was geocoded, with or without a match, or pinned by the user. */
  locatedAtMs: number | null;
}

export interface Venue extends VenueLocation {
  id: string;
  name: string;
  address: string;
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

export const UNKNOWN_LOCATION: VenueLocation = {
  latitude: null,
  longitude: null,
  timeZone: null,
  pinPrecision: null,
  locatedAtMs: null,
};

/** Whether the pin marks only the venue's street, ZIP code or town. */
export function isPinApproximate({ pinPrecision }: Pick<VenueLocation, 'pinPrecision'>): boolean {
  return pinPrecision === 'street' || pinPrecision === 'postcode' || pinPrecision === 'town';
}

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

/** A changed address clears a geocoded location. A manual pin is kept, until the user checks it. */
export function applyVenueInput(venue: Venue, input: VenueInput): Venue {
  if (input.address === venue.address) return { ...venue, ...input };
  if (venue.pinPrecision === 'manual') return { ...venue, ...input, locatedAtMs: null };
  return { ...venue, ...input, ...UNKNOWN_LOCATION };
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

/** What the phone's maps app searches for: a manual pin, unless the address changed after it was placed. */
export function getVenueDestination(venue: Venue): string {
  const hasCurrentManualPin = venue.pinPrecision === 'manual' && venue.locatedAtMs !== null;
  if (hasCurrentManualPin) return `${venue.latitude},${venue.longitude}`;
  return venue.address || venue.name;
}
