import type { BookingInstants, BookingTimes } from './booking-times';
import { getTimeInTimeZone, type WallTime } from './calendar-date';
import { convertFromMiles, type DeviceLocale } from './locale';
import { joinParts } from './text';

export const MASKED_AMOUNT = '••••';

export interface FormatOptions extends Omit<DeviceLocale, 'firstWeekday'> {
  isPrivacyModeOn: boolean;
  deviceTimeZone: string;
}

export type Formatter = ReturnType<typeof createFormatter>;

type ZonedTimes = Pick<BookingTimes & BookingInstants, 'startTime' | 'endTime' | 'timeZone' | 'startsAtMs'>;

/** Creates the functions that display amounts, times and units as the user's settings require. */
export function createFormatter(options: FormatOptions) {
  function createCurrencyFormat(fractionDigits: number) {
    return new Intl.NumberFormat(options.languageTag, {
      style: 'currency',
      currency: options.currencyCode,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  }
  const wholeFormat = createCurrencyFormat(0);
  const exactFormat = createCurrencyFormat(2);
  const distanceFormat = new Intl.NumberFormat(options.languageTag, { maximumFractionDigits: 1 });
  const distanceSymbol = options.distanceUnit === 'miles' ? 'mi' : 'km';

  function formatCents(amountCents: number, numberFormat: Intl.NumberFormat): string {
    if (options.isPrivacyModeOn) return MASKED_AMOUNT;
    return (amountCents < 0 ? '−' : '') + numberFormat.format(Math.abs(amountCents) / 100);
  }

  /** "$600" or "−$32.48". */
  function formatAmount(amountCents: number): string {
    return formatCents(amountCents, amountCents % 100 === 0 ? wholeFormat : exactFormat);
  }

  /** "$600.00". */
  function formatExactAmount(amountCents: number): string {
    return formatCents(amountCents, exactFormat);
  }

  /** "+$50" or "−$240". */
  function formatSignedAmount(amountCents: number): string {
    return (amountCents > 0 && !options.isPrivacyModeOn ? '+' : '') + formatAmount(amountCents);
  }

  function formatTime(time: WallTime): string {
    if (options.uses24HourClock) return time;
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
  }

  /** "8:00–11:00 PM" or "9:00 PM–1:00 AM". */
  function formatTimeRange(startTime: WallTime | null, endTime: WallTime | null): string {
    if (!startTime) return endTime ? `Until ${formatTime(endTime)}` : '';
    if (!endTime) return formatTime(startTime);
    const isSameHalfDay = startTime < endTime && (startTime >= '12:00' || endTime < '12:00');
    const startText = isSameHalfDay ? formatTime(startTime).replace(/ [AP]M$/, '') : formatTime(startTime);
    return `${startText}–${formatTime(endTime)}`;
  }

  /** "CDT" when clocks in `timeZone` differ from the phone's at `instantMs`, else "". */
  function formatForeignZone(instantMs: number, timeZone: string): string {
    if (timeZone === options.deviceTimeZone) return '';
    const isSameTime =
      getTimeInTimeZone(instantMs, timeZone) === getTimeInTimeZone(instantMs, options.deviceTimeZone);
    if (isSameTime) return '';
    const dateAndZone = new Date(instantMs).toLocaleDateString('en-US', { timeZone, timeZoneName: 'short' });
    return dateAndZone.replace(/^.*\s/, '');
  }

  /** Venue time, with the zone's abbreviation when the phone is elsewhere. "" for a booking without times. */
  function formatBookingTimes(booking: ZonedTimes): string {
    const range = formatTimeRange(booking.startTime, booking.endTime);
    return range && joinParts([range, formatForeignZone(booking.startsAtMs, booking.timeZone)], ' ');
  }

  function formatDistance(distanceMiles: number): string {
    return `${distanceFormat.format(convertFromMiles(distanceMiles, options.distanceUnit))} ${distanceSymbol}`;
  }

  function formatTemperature(fahrenheit: number): string {
    return options.temperatureUnit === 'fahrenheit'
      ? `${Math.round(fahrenheit)}°F`
      : `${Math.round(((fahrenheit - 32) * 5) / 9)}°C`;
  }

  return {
    currencySymbol: wholeFormat.format(0).replace(/[\p{Nd}\s]/gu, ''),
    distanceSymbol,
    formatAmount,
    formatExactAmount,
    formatSignedAmount,
    formatTime,
    formatForeignZone,
    formatBookingTimes,
    formatDistance,
    formatTemperature,
  };
}
