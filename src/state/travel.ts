import { useQueryClient } from '@tanstack/react-query';

import { isBookingOutdoor } from '@/lib/booking';
import { MINUTE_MS } from '@/lib/calendar-date';
import { getCoordinates } from '@/lib/coordinates';
import type { Venue } from '@/lib/venue';
import type { BookingView } from '@/services/bookings/booking-view';
import type { ServiceContext } from '@/services/context';
import { getDriveStatus, refreshDriveEstimate } from '@/services/travel/drive-estimates';
import { getStoredForecast, refreshForecast } from '@/services/travel/forecasts';
import { isLocationOn } from '@/services/travel/position';
import { type RefreshOutcome, resetRefreshThrottle } from '@/services/travel/refresh-throttle';

import { useAction } from './actions';
import { useServiceQuery } from './queries';

/**
 * Displays what the phone has stored at once, while a second query refreshes it from the server.
 * `outcome` is undefined during the first refresh and during a retry.
 */
function useRefreshedQuery<Data>(
  queryKey: unknown[],
  loadStored: (context: ServiceContext) => Promise<Data>,
  refreshStored: (context: ServiceContext) => Promise<RefreshOutcome>,
) {
  const queryClient = useQueryClient();
  const storedQuery = useServiceQuery(queryKey, loadStored);
  const refreshQuery = useServiceQuery(['refresh', ...queryKey], refreshStored, {
    refetchIntervalMs: MINUTE_MS,
  });
  const [retryRefresh, isRetrying] = useAction((context) => {
    resetRefreshThrottle(context);
    // Every query reloads, because the drive and the forecast usually fail together.
    return queryClient.invalidateQueries();
  });
  const outcome = refreshQuery.isError ? 'unreachable' : refreshQuery.data;
  return { data: storedQuery.data, outcome: isRetrying ? undefined : outcome, retryRefresh };
}

export function useIsLocationOn() {
  return useServiceQuery(['isLocationOn'], isLocationOn);
}

export function useDriveStatus(venue: Venue) {
  return useRefreshedQuery(
    ['driveStatus', venue.id, getCoordinates(venue)],
    (context) => getDriveStatus(context, venue),
    (context) => refreshDriveEstimate(context, venue),
  );
}

export function useForecast(booking: BookingView) {
  return useRefreshedQuery(
    [
      'forecast',
      booking.id,
      booking.startsAtMs,
      getCoordinates(booking.venue),
      isBookingOutdoor(booking, booking.venue),
    ],
    (context) => getStoredForecast(context, booking),
    (context) => refreshForecast(context, booking),
  );
}
