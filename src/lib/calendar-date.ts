import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

/** "2027-03-01". It has no time zone, and string order is date order. */
export type CalendarDate = string;

/** "2027-03". */
export type CalendarMonth = string;

/** "20:30". */
export type WallTime = string;

/** Both ends are included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns local midnight of `date`, for calendar arithmetic and formatting only. */
export function toLocalDate(date: CalendarDate | CalendarMonth): Date {
  return parseISO(date);
}

export function toCalendarDate(localDate: Date): CalendarDate {
  return formatISO(localDate, { representation: 'date' });
}

export function getDateInTimeZone(instantMs: number, timeZone: string): CalendarDate {
  return toCalendarDate(toZonedTime(instantMs, timeZone));
}

export function getTimeInTimeZone(instantMs: number, timeZone: string): WallTime {
  return lightFormat(toZonedTime(instantMs, timeZone), 'HH:mm');
}

export function shiftDate(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

export function getYear(date: CalendarDate | CalendarMonth): number {
  return Number(date.slice(0, 4));
}

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

export function shiftMonth(month: CalendarMonth, monthCount: number): CalendarMonth {
  return getMonth(toCalendarDate(addMonths(toLocalDate(month), monthCount)));
}

export function getMonthRange(month: CalendarMonth): DateRange {
  return { startDate: `${month}-01`, endDate: toCalendarDate(lastDayOfMonth(toLocalDate(month))) };
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function isDateInRange(date: CalendarDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function getEarlierDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first < second ? first : second;
}
