import type { Band } from '@/lib/band';
import { type BookingInput, DEFAULT_BOOKING_INPUT, getBookingInput } from '@/lib/booking-input';
import type { CutTerms } from '@/lib/cuts';
import type { EntryInput } from '@/lib/entry-form';
import { requireRecord } from '@/lib/errors';
import type { BookingPayment } from '@/lib/payment';
import type { VenueInput } from '@/lib/venue';
import { saveBand } from '@/services/bands';
import { type BookingView, getBookingView } from '@/services/bookings/booking-view';
import { createBooking, editBooking } from '@/services/bookings/save-booking';
import type { ServiceContext } from '@/services/context';
import { saveBookingPayment } from '@/services/money/booking-payments';
import { saveEntry } from '@/services/money/entries';
import { createPerson } from '@/services/people';
import { createVenue } from '@/services/venues';

import { TODAY } from './fakes/device';

// `build…` returns a value with defaults. `add…` stores a record through the app's own service.

export function buildVenueInput(overrides: Partial<VenueInput> = {}): VenueInput {
  return {
    name: 'The Lantern Room',
    address: '',
    isOutdoor: false,
    status: 'potential',
    typicalPayCents: null,
    notes: '',
    ...overrides,
  };
}

export function addVenue(context: ServiceContext, overrides: Partial<VenueInput> = {}) {
  return createVenue(context, buildVenueInput(overrides));
}

export function addPerson(context: ServiceContext, name = 'Dana Reyes') {
  return createPerson(context, { name, phone: '', email: '' });
}

/** Adds "The Night Owls" with the members Dana Reyes and Marcus Oyelaran. */
export async function addBand(
  context: ServiceContext,
  { shareBasisPoints = 2_000, isSplitEvenly = false } = {},
): Promise<Band> {
  const people = [await addPerson(context, 'Dana Reyes'), await addPerson(context, 'Marcus Oyelaran')];
  const members = people.map((person) => ({
    personId: person.id,
    personName: person.name,
    shareBasisPoints,
  }));
  return saveBand(context, { name: 'The Night Owls', isSplitEvenly, members });
}

export function buildCutTerms(overrides: Partial<CutTerms> = {}): CutTerms {
  return { personId: 'person', shareBasisPoints: 2_000, amountCents: 0, isManual: false, ...overrides };
}

/** The fields that choosing `band` sets on a booking. */
export function getBandFields(band: Band): Partial<BookingInput> {
  const lineup = band.members.map(({ personId, shareBasisPoints }) =>
    buildCutTerms({ personId, shareBasisPoints }),
  );
  return { type: 'band', bandId: band.id, isSplitEvenly: band.isSplitEvenly, lineup };
}

/** A $500 solo gig on Saturday, June 19, 2027, 8:00–11:00 PM. */
export function buildBookingInput(overrides: Partial<BookingInput> = {}): BookingInput {
  return {
    ...DEFAULT_BOOKING_INPUT,
    date: '2027-06-19',
    startTime: '20:00',
    endTime: '23:00',
    payCents: 50_000,
    ...overrides,
  };
}

export async function reloadBooking(context: ServiceContext, { id }: { id: string }): Promise<BookingView> {
  return requireRecord(await getBookingView(context, id), 'gig');
}

/** Also adds a venue, unless `overrides` names one. */
export async function addBooking(
  context: ServiceContext,
  overrides: Partial<BookingInput> = {},
): Promise<BookingView> {
  const venueId = overrides.venueId ?? (await addVenue(context)).id;
  return reloadBooking(context, {
    id: await createBooking(context, buildBookingInput({ ...overrides, venueId })),
  });
}

/** A booking of a new band whose two members get 20% each. */
export async function addBandBooking(
  context: ServiceContext,
  overrides: Partial<BookingInput> = {},
): Promise<BookingView> {
  return addBooking(context, { ...getBandFields(await addBand(context)), ...overrides });
}

export async function changeBooking(
  context: ServiceContext,
  booking: BookingView,
  changes: Partial<BookingInput>,
): Promise<BookingView> {
  await editBooking(context, booking.id, { ...getBookingInput(booking), ...changes });
  return reloadBooking(context, booking);
}

/** A $25 expense for supplies, today. */
export function buildEntryInput(overrides: Partial<EntryInput> = {}): EntryInput {
  return {
    kind: 'expense',
    date: TODAY,
    bookingId: null,
    bandId: null,
    incomeType: 'other',
    method: 'cash',
    amountCents: 2_500,
    isRefund: false,
    category: 'supplies',
    vendor: '',
    note: '',
    distance: 0,
    isRoundTrip: false,
    destination: '',
    receiptPhotoId: null,
    ...overrides,
  };
}

/** Returns the entry's id. */
export function addEntry(context: ServiceContext, overrides: Partial<EntryInput> = {}): Promise<string> {
  return saveEntry(context, buildEntryInput(overrides));
}

/** The default is the whole pay, in cash, on the gig's date. */
export async function addBookingPayment(
  context: ServiceContext,
  booking: BookingView,
  overrides: Partial<BookingPayment> = {},
) {
  const payment: BookingPayment = {
    id: context.ports.device.createId(),
    bookingId: booking.id,
    date: booking.date,
    amountCents: booking.payCents,
    method: 'cash',
    ...overrides,
  };
  await saveBookingPayment(context, payment);
  return payment;
}
