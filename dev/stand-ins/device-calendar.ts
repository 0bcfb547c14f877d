import type { StoredCalendarEvent } from '@/lib/calendar-export/calendar-event';

import { createBrowserPermission } from './permission';
import { createSimulatedCalendar } from './simulated-calendar';
import { createStoredValue } from './stored-value';

const events = createStoredValue<StoredCalendarEvent[]>('calendar-events', () => []);

/** In the browser's console, `printCalendarEvents()` lists the events. */
export const deviceCalendar = createSimulatedCalendar(createBrowserPermission('calendar'), events);

Object.assign(globalThis, {
  printCalendarEvents() {
    console.table(
      events.getValue().map(({ period, ...event }) => ({
        ...event,
        start: period.isAllDay ? period.date : new Date(period.startsAtMs).toLocaleString(),
      })),
    );
  },
});
