import { isExists } from 'date-fns/isExists';

import { type CalendarDate, toCalendarDate } from '../calendar-date';
import type { DateOrder } from './date-order';
import { findMaxBy } from '../statistics';

const MONTH_PATTERNS = [
  'JAN(?:UARY)?',
  'FEB(?:RUARY)?',
  'MAR(?:CH)?',
  'APR(?:IL)?',
  'MAY',
  'JUNE?',
  'JULY?',
  'AUG(?:UST)?',
  'SEP(?:TEMBER|T)?',
  'OCT(?:OBER)?',
  'NOV(?:EMBER)?',
  'DEC(?:EMBER)?',
];
const MONTH = `(${MONTH_PATTERNS.join('|')})`;
const DAY = String.raw`(\d{1,2})(?:ST|ND|RD|TH)?`;
const TIME = String.raw`(?:[01]?\d|2[0-3]):[0-5]\d`;
const START = String.raw`(?:^|[^\d/])`;
/** The time follows directly when OCR has dropped the space: "06/11/2712:45". */
const END = String.raw`(?=${TIME}|$|[^\d:/])`;
const YEAR = String.raw`(20\d\d|\d\d)${END}`;
const SEPARATOR = String.raw`\s?([/.-])\s?`;
const SAME_SEPARATOR = String.raw`\s?\2\s?`;
const GAP = String.raw`[\s/.,'-]{0,3}`;

const YEAR_FIRST_DATE = new RegExp(
  String.raw`${START}(20\d\d)${SEPARATOR}(\d\d?)${SAME_SEPARATOR}(\d\d?)${END}`,
);
const NUMERIC_DATE = new RegExp(String.raw`${START}(\d\d?)${SEPARATOR}(\d\d?)${SAME_SEPARATOR}${YEAR}`);
/** A date that has run into the number before it: "CHECK441706/11/27". */
const JOINED_NUMERIC_DATE = new RegExp(String.raw`(\d\d)(/)(\d\d)/${YEAR}`);
const DAY_FIRST_DATE = new RegExp(`(?:^|[^\\d:])${DAY}${GAP}${MONTH}${GAP}${YEAR}(?!${GAP}20\\d\\d|')`);
const MONTH_FIRST_DATE = new RegExp(String.raw`${MONTH}${GAP}${DAY}(?:[\s/.,'-]{1,3}|(?=20\d\d))${YEAR}`);

/** Labels are matched without their spaces. */
const OTHER_DATE_LABEL =
  /EXP(?!RESS|ERIENCE|O|ENSE)|VALID|UNTIL|(?<!DRIVE-?)THRU|THROUGH|BEFORE|RETURN|EXCHANGE|REDEEM|OFFER|DUE|READY|PROMISED|SINCE|BIRTH|DOB|ARRIV|CHECK-?IN|NEXT|RENEW|EVENTDATE/;
const PURCHASE_DATE_LABEL = /DATE|PAID|PLACED|DEPART|CHECK-?OUT|EXIT/;
const TIME_PATTERN = new RegExp(TIME);
const APOSTROPHE_VARIANTS = /[‘’´′`]/g;

function buildDate(yearText: string, month: number, day: number): CalendarDate | null {
  const year = Number(yearText.padStart(4, '20'));
  return isExists(year, month - 1, day) ? toCalendarDate(new Date(year, month - 1, day)) : null;
}

function getMonthNumber(name: string): number {
  return MONTH_PATTERNS.findIndex((pattern) => pattern.startsWith(name.slice(0, 3))) + 1;
}

function parseNumericDate(text: string, dateOrder: DateOrder): CalendarDate | null {
  const match = YEAR_FIRST_DATE.exec(text) ?? NUMERIC_DATE.exec(text) ?? JOINED_NUMERIC_DATE.exec(text);
  if (!match) return null;
  const [, first = '', separator, second = '', third = ''] = match;
  // "2.4.11" is a version or an item number.
  if (separator === '.' && `${first}${second}${third}`.length < 6) return null;
  if (first.length === 4 || (dateOrder === 'YMD' && third.length === 2 && Number(first) > 12))
    return buildDate(first, Number(second), Number(third));

  const monthFirstDate = buildDate(third, Number(first), Number(second));
  const dayFirstDate = buildDate(third, Number(second), Number(first));
  return dateOrder === 'DMY' ? (dayFirstDate ?? monthFirstDate) : (monthFirstDate ?? dayFirstDate);
}

function parseDayFirstDate(text: string): CalendarDate | null {
  const [, day, month, year] = DAY_FIRST_DATE.exec(text) ?? [];
  return month && year ? buildDate(year, getMonthNumber(month), Number(day)) : null;
}

function parseMonthFirstDate(text: string): CalendarDate | null {
  const [, month, day, year] = MONTH_FIRST_DATE.exec(text) ?? [];
  return month && year ? buildDate(year, getMonthNumber(month), Number(day)) : null;
}

/** Returns the date in the upper-case `text`. A date that is impossible in `dateOrder` is read the other way round. */
export function parseRowDate(text: string, dateOrder: DateOrder): CalendarDate | null {
  const digitText = text.replace(/\bO(?=\d[/-])|(?<=\d[/-])O(?=\d)|(?<=\d)O(?=[\d/])/g, '0');
  const wordText = text.replace(APOSTROPHE_VARIANTS, "'");
  return (
    parseNumericDate(digitText, dateOrder) ?? parseDayFirstDate(wordText) ?? parseMonthFirstDate(wordText)
  );
}

/** Prefers a date with a label or a time, then the first. Skips deadlines, expiry dates and arrivals. */
export function findReceiptDate(rowTexts: string[], dateOrder: DateOrder): CalendarDate | null {
  const candidates = rowTexts.flatMap((text, index) => {
    const date = parseRowDate(text, dateOrder);
    const previousText = rowTexts[index - 1] ?? '';
    const continuesSentence = /(?:BY|ON|UNTIL|THRU|THROUGH|BEFORE|EXPIRES):?$/.test(previousText);
    const label = `${continuesSentence ? previousText : ''}${text}`.replace(/\s/g, '');
    if (!date || OTHER_DATE_LABEL.test(label.replace(/\d.*/, ''))) return [];
    return { date, score: Number(PURCHASE_DATE_LABEL.test(label)) + Number(TIME_PATTERN.test(text)) };
  });
  return findMaxBy(candidates, (candidate) => candidate.score)?.date ?? null;
}
