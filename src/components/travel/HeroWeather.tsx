import { HOUR_MS } from '@/lib/calendar-date';
import { joinParts } from '@/lib/text';
import { formatAge } from '@/lib/travel/travel-text';
import { useNowMs } from '@/state/clock';
import { useFormatter } from '@/state/settings';
import { useForecast } from '@/state/travel';

import type { BookingProps } from '../bookings/sheet/booking-props';
import { Row } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { getWeatherIcon } from './weather-icon';

export function HeroWeather({ booking }: BookingProps) {
  const { data: forecast } = useForecast(booking);
  const { formatTemperature } = useFormatter();
  const nowMs = useNowMs();
  if (!forecast) return null;

  const isStale = nowMs - forecast.fetchedAtMs >= HOUR_MS;
  return (
    <Row gap="xs">
      <Icon name={getWeatherIcon(forecast)} size={16} />
      <Text variant="captionStrong">
        {joinParts([
          formatTemperature(forecast.temperatureFahrenheit),
          `${forecast.rainChancePercent}% rain`,
          isStale && formatAge(forecast.fetchedAtMs, nowMs),
        ])}
      </Text>
    </Row>
  );
}
