import type { WritableCalendar } from '@/lib/calendar-export/calendar';
import type { CalendarEvent, StoredCalendarEvent } from '@/lib/calendar-export/calendar-event';

import type { Permission } from './permission';

/** The phone's calendars. Every method rejects without `permission`. */
export interface DeviceCalendar {
  permission: Permission;
  listWritableCalendars(): Promise<WritableCalendar[]>;
  /** Resolves with null for an event that was deleted. */
  getEvent(eventId: string): Promise<StoredCalendarEvent | null>;
  /** Includes every event that lies wholly between the two instants. */
  listEvents(systemCalendarId: string, startMs: number, endMs: number): Promise<StoredCalendarEvent[]>;
  /** Resolves with the event's id. */
  createEvent(systemCalendarId: string, event: CalendarEvent): Promise<string>;
  updateEvent(eventId: string, event: CalendarEvent): Promise<void>;
  deleteEvent(eventId: string): Promise<void>;
}
