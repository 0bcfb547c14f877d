import { matchAll, matchBookingIds, matchDateRange, matchNotCancelled } from '@/db/booking-conditions';
import { selectBookingSummaries } from '@/db/bookings';
import type { Db } from '@/db/database';
import { selectLastTripToVenue, selectMoneyEntry } from '@/db/money-entries';
import type { BookingSummary } from '@/lib/booking';
import { getEarlierDate, HOUR_MS, shiftDate } from '@/lib/calendar-date';
import { type EntryFormValues, getEntryFormValues } from '@/lib/entry-form';
import {
  buildMoneyEntry,
  GIG_TRIP_PURPOSE,
  MONEY_ENTRY_KINDS,
  type MoneyEntry,
  type MoneyEntryKind,
} from '@/lib/money-entry';

import { getToday, type ServiceContext } from '../context';
import { loadRouteDistanceMiles } from '../travel/route-distance';

/** The route parameters of a new entry. */
export type EntryDraftSource = { kind?: MoneyEntryKind; bookingId?: string };

/** Tips and miles that are logged this soon after a gig most likely belong to it. */
const RECENT_BOOKING_MS = 14 * HOUR_MS;

/**
 * The last trip logged to the venue, else a round trip over the route there. It has no distance when
 * that day's trip is already logged, as for the second show of a night.
 */
export async function loadSuggestedTrip(
  db: Db,
  { venueId, date }: Pick<BookingSummary, 'venueId' | 'date'>,
): Promise<Pick<MoneyEntry, 'distanceMiles' | 'isRoundTrip'>> {
  const lastTrip = await selectLastTripToVenue(db, venueId);
  if (lastTrip?.date === date) return { distanceMiles: 0, isRoundTrip: true };
  if (lastTrip) return { distanceMiles: lastTrip.distanceMiles, isRoundTrip: lastTrip.isRoundTrip };
  const routeMiles = (await loadRouteDistanceMiles(db, venueId)) ?? 0;
  return { distanceMiles: (2 * Math.round(routeMiles * 10)) / 10, isRoundTrip: true };
}

async function loadRecentBooking(context: ServiceContext, db: Db): Promise<BookingSummary | undefined> {
  const today = getToday(context);
  const nowMs = context.ports.device.getNowMs();
  const bookings = await selectBookingSummaries(
    db,
    matchAll(matchDateRange({ startDate: shiftDate(today, -1), endDate: today }), matchNotCancelled()),
    { isNewestFirst: true },
  );
  return bookings.find(
    (booking) =>
      (booking.arrivesAtMs ?? booking.startsAtMs) <= nowMs && nowMs < booking.endsAtMs + RECENT_BOOKING_MS,
  );
}

async function loadLinkedBooking(context: ServiceContext, db: Db, { kind, bookingId }: EntryDraftSource) {
  if (bookingId) return (await selectBookingSummaries(db, matchBookingIds([bookingId])))[0];
  return kind === 'tip' || kind === 'mileage' ? loadRecentBooking(context, db) : undefined;
}

/** Returns the values that a new entry's form opens with. */
export function getEntryDraft(context: ServiceContext, source: EntryDraftSource): Promise<EntryFormValues> {
  const today = getToday(context);
  const kind = MONEY_ENTRY_KINDS.find((knownKind) => knownKind === source.kind) ?? 'expense';
  return context.database.runQuery(async (db) => {
    const booking = await loadLinkedBooking(context, db, source);
    const bookingFields = booking && {
      ...(await loadSuggestedTrip(db, booking)),
      bookingId: booking.id,
      date: getEarlierDate(booking.date, today),
      destination: booking.venueName,
      note: kind === 'mileage' ? GIG_TRIP_PURPOSE : '',
    };
    const entry = buildMoneyEntry({ id: '', kind, date: today, isRoundTrip: true, ...bookingFields });
    return { ...getEntryFormValues(entry, context.settingsStore.getState().distanceUnit), incomeType: null };
  });
}

/** Returns null when the entry is gone or is a read-only commission entry. */
export async function getEntryFormValuesById(
  context: ServiceContext,
  id: string,
): Promise<EntryFormValues | null> {
  const entry = await context.database.runQuery((db) => selectMoneyEntry(db, id));
  return entry && !entry.isAutomatic
    ? getEntryFormValues(entry, context.settingsStore.getState().distanceUnit)
    : null;
}
