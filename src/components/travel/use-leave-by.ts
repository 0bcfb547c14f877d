import { type Departure, describeDeparture, formatAge, formatDriveTime } from '@/lib/travel/travel-text';
import type { Device } from '@/ports/device';
import type { BookingView } from '@/services/bookings/booking-view';
import { useAction } from '@/state/actions';
import { useDeviceValue } from '@/state/clock';
import { useFormatter } from '@/state/settings';
import { useDriveStatus } from '@/state/travel';
import { openVenue } from '@/state/venues';

import { requestLocation } from './request-location';

interface Problem {
  /** `title` and `reason` fill the gig sheet's card, and `shortText` the hero's line. */
  title: string;
  reason: string;
  shortText: string;
  actionLabel: string;
}

export type LeaveBy =
  | { kind: 'loading' }
  | { kind: 'estimated'; departure: Departure; driveText: string; ageText: string }
  | ({ kind: 'unavailable'; onAction: () => void } & Problem);

const UNAVAILABLE = { title: 'Unavailable', shortText: 'Drive time unavailable', actionLabel: 'Retry' };

const PROBLEMS = {
  locationOff: {
    title: 'Location off',
    reason: 'Needed for drive time',
    shortText: 'Location off',
    actionLabel: 'Turn on',
  },
  noPin: {
    ...UNAVAILABLE,
    reason: 'Venue isn’t on the map',
    shortText: 'No drive time',
    actionLabel: 'Locate venue',
  },
  noPosition: { ...UNAVAILABLE, reason: 'Can’t find your location' },
  notCovered: { ...UNAVAILABLE, reason: 'No route from here' },
  unreachable: { ...UNAVAILABLE, reason: 'Can’t reach our server' },
} satisfies Record<string, Problem>;

function readClock(device: Device) {
  return { nowMs: device.getNowMs(), timeZone: device.getTimeZone() };
}

/** The leave-by time of `booking`, or why there is none and what the user can do about it. */
export function useLeaveBy(booking: BookingView): LeaveBy {
  const clock = useDeviceValue(readClock);
  const formatter = useFormatter();
  const { data: status, outcome, retryRefresh } = useDriveStatus(booking.venue);
  const [turnOnLocation] = useAction(async (context) => {
    if (await requestLocation(context)) await retryRefresh();
  }, 'Location couldn’t be turned on.');

  switch (status?.kind) {
    case undefined:
      return { kind: 'loading' };
    case 'locationOff':
      return { kind: 'unavailable', ...PROBLEMS.locationOff, onAction: turnOnLocation };
    case 'noPin':
      return { kind: 'unavailable', ...PROBLEMS.noPin, onAction: () => openVenue(booking.venueId) };
    case 'noEstimate':
      if (outcome === undefined || outcome === 'refreshed' || outcome === 'skipped')
        return { kind: 'loading' };
      return { kind: 'unavailable', ...PROBLEMS[outcome], onAction: retryRefresh };
    case 'estimated': {
      const departure = describeDeparture(booking, status.estimate, clock, formatter);
      return {
        kind: 'estimated',
        departure,
        driveText: departure.kind === 'nearby' ? 'Nearby' : formatDriveTime(status.estimate),
        ageText: formatAge(status.estimate.estimatedAtMs, clock.nowMs),
      };
    }
  }
}
