import type { Booking } from '@/lib/booking';
import { getCalendarStatus, getExportStatus } from '@/services/calendar-export/booking-export';

import { useServiceQuery } from './queries';

export function useCalendarStatus(calendarId: string | null) {
  return useServiceQuery(
    ['calendarStatus', calendarId],
    (context) => getCalendarStatus(context, calendarId),
    { keepsPreviousData: true },
  );
}

export function useExportStatus({ id, calendarId }: Booking) {
  return useServiceQuery(['exportStatus', id, calendarId], (context) =>
    getExportStatus(context, { id, calendarId }),
  );
}
