import type { Forecast } from '@/lib/travel/forecast';

import type { IconName } from '../Icon';

/** The forecast has no cloud cover, so a dry hour gets no sun. */
export function getWeatherIcon({ rainChancePercent }: Forecast): IconName {
  if (rainChancePercent >= 50) return 'cloud-rain';
  return rainChancePercent >= 15 ? 'cloud' : 'thermometer';
}
