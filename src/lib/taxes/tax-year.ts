import { type CalendarDate, getYear } from '../calendar-date';

/** Reads a route's `year` parameter. Without a valid one, it is the year of `today`. */
export function parseYearParameter(text: string | undefined, today: CalendarDate): number {
  return text && /^[12]\d{3}$/.test(text) ? Number(text) : getYear(today);
}
