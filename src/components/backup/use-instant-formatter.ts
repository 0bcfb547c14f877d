import { getDateInTimeZone, getTimeInTimeZone } from '@/lib/calendar-date';
import { formatShortDate } from '@/lib/date-format';
import { useServiceContext } from '@/state/service-context';
import { useFormatter, useToday } from '@/state/settings';

const NO_BREAK_SPACE = '\u00a0';

/** Returns a function from milliseconds or an ISO instant to "Today, 11:58 AM" or "Jun 9, 8:05 PM". */
export function useInstantFormatter(): (instant: number | string) => string {
  const { device } = useServiceContext().ports;
  const { formatTime } = useFormatter();
  const today = useToday();

  return function formatInstant(instant) {
    const instantMs = new Date(instant).getTime();
    const date = getDateInTimeZone(instantMs, device.getTimeZone());
    const time = formatTime(getTimeInTimeZone(instantMs, device.getTimeZone())).replace(' ', NO_BREAK_SPACE);
    return `${date === today ? 'Today' : formatShortDate(date, today)}, ${time}`;
  };
}
