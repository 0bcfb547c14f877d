import { type BookingReminderKind, type BookingSummary, getBookingName } from '../booking';
import { type BookingInstants, type BookingTimes, shiftTime } from '../booking-times';
import { HOUR_MS, shiftDate } from '../calendar-date';
import { formatBookingDay } from '../date-format';
import type { Formatter } from '../formatter';
import { joinParts } from '../text';
import { getCachedInstantMs, MORNING_TIME, type Reminder } from './reminder';
import {
  calculateLeaveByMs,
  type DriveEstimate,
  getArrival,
  isInLeaveAlertRange,
  isNearVenue,
} from '../travel/drive';
import { formatArrival, formatDriveTime } from '../travel/travel-text';

/** It has neither the pay nor the notes, so no reminder can contain them. */
export type RemindedBooking = BookingTimes &
  BookingInstants &
  Pick<BookingSummary, 'id' | 'title' | 'venueId' | 'venueName' | 'reminderKinds'>;

export interface BookingReminderOptions {
  nowMs: number;
  formatter: Formatter;
  /** By venue id. Null while location is off. */
  driveEstimates: ReadonlyMap<string, DriveEstimate> | null;
}

type ReminderContent = Pick<Reminder, 'firesAtMs' | 'title' | 'body'>;

const DAY_OF_NOTICE_HOURS = 2;
const EVENING_BEFORE_TIME = '18:00';
/** An earlier time belongs to the night before. */
const NIGHT_END_TIME = '05:00';
const ARRIVAL_NOTICE_MS = HOUR_MS;
const WRAP_UP_TIME = '10:00';
const MIN_WRAP_UP_DELAY_MS = 4 * HOUR_MS;

/** The morning of the arrival, with `DAY_OF_NOTICE_HOURS` to spare. For an earlier arrival, the evening before. */
function getDayOfSlot(booking: RemindedBooking) {
  const { arrivalTime, startTime } = booking;
  const dueTime = arrivalTime ?? startTime;
  if (arrivalTime && startTime && arrivalTime > startTime)
    return { date: shiftDate(booking.date, -1), time: MORNING_TIME, dayLabel: 'Tonight' };
  if (dueTime && dueTime < MORNING_TIME) {
    const dayLabel = dueTime < NIGHT_END_TIME ? 'Tonight' : 'Tomorrow';
    return { date: shiftDate(booking.date, -1), time: EVENING_BEFORE_TIME, dayLabel };
  }
  const latestTime = dueTime ? shiftTime(dueTime, -DAY_OF_NOTICE_HOURS) : MORNING_TIME;
  return {
    date: booking.date,
    time: latestTime < MORNING_TIME ? latestTime : MORNING_TIME,
    dayLabel: formatBookingDay(booking, booking.date),
  };
}

function buildDayOfContent(booking: RemindedBooking, { formatter }: BookingReminderOptions): ReminderContent {
  const { date, time, dayLabel } = getDayOfSlot(booking);
  const details = joinParts([
    booking.title !== '' && booking.venueName,
    formatter.formatBookingTimes(booking),
    booking.arrivalTime && formatArrival(booking, formatter),
  ]);
  return {
    firesAtMs: getCachedInstantMs(date, time, booking.timeZone),
    title: `${dayLabel}: ${getBookingName(booking)}`,
    body: details || 'No times set yet.',
  };
}

function buildArrivalContent(
  booking: RemindedBooking,
  { formatter, driveEstimates }: BookingReminderOptions,
): ReminderContent | null {
  const arrival = getArrival(booking);
  if (!arrival) return null;
  const needsLocation = driveEstimates === null && booking.reminderKinds.includes('leaveNow');
  return {
    firesAtMs: arrival.instantMs - ARRIVAL_NOTICE_MS,
    title: `One hour until ${arrival.isStart ? 'showtime' : 'you’re due'}`,
    body: joinParts([
      booking.venueName,
      formatArrival(booking, formatter),
      needsLocation && 'Location off, so no leave-now alert',
    ]),
  };
}

function buildLeaveNowContent(
  booking: RemindedBooking,
  { nowMs, formatter, driveEstimates }: BookingReminderOptions,
): ReminderContent | null {
  const arrival = getArrival(booking);
  const estimate = driveEstimates?.get(booking.venueId);
  if (!isInLeaveAlertRange(arrival, nowMs) || !estimate || isNearVenue(estimate)) return null;
  return {
    firesAtMs: calculateLeaveByMs(arrival, estimate),
    title: `Leave now for ${booking.venueName}`,
    body: joinParts([`${formatDriveTime(estimate)} without traffic`, formatArrival(booking, formatter)]),
  };
}

/** The first morning that leaves time to sleep after the gig. */
function getWrapUpMs({ date, endsAtMs, timeZone }: RemindedBooking): number {
  let morningDate = date;
  while (getCachedInstantMs(morningDate, WRAP_UP_TIME, timeZone) < endsAtMs + MIN_WRAP_UP_DELAY_MS)
    morningDate = shiftDate(morningDate, 1);
  return getCachedInstantMs(morningDate, WRAP_UP_TIME, timeZone);
}

function buildWrapUpContent(booking: RemindedBooking): ReminderContent {
  return {
    firesAtMs: getWrapUpMs(booking),
    title: `How was ${getBookingName(booking)}?`,
    body: 'Wrap up the pay, tips and miles while they’re fresh.',
  };
}

const CONTENT_BUILDERS: Record<
  BookingReminderKind,
  (booking: RemindedBooking, options: BookingReminderOptions) => ReminderContent | null
> = {
  dayOf: buildDayOfContent,
  arrival: buildArrivalContent,
  leaveNow: buildLeaveNowContent,
  wrapUp: buildWrapUpContent,
};

/**
 * Omits the kinds that need a time or a drive estimate that `booking` lacks. A leave-now alert that
 * cannot be timed falls back to the arrival reminder.
 */
export function listBookingReminders(booking: RemindedBooking, options: BookingReminderOptions): Reminder[] {
  const kinds = new Set(booking.reminderKinds);
  if (kinds.has('leaveNow') && !buildLeaveNowContent(booking, options)) kinds.add('arrival');
  return [...kinds].flatMap((kind) => {
    const content = CONTENT_BUILDERS[kind](booking, options);
    return content ? [{ kind, recordId: booking.id, ...content }] : [];
  });
}
