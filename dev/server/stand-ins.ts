import { calculateDistanceKm } from '../../server/src/coordinates';
import { type Router } from '../../server/src/routing/router';
import { HOUR_MS } from '../../server/src/time';
import { FORECAST_HOUR_COUNT, type ForecastSource } from '../../server/src/weather/forecast';

const DETOUR_FACTOR = 1.3;
const SPEED_KM_PER_HOUR = 60;

/** Estimates from the straight line, and has no streets to draw. */
export const straightLineRouter: Router = {
  async getDriveTime(from, to) {
    const distanceKm = calculateDistanceKm(from, to) * DETOUR_FACTOR;
    return {
      seconds: Math.round((distanceKm / SPEED_KM_PER_HOUR) * 3600),
      distanceMeters: Math.round(distanceKm * 1000),
    };
  },
  async getStreetTile() {
    return Buffer.alloc(0);
  },
};

/** Generates weather that is warmest at 3 PM and near the equator, with rain every few days. */
export const generateForecast: ForecastSource = async ({ lat, lng }) => {
  const currentHour = Math.floor(Date.now() / HOUR_MS);
  return Array.from({ length: FORECAST_HOUR_COUNT }, (_, index) => {
    const hour = currentHour + index;
    const solarHour = hour + lng / 15;
    return {
      timeMs: hour * HOUR_MS,
      tempF: 95 - 0.8 * Math.abs(lat) + 9 * Math.cos(((solarHour - 15) * Math.PI) / 12),
      rainChancePercent: Math.max(0, 20 + 45 * Math.sin(hour / 17 + lat)),
    };
  });
};
