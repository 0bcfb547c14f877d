import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import { type CalendarDate, HOUR_MS, MINUTE_MS, shiftDate, type WallTime } from './calendar-date';

/** The assumed length of a booking without an end time. */
export const DEFAULT_DURATION_MS = 2 * HOUR_MS;

/** Wall-clock times at the venue. */
export interface BookingTimes {
  date: CalendarDate;
  arrivalTime: WallTime | null;
  startTime: WallTime | null;
  endTime: WallTime | null;
  timeZone: string;
}

/** Computed when a booking is saved, so that lists need no time zone conversion. */
export interface BookingInstants {
  arrivesAtMs: number | null;
  /** Without a start time: the arrival, else the start of the day. */
  startsAtMs: number;
  /** Without an end time: the end of the day, and at least `DEFAULT_DURATION_MS` after the start. */
  endsAtMs: number;
}

export function getInstantMs(date: CalendarDate, time: WallTime, timeZone: string): number {
  return fromZonedTime(`${date}T${time}:00`, timeZone).getTime();
}

/** An end at or before the start is on the next day. An arrival after the start is on the previous day. */
export function calculateInstants(times: BookingTimes): BookingInstants {
  const { date, arrivalTime, timeZone } = times;
  const startTime = times.startTime ?? arrivalTime ?? '00:00';
  const endTime = times.endTime ?? '00:00';
  const arrivalDate = arrivalTime && arrivalTime > startTime ? shiftDate(date, -1) : date;
  const endDate = endTime <= startTime ? shiftDate(date, 1) : date;
  const startsAtMs = getInstantMs(date, startTime, timeZone);
  const endsAtMs = getInstantMs(endDate, endTime, timeZone);
  return {
    arrivesAtMs: arrivalTime ? getInstantMs(arrivalDate, arrivalTime, timeZone) : null,
    startsAtMs,
    endsAtMs: times.endTime ? endsAtMs : Math.max(endsAtMs, startsAtMs + DEFAULT_DURATION_MS),
  };
}

type ScheduledBooking = BookingTimes & BookingInstants;

/** From arrival to end. Without an end time, only the period up to the start is known to be occupied. */
function getOccupiedInterval(booking: ScheduledBooking): { startMs: number; endMs: number } | null {
  if (!booking.startTime && !booking.arrivalTime) return null;
  return {
    startMs: booking.arrivesAtMs ?? booking.startsAtMs,
    endMs: booking.endTime ? booking.endsAtMs : booking.startsAtMs + MINUTE_MS,
  };
}

export function areBookingsOverlapping(first: ScheduledBooking, second: ScheduledBooking): boolean {
  const firstInterval = getOccupiedInterval(first);
  const secondInterval = getOccupiedInterval(second);
  if (!firstInterval || !secondInterval) return false;
  return firstInterval.startMs < secondInterval.endMs && secondInterval.startMs < firstInterval.endMs;
}

/** The time from arrival to end, or null when either is unknown. */
export function getWorkedDurationMs(booking: ScheduledBooking): number | null {
  const interval = getOccupiedInterval(booking);
  return interval && booking.endTime ? interval.endMs - interval.startMs : null;
}

export function getMinutesOfDay(time: WallTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Wraps around midnight. */
export function shiftTime(time: WallTime, hourCount: number): WallTime {
  const hour = (Number(time.slice(0, 2)) + hourCount + 24) % 24;
  return String(hour).padStart(2, '0') + time.slice(2);
}
