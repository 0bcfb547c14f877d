import { type DateRange, getMonth, getMonthRange, getYear, getYearRange } from '../calendar-date';
import { formatDate } from '../date-format';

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
