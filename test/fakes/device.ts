import { randomUUID } from 'node:crypto';

import type { DeviceLocale } from '@/lib/locale';
import type { Device } from '@/ports/device';

/** Tests run at noon on this Friday, in Los Angeles. */
export const TODAY = '2027-06-11';
export const NOW_MS = Date.parse(`${TODAY}T12:00:00-07:00`);
export const TIME_ZONE = 'America/Los_Angeles';

export const US_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  currencyCode: 'USD',
  distanceUnit: 'miles',
  temperatureUnit: 'fahrenheit',
  uses24HourClock: false,
  firstWeekday: 0,
};

/** A test can assign the three fields. */
export interface FakeDevice extends Device {
  nowMs: number;
  timeZone: string;
  locale: DeviceLocale;
}

export function createFakeDevice(): FakeDevice {
  const device: FakeDevice = {
    nowMs: NOW_MS,
    timeZone: TIME_ZONE,
    locale: US_LOCALE,
    createId: () => randomUUID(),
    getNowMs: () => device.nowMs,
    getTimeZone: () => device.timeZone,
    getLocale: () => device.locale,
  };
  return device;
}
