import {
  type CalendarDate,
  type CalendarMonth,
  getDayOfMonth,
  getMonthRange,
  shiftDate,
  toLocalDate,
} from './calendar-date';
import { splitIntoChunks } from './collections';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

/** `firstWeekday` is 0 for Sunday. */
export function listWeekdayInitials(firstWeekday: number): string[] {
  return [...WEEKDAY_INITIALS.slice(firstWeekday), ...WEEKDAY_INITIALS.slice(0, firstWeekday)];
}

/** Returns the weeks of `month` as rows of seven cells. A cell outside the month is null. */
export function buildMonthGrid(month: CalendarMonth, firstWeekday: number): (CalendarDate | null)[][] {
  const { startDate, endDate } = getMonthRange(month);
  const leadingCellCount = (toLocalDate(startDate).getDay() - firstWeekday + 7) % 7;
  const cellCount = Math.ceil((leadingCellCount + getDayOfMonth(endDate)) / 7) * 7;
  const cells = Array.from({ length: cellCount }, (_, index) => {
    const date = shiftDate(startDate, index - leadingCellCount);
    return date.startsWith(month) ? date : null;
  });
  return splitIntoChunks(cells, 7);
}
