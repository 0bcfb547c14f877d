import { isExists } from 'date-fns/isExists';

import type { CalendarDate } from '../../calendar-date';
import type { Answer } from '../questions';

export type DateOrder = Answer<'dateOrder'>;
type DateParts = [year: string | undefined, month: string | number | undefined, day: string | undefined];

const MIN_YEAR = 1950;
const MAX_YEAR = 2099;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');

const TIME_SUFFIX = /(?:(?<=\d)T|,?\s+(?:at\s+|@\s*)?)(\d{1,2}(?::\d\d|\s*[ap]\.?m\b).*)$/i;
/** Only after "T" or seconds, because "20:00-05:00" alone is a range. */
const UTC_OFFSET = /(T\d\d:\d\d|\d\d:\d\d:\d\d(?:\.\d+)?) ?(?:Z|[+-]\d\d:?\d\d)$/;
const WEEKDAY = /\(?\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,)]*/;
const YEAR_FIRST = /^(\d{4})[-/. ]+(\d{1,2})[-/. ]+(\d{1,2})\.?$|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*(?:of )?([a-z]{3,})[-/., ']*(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]{3,})[-/. ]*(\d{1,2})(?:st|nd|rd|th)?[-/., ']+(\d{4}|\d\d)$/;
/** A spreadsheet's unformatted date, from 1982 to 2064: the days since December 30, 1899. */
const SERIAL_NUMBER = /^[345]\d{4}(\.\d+)?$/;

/** "2024-11-15T20:00" gives "2024-11-15" and "20:00". A UTC offset is dropped, so the time stays as written. */
export function splitDateTime(text: string): { dateText: string; timeText: string } {
  const match = TIME_SUFFIX.exec(text.replace(UTC_OFFSET, '$1'));
  return { dateText: text.slice(0, match?.index), timeText: match?.[1] ?? '' };
}

function cleanDateText(text: string): string {
  return splitDateTime(text).dateText.toLowerCase().replace(WEEKDAY, '').replace(/\s+/g, ' ').trim();
}

function findMonthNumber(name = ''): number {
  return MONTH_NAMES.findIndex((monthName) => monthName.startsWith(name)) + 1;
}

function splitDate(text: string, getOrder: () => DateOrder): DateParts | null {
  let match = YEAR_FIRST.exec(text);
  if (match) return [match[1] ?? match[4], match[2] ?? match[5], match[3] ?? match[6]];

  match = YEAR_LAST.exec(text);
  if (match) {
    const [, first, second, year] = match;
    const isDayFirst = Number(first) !== Number(second) && getOrder() === 'dayFirst';
    return isDayFirst ? [year, second, first] : [year, first, second];
  }
  match = DAY_THEN_NAME.exec(text);
  if (match) return [match[3], findMonthNumber(match[2]), match[1]];

  match = NAME_THEN_DAY.exec(text);
  return match && [match[3], findMonthNumber(match[1]), match[2]];
}

/** `getOrder` is called only for a date whose reading depends on it. */
export function parseDate(text: string, getOrder: () => DateOrder): CalendarDate | null {
  const dateText = cleanDateText(text);
  if (SERIAL_NUMBER.test(dateText))
    return new Date(Date.UTC(1899, 11, 30 + parseInt(dateText, 10))).toISOString().slice(0, 10);

  const parts = splitDate(dateText, getOrder);
  if (!parts) return null;
  const [shortYear = 0, month = 0, day = 0] = parts.map(Number);
  const year = shortYear >= 100 ? shortYear : MIN_YEAR + ((shortYear + 50) % 100);
  if (year < MIN_YEAR || year > MAX_YEAR || !isExists(year, month - 1, day)) return null;
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** The order that `text` proves, as "18/04/2026" does. */
export function detectDateOrder(text: string): DateOrder | null {
  const [, first = 0, second = 0] = YEAR_LAST.exec(cleanDateText(text))?.map(Number) ?? [];
  if (first > 12 && second <= 12) return 'dayFirst';
  return second > 12 && first <= 12 ? 'monthFirst' : null;
}
