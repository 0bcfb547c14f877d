import { type Coordinate } from '../coordinates';
import { ApiError } from '../http/api-error';
import { HOUR_MS } from '../time';

export const FORECAST_HOUR_COUNT = 16 * 24;

export interface ForecastHour {
  timeMs: number;
  tempF: number | null;
  /** The probability of precipitation during the hour that ends at `timeMs`. */
  rainChancePercent: number | null;
}

/** Returns `FORECAST_HOUR_COUNT` hours, starting with the current one. */
export type ForecastSource = (coordinate: Coordinate) => Promise<ForecastHour[]>;

/** Returns the temperature of the hour nearest to `atMs`, and the rain chance of the hour that contains it. */
export function selectWeather(hours: ForecastHour[], atMs: number) {
  const nearestHour = hours.find(({ timeMs }) => Math.abs(timeMs - atMs) <= HOUR_MS / 2);
  const nextHour = hours.find(({ timeMs }) => timeMs > atMs && timeMs - atMs <= HOUR_MS);
  if (!nearestHour || !nextHour) {
    throw new ApiError('forecast_out_of_range', '"at" must be between the current hour and 16 days ahead.');
  }
  if (nearestHour.tempF === null || nextHour.rainChancePercent === null) {
    throw new ApiError('forecast_unavailable', 'The forecast has no value for "at".');
  }
  return { tempF: Math.round(nearestHour.tempF), rainChance: Math.round(nextHour.rainChancePercent) };
}
