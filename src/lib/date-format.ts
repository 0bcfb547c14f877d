import { format } from 'date-fns/format';

import {
  type CalendarDate,
  type CalendarMonth,
  countDaysBetween,
  getYear,
  toLocalDate,
  type WallTime,
} from './calendar-date';

const DATE_PATTERNS = {
  weekday: 'EEE',
  monthDay: 'MMM d',
  monthDayYear: 'MMM d, yyyy',
  weekdayMonthDay: 'EEE, MMM d',
  weekdayMonthDayYear: 'EEE, MMM d, yyyy',
  longWeekdayMonthDay: 'EEEE, MMMM d',
  shortMonth: 'MMM',
  month: 'MMMM',
  monthYear: 'MMMM yyyy',
};

export function formatDate(date: CalendarDate | CalendarMonth, style: keyof typeof DATE_PATTERNS): string {
  return format(toLocalDate(date), DATE_PATTERNS[style]);
}

/** "Jun 11", with the year when it differs from that of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, getYear(date) === getYear(today) ? 'monthDay' : 'monthDayYear');
}

/** "Fri, Jun 11", with the year when it differs from that of `today`. */
export function formatWeekdayDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, getYear(date) === getYear(today) ? 'weekdayMonthDay' : 'weekdayMonthDayYear');
}

/** "today", "tomorrow", "yesterday", "14 days ago" within a month, else the short date. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return 'today';
  if (dayOffset === 1) return 'tomorrow';
  if (dayOffset === -1) return 'yesterday';
  if (dayOffset < 0 && dayOffset >= -30) return `${-dayOffset} days ago`;
  return formatShortDate(date, today);
}

const EVENING_START_TIME = '17:00';

/** "Tonight", "Today", "Tomorrow" or the date, for a booking that has not ended. */
export function formatBookingDay(
  booking: { date: CalendarDate; startTime: WallTime | null },
  today: CalendarDate,
): string {
  const dayOffset = countDaysBetween(today, booking.date);
  if (dayOffset <= 0)
    return booking.startTime && booking.startTime >= EVENING_START_TIME ? 'Tonight' : 'Today';
  return dayOffset === 1 ? 'Tomorrow' : formatWeekdayDate(booking.date, today);
}
