import { device as phoneDevice } from '@/adapters/device';
import type { Device } from '@/ports/device';

/** A browser reports no currency, units or first weekday, so the preview is a phone in the United States. */
export const device: Device = {
  ...phoneDevice,
  getLocale: () => ({
    languageTag: 'en-US',
    currencyCode: 'USD',
    distanceUnit: 'miles',
    temperatureUnit: 'fahrenheit',
    uses24HourClock: false,
    firstWeekday: 0,
  }),
};
