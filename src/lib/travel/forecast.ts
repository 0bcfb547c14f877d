import { type BookingInstants, type BookingTimes, getInstantMs } from '../booking-times';
import { DAY_MS } from '../calendar-date';
import { getArrival } from './drive';

export const FORECAST_DAY_COUNT = 16;

/** The hour that is forecast for a booking without times. */
export const DEFAULT_FORECAST_TIME = '15:00';

export interface Forecast {
  temperatureFahrenheit: number;
  rainChancePercent: number;
  fetchedAtMs: number;
}

export function getShowtimeMs(booking: BookingTimes & BookingInstants): number {
  return getArrival(booking)
    ? booking.startsAtMs
    : getInstantMs(booking.date, DEFAULT_FORECAST_TIME, booking.timeZone);
}

export function isInForecastRange(showtimeMs: number, nowMs: number): boolean {
  return showtimeMs <= nowMs + FORECAST_DAY_COUNT * DAY_MS;
}
