import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

/** False for text that names no zone, and for a zone that is newer than the phone's time zone database. */
export function isTimeZoneSupported(timeZone: string): boolean {
  return !Number.isNaN(getTimezoneOffset(timeZone));
}
