import { upsertCuts } from '@/db/cuts';
import type { Band } from '@/lib/band';
import type { Booking, BookingStatus } from '@/lib/booking';
import { buildCuts } from '@/lib/booking-cuts';
import { type BookingInput, buildBooking, DEFAULT_BOOKING_INPUT } from '@/lib/booking-input';
import { shiftDate, toLocalDate } from '@/lib/calendar-date';
import type { Cut } from '@/lib/cuts';
import type { Venue } from '@/lib/venue';
import { markVenueBooked } from '@/services/bookings/venue-status';
import { writeBookings } from '@/services/bookings/write-bookings';

import type { Generation } from './generation';
import { getCyclicItem } from './random';
import { FOLLOW_UP_VENUE_ID } from './venues';

export const SAMPLE_COMMISSION_BASIS_POINTS = 1_000;
const FUTURE_DAY_COUNT = 100;
const SATURDAY = 6;

const EVENING = { arrivalTime: '18:30', startTime: '20:00', endTime: '23:00' };
const AFTERNOON = { arrivalTime: '13:00', startTime: '14:00', endTime: '17:00' };
const DINNER = { arrivalTime: '18:00', startTime: '19:00', endTime: '22:00' };
const LATE_NIGHT = { arrivalTime: '19:30', startTime: '21:00', endTime: '01:00' };

export type SampleBooking = Booking & { cuts: Cut[]; venue: Venue };

interface BookingPlan {
  id: string;
  venue: Venue;
  band: Band | undefined;
  dayOffset: number;
  status: BookingStatus;
  fields: Partial<BookingInput> & { payCents: number };
}

/** The gigs that put every state on Home. Tests and screenshots open them by id. */
function planFeaturedBookings(venues: Venue[], [band]: Band[]): BookingPlan[] {
  const weddingFields = {
    ...DINNER,
    payCents: 240_000,
    title: 'Lee wedding',
    clientName: 'Morgan Lee',
    notes: 'First dance at 7:30. Black tie.',
  };
  return [
    {
      id: 'booking-tonight',
      venue: getCyclicItem(venues, 0),
      band,
      dayOffset: 0,
      status: 'booked',
      fields: { ...EVENING, payCents: 60_000 },
    },
    {
      id: 'booking-winery',
      venue: getCyclicItem(venues, 2),
      band: undefined,
      dayOffset: 2,
      status: 'booked',
      fields: { ...AFTERNOON, payCents: 35_000 },
    },
    {
      id: 'booking-wedding',
      venue: getCyclicItem(venues, 3),
      band,
      dayOffset: 8,
      status: 'booked',
      fields: weddingFields,
    },
    {
      id: 'booking-unwrapped',
      venue: getCyclicItem(venues, 4),
      band,
      dayOffset: -2,
      status: 'booked',
      fields: { ...DINNER, payCents: 45_000 },
    },
    {
      id: 'booking-overdue',
      venue: getCyclicItem(venues, 6),
      band,
      dayOffset: -20,
      status: 'completed',
      fields: { ...DINNER, payCents: 80_000 },
    },
  ];
}

function planRandomBooking(
  { random, size, today }: Generation,
  venues: Venue[],
  bands: Band[],
  index: number,
): BookingPlan {
  const venueIndex = random.getInteger(0, venues.length - 1);
  const venue = getCyclicItem(venues, venueIndex);
  const hasOnlyPastGigs = venue.id === FOLLOW_UP_VENUE_ID || venueIndex % 4 === 1;
  const anyDayOffset = random.getInteger(
    -Math.round(size.yearCount * 365),
    hasOnlyPastGigs ? -30 : FUTURE_DAY_COUNT,
  );
  const weekendDayOffset =
    anyDayOffset +
    SATURDAY -
    toLocalDate(shiftDate(today, anyDayOffset)).getDay() +
    random.pickItem([-2, -1, -1, 0, 0, 1]);
  // The days around today belong to the featured bookings.
  const dayOffset = Math.abs(weekendDayOffset) <= 2 ? weekendDayOffset - 7 : weekendDayOffset;
  const band = random.getBoolean(0.55) ? random.pickItem(bands) : undefined;
  const payCents = (venue.typicalPayCents ?? 0) + (band ? 25_000 : 0);
  const activeStatus = dayOffset < 0 ? 'completed' : 'booked';
  return {
    id: `booking-${index}`,
    venue,
    band,
    dayOffset,
    status: random.getBoolean(0.03) ? 'cancelled' : activeStatus,
    fields: {
      ...random.pickItem([EVENING, AFTERNOON, DINNER, LATE_NIGHT]),
      payCents,
      commissionOverrideBasisPoints: random.getBoolean(0.7) ? 0 : null,
    },
  };
}

function buildSampleBooking({ today, adjustAmountCents }: Generation, plan: BookingPlan): SampleBooking {
  const { id, venue, band, status, fields } = plan;
  const input: BookingInput = {
    ...DEFAULT_BOOKING_INPUT,
    ...fields,
    ...(band && {
      type: band.members.length === 1 ? 'duo' : 'band',
      bandId: band.id,
      isSplitEvenly: band.isSplitEvenly,
      lineup: band.members.map((member) => ({ ...member, amountCents: 0, isManual: false })),
    }),
    venueId: venue.id,
    date: shiftDate(today, plan.dayOffset),
    payCents: adjustAmountCents(fields.payCents),
  };
  const booking = buildBooking(input, {
    id,
    status,
    seriesId: null,
    timeZone: venue.timeZone ?? 'UTC',
    fallbackCommissionBasisPoints: SAMPLE_COMMISSION_BASIS_POINTS,
  });
  let cutCount = 0;
  return { ...booking, venue, cuts: buildCuts(booking, input.lineup, [], () => `cut-${id}-${cutCount++}`) };
}

export async function generateBookings(
  generation: Generation,
  venues: Venue[],
  bands: Band[],
): Promise<SampleBooking[]> {
  const { db, size } = generation;
  const playedVenues = venues.filter(
    (venue) => venue.status === 'completed' || venue.id === FOLLOW_UP_VENUE_ID,
  );
  const featuredPlans = planFeaturedBookings(venues, bands);
  const randomPlans = Array.from({ length: size.bookingCount - featuredPlans.length }, (_, index) =>
    planRandomBooking(generation, playedVenues, bands, index),
  );
  const bookings = [...featuredPlans, ...randomPlans].map((plan) => buildSampleBooking(generation, plan));
  const bookedVenueIds = new Set(
    bookings.filter((booking) => booking.status === 'booked').map((booking) => booking.venueId),
  );

  await writeBookings(
    db,
    bookings.map((booking) => ({ ...booking, payments: [] })),
  );
  await upsertCuts(
    db,
    bookings.flatMap((booking) => booking.cuts),
  );
  for (const venueId of bookedVenueIds) await markVenueBooked(db, venueId);
  return bookings;
}
