import type { WritableCalendar } from '@/lib/calendar-export/calendar';
import type { StoredCalendarEvent } from '@/lib/calendar-export/calendar-event';
import type { DeviceCalendar } from '@/ports/device-calendar';
import type { Permission } from '@/ports/permission';

export const PERSONAL_CALENDAR: WritableCalendar = {
  systemId: '1',
  title: 'Personal',
  accountName: 'On this phone',
  color: '#62A8FF',
};

export const SHARED_CALENDAR: WritableCalendar = {
  systemId: '2',
  title: 'The Night Owls',
  accountName: 'band@example.com',
  color: '#CFB0FF',
};

interface EventStore {
  getValue(): StoredCalendarEvent[];
  setValue(events: StoredCalendarEvent[]): void;
}

/** A phone with two calendars, whose events are in `store`. */
export function createSimulatedCalendar(permission: Permission, store: EventStore): DeviceCalendar {
  async function assertPermission() {
    if ((await permission.getStatus()) !== 'granted') throw new Error('The calendar permission is missing.');
  }

  return {
    permission,
    async listWritableCalendars() {
      await assertPermission();
      return [PERSONAL_CALENDAR, SHARED_CALENDAR];
    },
    async getEvent(eventId) {
      await assertPermission();
      return store.getValue().find((event) => event.id === eventId) ?? null;
    },
    async listEvents(systemCalendarId, startMs, endMs) {
      await assertPermission();
      return store.getValue().filter(({ period, ...event }) => {
        const startsAtMs = period.isAllDay ? Date.parse(period.date) : period.startsAtMs;
        return event.systemCalendarId === systemCalendarId && startsAtMs >= startMs && startsAtMs <= endMs;
      });
    },
    async createEvent(systemCalendarId, event) {
      await assertPermission();
      // Like Android's, the ids are small numbers that another phone also uses.
      const id = String(Math.max(0, ...store.getValue().map((other) => Number(other.id))) + 1);
      store.setValue([...store.getValue(), { ...event, id, systemCalendarId }]);
      return id;
    },
    async updateEvent(eventId, event) {
      await assertPermission();
      store.setValue(
        store.getValue().map((other) => (other.id === eventId ? { ...other, ...event } : other)),
      );
    },
    async deleteEvent(eventId) {
      await assertPermission();
      store.setValue(store.getValue().filter((event) => event.id !== eventId));
    },
  };
}
