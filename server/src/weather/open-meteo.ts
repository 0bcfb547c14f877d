import { z } from 'zod';

import { FORECAST_HOUR_COUNT, type ForecastSource } from './forecast';

/** Shorter than the app's 10 seconds, so that the app receives the error. */
const FORECAST_TIMEOUT_MS = 8000;

const responseSchema = z.object({
  hourly: z.object({
    time: z.array(z.number()).nonempty(),
    temperature_2m: z.array(z.number().nullable()),
    precipitation_probability: z.array(z.number().nullable()),
  }),
});

/** Reads forecasts from the Open-Meteo instance at `baseUrl`. */
export function createOpenMeteoSource(baseUrl: string): ForecastSource {
  return async ({ lat, lng }) => {
    const query = new URLSearchParams({
      latitude: String(lat),
      longitude: String(lng),
      hourly: 'temperature_2m,precipitation_probability',
      temperature_unit: 'fahrenheit',
      timeformat: 'unixtime',
      forecast_hours: String(FORECAST_HOUR_COUNT),
    });
    const response = await fetch(`${baseUrl.replace(/\/$/, '')}/v1/forecast?${query}`, {
      signal: AbortSignal.timeout(FORECAST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) {
      // The log keeps an error's code and drops its message.
      throw Object.assign(new Error(`Open-Meteo refused the request: ${body}`), {
        code: `HTTP_${response.status}`,
      });
    }
    const { hourly } = responseSchema.parse(JSON.parse(body));
    return hourly.time.map((timeSeconds, index) => ({
      timeMs: timeSeconds * 1000,
      tempF: hourly.temperature_2m[index] ?? null,
      rainChancePercent: hourly.precipitation_probability[index] ?? null,
    }));
  };
}
