import { deleteForecastsBefore, type ForecastKey, selectForecast, upsertForecast } from '@/db/travel';
import { type Booking, isBookingOutdoor } from '@/lib/booking';
import { DAY_MS } from '@/lib/calendar-date';
import { getCoordinates } from '@/lib/coordinates';
import { type Forecast, getShowtimeMs, isInForecastRange } from '@/lib/travel/forecast';
import type { Venue } from '@/lib/venue';

import { fetchWeather } from '../api/travel';
import type { ServiceContext } from '../context';
import { getFailureOutcome, type RefreshOutcome, throttleRefresh } from './refresh-throttle';

type BookingAtVenue = Booking & { venue: Venue };

/** Returns null for a booking that is indoors, beyond the forecast or at a venue without a pin. */
function getForecastKey({ ports }: ServiceContext, booking: BookingAtVenue): ForecastKey | null {
  const coordinates = getCoordinates(booking.venue);
  if (!coordinates || !isBookingOutdoor(booking, booking.venue)) return null;
  const showtimeMs = getShowtimeMs(booking);
  return isInForecastRange(showtimeMs, ports.device.getNowMs())
    ? { id: booking.id, ...coordinates, showtimeMs }
    : null;
}

/** The last forecast that was fetched for the booking's current place and showtime. */
export async function getStoredForecast(
  context: ServiceContext,
  booking: BookingAtVenue,
): Promise<Forecast | null> {
  const key = getForecastKey(context, booking);
  return key && context.database.runQuery((db) => selectForecast(db, key));
}

async function downloadForecast(context: ServiceContext, key: ForecastKey): Promise<RefreshOutcome> {
  const nowMs = context.ports.device.getNowMs();
  try {
    // The server keeps no past hours, so a show that has started gets the current one.
    const { tempF, rainChance } = await fetchWeather(context, key, Math.max(key.showtimeMs, nowMs));
    await context.database.runTransaction(async (db) => {
      await deleteForecastsBefore(db, nowMs - DAY_MS);
      await upsertForecast(db, {
        ...key,
        temperatureFahrenheit: tempF,
        rainChancePercent: rainChance,
        fetchedAtMs: nowMs,
      });
    }, 'device');
    return 'refreshed';
  } catch (error) {
    return getFailureOutcome(error);
  }
}

/** A failure leaves the stored forecast in place. */
export async function refreshForecast(
  context: ServiceContext,
  booking: BookingAtVenue,
): Promise<RefreshOutcome> {
  const key = getForecastKey(context, booking);
  return key ? throttleRefresh(context, ['forecast', key], () => downloadForecast(context, key)) : 'skipped';
}
