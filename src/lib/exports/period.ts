import {
  type CalendarDate,
  type CalendarMonth,
  type DateRange,
  getMonth,
  getMonthRange,
  getYear,
  getYearRange,
  isDateInRange,
  shiftMonth,
} from '../calendar-date';
import { formatDate } from '../date-format';
import { parseYearParameter } from '../taxes/tax-year';

export const PERIOD_UNIT_LABELS = { month: 'Month', year: 'Year', range: 'Range' };
type PeriodUnit = keyof typeof PERIOD_UNIT_LABELS;

export interface Period {
  unit: PeriodUnit;
  range: DateRange;
}

/** The month or the year that contains `month`. */
function getCalendarPeriod(unit: 'month' | 'year', month: CalendarMonth): Period {
  return { unit, range: unit === 'month' ? getMonthRange(month) : getYearRange(getYear(month)) };
}

/** Reads a route's parameters. The default is the year of `today`. */
export function getInitialPeriod(
  { month, year }: { month?: string; year?: string },
  today: CalendarDate,
): Period {
  if (month && /^[12]\d{3}-(0[1-9]|1[0-2])$/.test(month)) return getCalendarPeriod('month', month);
  return { unit: 'year', range: getYearRange(parseYearParameter(year, today)) };
}

/** Stays on `today` if `period` contains it, and otherwise on the end of `period`. */
export function changePeriodUnit({ range }: Period, unit: PeriodUnit, today: CalendarDate): Period {
  if (unit === 'range') return { unit, range };
  return getCalendarPeriod(unit, getMonth(isDateInRange(today, range) ? today : range.endDate));
}

export function shiftPeriod(unit: 'month' | 'year', range: DateRange, step: number): Period {
  return getCalendarPeriod(unit, shiftMonth(getMonth(range.startDate), unit === 'year' ? 12 * step : step));
}

/** Moves the other bound too when `date` passes it, so that the range is never inverted. */
export function changeRangeBound(range: DateRange, bound: keyof DateRange, date: CalendarDate): DateRange {
  const changedRange = { ...range, [bound]: date };
  return changedRange.startDate <= changedRange.endDate ? changedRange : { startDate: date, endDate: date };
}

function areRangesEqual(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

/** "2027", "May 2027" or "May 3, 2027 to Jun 11, 2027". */
export function formatPeriod(range: DateRange): string {
  const { startDate, endDate } = range;
  if (areRangesEqual(range, getYearRange(getYear(startDate)))) return String(getYear(startDate));
  if (areRangesEqual(range, getMonthRange(getMonth(startDate)))) return formatDate(startDate, 'monthYear');
  return `${formatDate(startDate, 'monthDayYear')} to ${formatDate(endDate, 'monthDayYear')}`;
}
