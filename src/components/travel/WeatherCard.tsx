import { getCoordinates } from '@/lib/coordinates';
import { getArrival } from '@/lib/travel/drive';
import {
  DEFAULT_FORECAST_TIME,
  FORECAST_DAY_COUNT,
  getShowtimeMs,
  isInForecastRange,
} from '@/lib/travel/forecast';
import { formatAge } from '@/lib/travel/travel-text';
import type { BookingView } from '@/services/bookings/booking-view';
import type { RefreshOutcome } from '@/services/travel/refresh-throttle';
import { useNowMs } from '@/state/clock';
import { useFormatter } from '@/state/settings';
import { useForecast } from '@/state/travel';

import type { BookingProps } from '../bookings/sheet/booking-props';
import { Row } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { CaptionPair } from './CaptionPair';
import { TravelCard } from './TravelCard';
import { getWeatherIcon } from './weather-icon';

/** Returns null while the forecast is loading. */
function explainMissingForecast(booking: BookingView, outcome: RefreshOutcome | undefined, nowMs: number) {
  if (!isInForecastRange(getShowtimeMs(booking), nowMs)) return `Starts ${FORECAST_DAY_COUNT} days before`;
  if (!getCoordinates(booking.venue)) return 'Venue isn’t on the map';
  if (outcome === 'notCovered') return 'Check back soon';
  return outcome === 'unreachable' ? 'Can’t reach our server' : null;
}

export function WeatherCard({ booking }: BookingProps) {
  const { data: forecast, outcome, retryRefresh } = useForecast(booking);
  const { formatTemperature, formatTime } = useFormatter();
  const nowMs = useNowMs();
  const label = getArrival(booking) ? 'At showtime' : `At ${formatTime(DEFAULT_FORECAST_TIME)}`;
  const canRetry = outcome === 'unreachable';

  if (!forecast) {
    const reason = explainMissingForecast(booking, outcome, nowMs);
    return (
      <TravelCard label={label} {...(canRetry && { actionLabel: 'Retry', onPress: retryRefresh })}>
        <Text variant="bodyStrong" color={reason ? 'textPrimary' : 'textSecondary'}>
          {reason ? 'Forecast not yet available' : 'Checking the sky…'}
        </Text>
        {reason !== null && <Text variant="caption">{reason}</Text>}
      </TravelCard>
    );
  }
  return (
    <TravelCard
      label={label}
      {...(canRetry && { actionLabel: 'Can’t update · Retry', onPress: retryRefresh })}
    >
      <Row gap="xs">
        <Icon name={getWeatherIcon(forecast)} size={18} />
        <Text variant="heading">{formatTemperature(forecast.temperatureFahrenheit)}</Text>
      </Row>
      <Text variant="caption">{`${forecast.rainChancePercent}% chance of rain`}</Text>
      <CaptionPair first="Open-Meteo" second={formatAge(forecast.fetchedAtMs, nowMs)} />
    </TravelCard>
  );
}
