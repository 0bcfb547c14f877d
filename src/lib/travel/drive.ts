import type { BookingInstants, BookingTimes } from '../booking-times';
import { DAY_MS, HOUR_MS, MINUTE_MS, type WallTime } from '../calendar-date';

/** An older estimate says too little about where the phone is now. */
export const MAX_ESTIMATE_AGE_MS = DAY_MS;

const NEARBY_METERS = 400;
export const LEAVE_ALERT_RANGE_MS = DAY_MS;

export interface DriveEstimate {
  durationSeconds: number;
  distanceMeters: number;
  estimatedAtMs: number;
}

type ArrivalTimes = Pick<
  BookingTimes & BookingInstants,
  'arrivalTime' | 'startTime' | 'arrivesAtMs' | 'startsAtMs'
>;

/** When the user is due at the venue. */
interface Arrival {
  time: WallTime;
  instantMs: number;
  /** The booking has no arrival time, so this is its start. */
  isStart: boolean;
}

/** Returns null for a booking with neither an arrival nor a start time. */
export function getArrival(booking: ArrivalTimes): Arrival | null {
  const time = booking.arrivalTime ?? booking.startTime;
  if (time === null) return null;
  return {
    time,
    instantMs: booking.arrivesAtMs ?? booking.startsAtMs,
    isStart: booking.arrivalTime === null,
  };
}

/** False all day for a booking without a start time. */
export function hasShowStarted(booking: ArrivalTimes, nowMs: number): boolean {
  return booking.startTime !== null && booking.startsAtMs <= nowMs;
}

/** Rounds up, so that leaving on the displayed minute is never late. */
export function getDriveMinutes(estimate: DriveEstimate): number {
  return Math.ceil(estimate.durationSeconds / 60);
}

export function calculateLeaveByMs(arrival: Arrival, estimate: DriveEstimate): number {
  return arrival.instantMs - getDriveMinutes(estimate) * MINUTE_MS;
}

export function isNearVenue(estimate: DriveEstimate): boolean {
  return estimate.distanceMeters < NEARBY_METERS;
}

export function isInLeaveAlertRange(arrival: Arrival | null, nowMs: number): arrival is Arrival {
  return arrival !== null && arrival.instantMs > nowMs && arrival.instantMs <= nowMs + LEAVE_ALERT_RANGE_MS;
}

/** An estimate from this long before the arrival was taken on the day of the gig. */
const GIG_DAY_MS = 12 * HOUR_MS;
/** How long before the leave-by time the user may already be on the road. */
const EARLY_DEPARTURE_MS = 4 * HOUR_MS;

/**
 * Whether `estimate` describes the whole trip to a gig at `arrivesAtMs` better than `storedTrip` does.
 * A shorter one does only when it cannot have been taken on the way.
 */
export function isBetterTrip(
  estimate: DriveEstimate,
  storedTrip: DriveEstimate | null,
  arrivesAtMs: number,
): boolean {
  if (isNearVenue(estimate)) return false;
  if (storedTrip === null || estimate.distanceMeters >= storedTrip.distanceMeters) return true;

  const isStoredTripFromGigDay = storedTrip.estimatedAtMs >= arrivesAtMs - GIG_DAY_MS;
  const earliestDepartureMs = arrivesAtMs - getDriveMinutes(storedTrip) * MINUTE_MS - EARLY_DEPARTURE_MS;
  return !isStoredTripFromGigDay && estimate.estimatedAtMs < earliestDepartureMs;
}
