import type { WallTime } from '../../calendar-date';
import type { Answer } from '../questions';

const HALF_DAY_MINUTES = 720;
const DAY_MINUTES = 1_440;

const TIME = /^(\d{1,2})(?:[:.h]?([0-5]\d)(?::\d\d(?:\.\d+)?)?)?\s*(?:([ap])\.?\s*m?\.?|h)?$/;
const RANGE_SEPARATOR = /\s*[-–—]\s*|\s+(?:to|until|till?)\s+/;
const ZONE_ABBREVIATION = / (utc|[a-z]{1,3}t)$/;
/** "9pm till late". */
const OPEN_END = /^(late|close|closing|\?+)$/;

export interface ClockTime {
  minutesOfDay: number;
  /** True for "8:30", which can be AM or PM. False for "8:30pm", "08:30" and "20:30". */
  isPlain: boolean;
}

interface ClockTimes {
  arrival: ClockTime | undefined;
  start: ClockTime | undefined;
  end: ClockTime | undefined;
}

function parseTime(text: string): ClockTime | null {
  const [, hourText, minuteText = '0', meridiem] = TIME.exec(text) ?? [];
  if (!hourText) return null;
  const hour = Number(hourText);
  if (hour > 24 || (meridiem === 'a' && hour > 12)) return null;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour % 24;
  return {
    minutesOfDay: hourOfDay * 60 + Number(minuteText),
    isPlain: !meridiem && hour <= 12 && !hourText.startsWith('0'),
  };
}

/** Parses one time, or a range of two. A zone is dropped, so the time stays as written. */
export function parseTimeRange(text: string): ClockTime[] | null {
  const times = text
    .toLowerCase()
    .replace(ZONE_ABBREVIATION, '')
    .replace(/(12\s*)?noon/, '12pm')
    .replace(/(12\s*)?midnight/, '12am')
    .split(RANGE_SEPARATOR)
    .filter((part) => !OPEN_END.test(part))
    .map(parseTime);
  return times.length <= 2 && times.every((time) => time !== null) ? times : null;
}

/** Whether `text` proves a 24-hour clock, as "14:30" and "09:00" do. */
export function detect24HourClock(text: string): '24Hour' | null {
  return /(^|[\s–T-])(0\d|1[3-9]|2[0-3])[:.h]\d\d/.test(text) && !/[ap]/i.test(text) ? '24Hour' : null;
}

function countMinutesUntil(fromMinutes: number, toMinutes: number): number {
  return (toMinutes - fromMinutes + DAY_MINUTES) % HALF_DAY_MINUTES;
}

/** A plain time takes the half of the day that puts it closest before `laterMinutes`. */
function resolveBefore(time: ClockTime, laterMinutes: number): number {
  return time.isPlain ? laterMinutes - countMinutesUntil(time.minutesOfDay, laterMinutes) : time.minutesOfDay;
}

function resolveAfter(time: ClockTime, earlierMinutes: number): number {
  return time.isPlain
    ? earlierMinutes + countMinutesUntil(earlierMinutes, time.minutesOfDay)
    : time.minutesOfDay;
}

function formatWallTime(minutes: number): WallTime {
  const minutesOfDay = (minutes + 2 * DAY_MINUTES) % DAY_MINUTES;
  return [Math.floor(minutesOfDay / 60), minutesOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/**
 * Gives plain times their half of the day from the row's other times: "8–11pm" starts at 20:00.
 * `getPlainTimes` is called when the row has only plain times.
 */
export function resolveTimes({ arrival, start, end }: ClockTimes, getPlainTimes: () => Answer<'plainTimes'>) {
  function resolveAnchor(time: ClockTime): number {
    if (!time.isPlain) return time.minutesOfDay;
    if (end && !end.isPlain) return resolveBefore(time, end.minutesOfDay);
    if (arrival && !arrival.isPlain) return resolveAfter(time, arrival.minutesOfDay);
    return getPlainTimes() === 'pm' ? resolveAfter(time, HALF_DAY_MINUTES) : time.minutesOfDay;
  }
  const anchor = start ?? arrival ?? end;
  const anchorMinutes = anchor ? resolveAnchor(anchor) : 0;
  return {
    arrivalTime: arrival ? formatWallTime(resolveBefore(arrival, anchorMinutes)) : null,
    startTime: start ? formatWallTime(anchorMinutes) : null,
    endTime: end ? formatWallTime(resolveAfter(end, anchorMinutes)) : null,
  };
}
