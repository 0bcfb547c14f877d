import { upsertMoneyEntries } from '@/db/money-entries';
import { shiftDate } from '@/lib/calendar-date';
import { buildMoneyEntry, type ExpenseCategory, GIG_TRIP_PURPOSE, type MoneyEntry } from '@/lib/money-entry';
import type { Venue } from '@/lib/venue';

import type { SampleBooking } from './bookings';
import type { Generation } from './generation';

const EXPENSES: { vendor: string; category: ExpenseCategory; maxCents: number; note: string }[] = [
  { vendor: 'Eastside Music', category: 'supplies', maxCents: 4_800, note: 'Strings and picks' },
  { vendor: 'Eastside Music', category: 'gear', maxCents: 26_000, note: '' },
  { vendor: 'Crossroads Diner', category: 'meals', maxCents: 4_200, note: 'Dinner on the road' },
  { vendor: 'Taquería El Faro', category: 'meals', maxCents: 3_100, note: '' },
  { vendor: 'Fourth Street Garage', category: 'parking', maxCents: 1_800, note: '' },
  { vendor: 'Inkwell Print Shop', category: 'advertising', maxCents: 9_000, note: 'Posters' },
  { vendor: 'Basement Studios', category: 'spaceRent', maxCents: 7_500, note: 'Rehearsal' },
  { vendor: 'Fret Doctor', category: 'repairs', maxCents: 14_000, note: 'Setup' },
  { vendor: 'Timberline Fuel', category: 'fuel', maxCents: 6_200, note: '' },
  { vendor: 'Seaview Motor Inn', category: 'travel', maxCents: 13_500, note: '' },
];
const INCOME_SOURCES = ['Merch', 'Guitar lessons', 'Streaming royalties', 'Session work'];

const HOME = { latitude: 45.45, longitude: -122.58 };
const ROAD_MILES_PER_DEGREE = 68;

function estimateRoundTripMiles({ latitude, longitude }: Venue): number {
  return (
    2 *
    Math.round(
      ROAD_MILES_PER_DEGREE * Math.hypot((latitude ?? 0) - HOME.latitude, (longitude ?? 0) - HOME.longitude),
    )
  );
}

function buildBookingEntries(
  { random }: Generation,
  { id: bookingId, date, venue }: SampleBooking,
): MoneyEntry[] {
  const trip = buildMoneyEntry({
    id: `trip-${bookingId}`,
    kind: 'mileage',
    bookingId,
    date,
    distanceMiles: estimateRoundTripMiles(venue),
    isRoundTrip: true,
    destination: venue.name,
    note: GIG_TRIP_PURPOSE,
  });
  const tips = buildMoneyEntry({
    id: `tips-${bookingId}`,
    kind: 'tip',
    bookingId,
    date,
    amountCents: random.getInteger(12, 140) * 100,
  });
  return [...(random.getBoolean(0.9) ? [trip] : []), ...(random.getBoolean(0.7) ? [tips] : [])];
}

function buildStandaloneEntry(
  { random, size, today, adjustName, adjustAmountCents }: Generation,
  index: number,
): MoneyEntry {
  const id = `entry-${index}`;
  const date = shiftDate(today, -random.getInteger(1, Math.round(size.yearCount * 365)));
  if (index % 6 === 5)
    return buildMoneyEntry({
      id,
      kind: 'income',
      date,
      vendor: random.pickItem(INCOME_SOURCES),
      amountCents: random.getInteger(4, 40) * 500,
    });

  const { vendor, category, maxCents, note } = random.pickItem(EXPENSES);
  const amountCents = adjustAmountCents(random.getInteger(Math.round(maxCents / 4), maxCents));
  return buildMoneyEntry({
    id,
    kind: 'expense',
    date,
    vendor: adjustName(vendor),
    category,
    note,
    amountCents,
  });
}

export async function generateEntries(
  generation: Generation,
  bookings: SampleBooking[],
): Promise<MoneyEntry[]> {
  const bookingEntries = bookings
    .filter((booking) => booking.status === 'completed')
    .flatMap((booking) => buildBookingEntries(generation, booking));
  const standaloneEntries = Array.from(
    { length: generation.size.entryCount - bookingEntries.length },
    (_, index) => buildStandaloneEntry(generation, index),
  );
  const entries = [...bookingEntries, ...standaloneEntries];
  await upsertMoneyEntries(generation.db, entries);
  return entries;
}
