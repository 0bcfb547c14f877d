import { Mutex } from 'async-mutex';

import {
  deleteEventLinks,
  type EventLink,
  type PendingExport,
  selectEventLink,
  selectLinkedEventIds,
  selectObsoleteEventLinks,
  selectPendingExports,
  upsertEventLinks,
} from '@/db/calendar-export';
import { DAY_MS } from '@/lib/calendar-date';
import {
  buildCalendarEvent,
  type CalendarEvent,
  getStartKey,
  isSameEvent,
} from '@/lib/calendar-export/calendar-event';

import type { ServiceContext } from '../context';
import { getDocumentFormatter } from '../settings';
import { listAvailableCalendars } from './chosen-calendars';

/** Covers an all-day or overnight event in any time zone. */
const SEARCH_MARGIN_MS = 2 * DAY_MS;

const syncMutex = new Mutex();

/** False when the event was deleted, or when its id now names an event that we did not write. */
export async function hasLinkedEvent({ ports }: ServiceContext, link: EventLink): Promise<boolean> {
  const event = await ports.deviceCalendar.getEvent(link.eventId);
  if (event?.systemCalendarId !== link.systemCalendarId) return false;
  return event.title === link.eventTitle || getStartKey(event.period) === link.eventStartKey;
}

async function removeObsoleteEvents(context: ServiceContext) {
  const { database, ports } = context;
  const removedBookingIds: string[] = [];
  for (const link of await database.runQuery(selectObsoleteEventLinks)) {
    try {
      if (await hasLinkedEvent(context, link)) await ports.deviceCalendar.deleteEvent(link.eventId);
      removedBookingIds.push(link.id);
    } catch (error) {
      console.warn(error);
    }
  }
  if (removedBookingIds.length > 0)
    await database.runTransaction((db) => deleteEventLinks(db, removedBookingIds), 'device');
}

interface EventWrite {
  booking: PendingExport;
  event: CalendarEvent;
  systemCalendarId: string;
}

/** Finds an identical event that no booking is linked to, such as one that the user's previous phone wrote. */
async function findUnlinkedCopyId(
  { database, ports }: ServiceContext,
  { booking, event, systemCalendarId }: EventWrite,
  unsavedLinks: EventLink[],
) {
  const nearbyEvents = await ports.deviceCalendar.listEvents(
    systemCalendarId,
    booking.startsAtMs - SEARCH_MARGIN_MS,
    booking.endsAtMs + SEARCH_MARGIN_MS,
  );
  const copyIds = nearbyEvents.filter((other) => isSameEvent(other, event)).map((other) => other.id);
  const linkedIds = await database.runQuery((db) => selectLinkedEventIds(db, copyIds));
  return copyIds.find((id) => !linkedIds.includes(id) && !unsavedLinks.some((link) => link.eventId === id));
}

/** Resolves with the id of the event. */
async function writeEvent(
  context: ServiceContext,
  write: EventWrite,
  unsavedLinks: EventLink[],
): Promise<string> {
  const { booking, event, systemCalendarId } = write;
  const { deviceCalendar } = context.ports;
  const link = await context.database.runQuery((db) => selectEventLink(db, booking.id));
  if (link && link.calendarId !== booking.calendarId)
    throw new Error(`The event of booking ${booking.id} is still in its previous calendar.`);

  const eventId =
    link && (await hasLinkedEvent(context, link))
      ? link.eventId
      : await findUnlinkedCopyId(context, write, unsavedLinks);
  if (eventId === undefined) return deviceCalendar.createEvent(systemCalendarId, event);
  await deviceCalendar.updateEvent(eventId, event);
  return eventId;
}

async function writePendingEvents(context: ServiceContext) {
  const { database, settingsStore } = context;
  const bookings = await database.runQuery((db) =>
    selectPendingExports(db, settingsStore.getState().currencyCode),
  );
  if (bookings.length === 0) return;

  const calendars = await listAvailableCalendars(context);
  const formatter = getDocumentFormatter(context);
  const links: EventLink[] = [];
  for (const booking of bookings) {
    const { id, calendarId, fingerprint } = booking;
    const systemCalendarId = calendars.find((calendar) => calendar.id === calendarId)?.systemId;
    if (systemCalendarId === undefined) continue;
    const event = buildCalendarEvent(booking, formatter);
    try {
      const eventId = await writeEvent(context, { booking, event, systemCalendarId }, links);
      links.push({
        id,
        calendarId,
        systemCalendarId,
        eventId,
        eventTitle: event.title,
        eventStartKey: getStartKey(event.period),
        fingerprint,
      });
    } catch (error) {
      console.warn(error);
    }
  }
  if (links.length > 0) await database.runTransaction((db) => upsertEventLinks(db, links), 'device');
}

/** Makes the phone's calendars match the bookings. An event that fails stays pending, and blocks no other. */
export function syncCalendar(context: ServiceContext): Promise<void> {
  return syncMutex.runExclusive(async () => {
    if ((await context.ports.deviceCalendar.permission.getStatus()) !== 'granted') return;
    await removeObsoleteEvents(context);
    await writePendingEvents(context);
  });
}
