import type { BookingInstants, BookingTimes } from '../booking-times';
import { DAY_MS, getDateInTimeZone, getTimeInTimeZone, HOUR_MS, MINUTE_MS } from '../calendar-date';
import { formatDate } from '../date-format';
import type { Formatter } from '../formatter';
import { formatTotalDuration } from '../songs/duration';
import { formatCount, joinParts } from '../text';
import { calculateLeaveByMs, type DriveEstimate, getArrival, getDriveMinutes, isNearVenue } from './drive';

type ScheduledBooking = BookingTimes & BookingInstants;

/** "21 min" or "1 hr 5 min". */
export function formatDriveTime(estimate: DriveEstimate): string {
  return formatTotalDuration(getDriveMinutes(estimate) * 60);
}

/** "just now", "12 min ago", "3 hr ago" or "2 days ago". */
export function formatAge(instantMs: number, nowMs: number): string {
  const ageMs = nowMs - instantMs;
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} hr ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}

/** "arrive 6:30 PM" or "starts 8:00 PM", in venue time. "" for a booking without times. */
export function formatArrival(booking: ScheduledBooking, formatter: Formatter): string {
  const arrival = getArrival(booking);
  if (!arrival) return '';
  const time = formatter.formatBookingTimes({ ...booking, startTime: arrival.time, endTime: null });
  return `${arrival.isStart ? 'starts' : 'arrive'} ${time}`;
}

interface Clock {
  nowMs: number;
  timeZone: string;
}

/** The user leaves by the phone's clock, so this is the one time that is not displayed in venue time. */
function formatLeaveByTime(
  leaveByMs: number,
  booking: ScheduledBooking,
  { timeZone }: Clock,
  formatter: Formatter,
): string {
  const date = getDateInTimeZone(leaveByMs, timeZone);
  const isVenueElsewhere = formatter.formatForeignZone(leaveByMs, booking.timeZone) !== '';
  return joinParts(
    [
      date !== booking.date && formatDate(date, 'weekday'),
      formatter.formatTime(getTimeInTimeZone(leaveByMs, timeZone)),
      isVenueElsewhere && 'your time',
    ],
    ' ',
  );
}

/** `untimed`: the booking has no time to count back from. */
export type Departure = { kind: 'nearby' | 'untimed' | 'now' } | { kind: 'later'; timeText: string };

export function describeDeparture(
  booking: ScheduledBooking,
  estimate: DriveEstimate,
  clock: Clock,
  formatter: Formatter,
): Departure {
  const arrival = getArrival(booking);
  if (isNearVenue(estimate)) return { kind: 'nearby' };
  if (!arrival) return { kind: 'untimed' };

  const leaveByMs = calculateLeaveByMs(arrival, estimate);
  if (leaveByMs <= clock.nowMs) return { kind: 'now' };
  return { kind: 'later', timeText: formatLeaveByTime(leaveByMs, booking, clock, formatter) };
}
