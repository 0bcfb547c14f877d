import {
  type CalendarDate,
  getDayOfMonth,
  getMonth,
  shiftDate,
  shiftMonth,
  toLocalDate,
} from './calendar-date';

export const REPEAT_FREQUENCIES = ['never', 'weekly', 'biweekly', 'monthly'] as const;
export type RepeatFrequency = (typeof REPEAT_FREQUENCIES)[number];

export const REPEAT_FREQUENCY_LABELS: Record<RepeatFrequency, string> = {
  never: 'Never',
  weekly: 'Weekly',
  biweekly: 'Every 2 weeks',
  monthly: 'Monthly',
};

export const MAX_REPEAT_COUNT = 104;

export interface Repeat {
  frequency: RepeatFrequency;
  /** The number of dates, the first included. */
  count: number;
}

export const NO_REPEAT: Repeat = { frequency: 'never', count: 1 };

/** The second Friday stays the second Friday. A fifth Friday becomes the last one in a month with four. */
function shiftToSameWeekday(date: CalendarDate, monthCount: number): CalendarDate {
  const month = shiftMonth(getMonth(date), monthCount);
  const weekdayOffset = (toLocalDate(date).getDay() - toLocalDate(month).getDay() + 7) % 7;
  const weekIndex = Math.floor((getDayOfMonth(date) - 1) / 7);
  const candidate = shiftDate(`${month}-01`, weekdayOffset + weekIndex * 7);
  return getMonth(candidate) === month ? candidate : shiftDate(candidate, -7);
}

export function listRepeatDates(firstDate: CalendarDate, { frequency, count }: Repeat): CalendarDate[] {
  if (frequency === 'never') return [firstDate];
  return Array.from({ length: count }, (_, index) =>
    frequency === 'monthly'
      ? shiftToSameWeekday(firstDate, index)
      : shiftDate(firstDate, index * (frequency === 'weekly' ? 7 : 14)),
  );
}
