import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';

import type { Device } from '@/ports/device';

export const device: Device = {
  createId: () => randomUUID(),
  getNowMs: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getLocale() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTag: locale.languageTag,
      currencyCode: locale.currencyCode ?? 'USD',
      distanceUnit: locale.measurementSystem === 'metric' ? 'kilometers' : 'miles',
      temperatureUnit: locale.temperatureUnit ?? 'fahrenheit',
      uses24HourClock: calendar.uses24hourClock ?? false,
      // expo-localization numbers Sunday as 1.
      firstWeekday: (calendar.firstWeekday ?? 1) - 1,
    };
  },
};
