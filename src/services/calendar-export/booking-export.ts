import { matchAll, matchUpcoming } from '@/db/booking-conditions';
import { selectBookingDetails } from '@/db/booking-details';
import { countBookingsByStatus } from '@/db/bookings';
import {
  clearEventFingerprints,
  matchCalendar,
  selectEventLink,
  selectObsoleteEventLinks,
  selectPendingExports,
} from '@/db/calendar-export';
import type { Booking, SeriesScope } from '@/lib/booking';
import type { CalendarChoice } from '@/lib/calendar-export/calendar';
import { UserError } from '@/lib/errors';

import { loadBookingsInScope } from '../bookings/series';
import { writeBookings } from '../bookings/write-bookings';
import type { ServiceContext } from '../context';
import { listAvailableCalendars } from './chosen-calendars';
import { hasLinkedEvent, syncCalendar } from './sync-calendar';

/** `missing`: the calendar was chosen on another phone, or was since removed, renamed or made read-only. */
export type CalendarStatus = { kind: 'available'; title: string } | { kind: 'none' | 'noAccess' | 'missing' };

export async function getCalendarStatus(
  context: ServiceContext,
  calendarId: string | null,
): Promise<CalendarStatus> {
  if (calendarId === null) return { kind: 'none' };
  if ((await context.ports.deviceCalendar.permission.getStatus()) !== 'granted') return { kind: 'noAccess' };
  const calendar = (await listAvailableCalendars(context)).find((chosen) => chosen.id === calendarId);
  return calendar ? { kind: 'available', title: calendar.title } : { kind: 'missing' };
}

/** `blocked`: the booking has a calendar that the app cannot write to. */
type ExportStatus = 'exported' | 'notExported' | 'blocked';

export async function getExportStatus(
  context: ServiceContext,
  { id, calendarId }: Pick<Booking, 'id' | 'calendarId'>,
): Promise<ExportStatus> {
  const { kind } = await getCalendarStatus(context, calendarId);
  if (kind !== 'available') return kind === 'none' ? 'notExported' : 'blocked';
  const link = await context.database.runQuery((db) => selectEventLink(db, id));
  return link && (await hasLinkedEvent(context, link)) ? 'exported' : 'notExported';
}

/** Throws when the event of the booking `id` is still waiting to be written or removed. */
function assertEventSynced({ database, settingsStore }: ServiceContext, id: string) {
  return database.runQuery(async (db) => {
    const unsyncedRows = [
      ...(await selectObsoleteEventLinks(db)),
      ...(await selectPendingExports(db, settingsStore.getState().currencyCode)),
    ];
    if (unsyncedRows.some((row) => row.id === id))
      throw new UserError('Your calendar didn’t accept the change. Showtally will keep trying.');
  });
}

/** Stores `choice` and writes the events now, which recreates one that the user deleted by hand. */
export async function exportBooking(
  context: ServiceContext,
  id: string,
  choice: CalendarChoice,
  scope: SeriesScope = 'single',
) {
  await context.database.runTransaction(async (db) => {
    const bookings = await loadBookingsInScope(db, id, scope);
    await writeBookings(
      db,
      bookings.map((booking) => ({ ...booking, ...choice })),
    );
    await clearEventFingerprints(
      db,
      bookings.map((booking) => booking.id),
    );
  });
  await syncCalendar(context);
  await assertEventSynced(context, id);
}

function matchUpcomingInCalendar({ ports }: ServiceContext, calendarId: string) {
  return matchAll(matchCalendar(calendarId), matchUpcoming(ports.device.getNowMs()));
}

/** Counts upcoming bookings only. Resolves with 0 when the calendar is not missing. */
export async function countBookingsInMissingCalendar(context: ServiceContext, calendarId: string) {
  if ((await getCalendarStatus(context, calendarId)).kind !== 'missing') return 0;
  const counts = await context.database.runQuery((db) =>
    countBookingsByStatus(db, matchUpcomingInCalendar(context, calendarId)),
  );
  return counts.booked;
}

/**
 * Moves the upcoming bookings of `previousCalendarId` to the calendar of `choice`. That calendar may be
 * shared more widely, so each booking keeps only those of its fields that `choice` also has.
 */
export function moveUpcomingToCalendar(
  context: ServiceContext,
  previousCalendarId: string,
  choice: CalendarChoice,
) {
  return context.database.runTransaction(async (db) => {
    const bookings = await selectBookingDetails(db, matchUpcomingInCalendar(context, previousCalendarId));
    const movedBookings = bookings.map((booking) => ({
      ...booking,
      calendarId: choice.calendarId,
      calendarFields: booking.calendarFields.filter((field) => choice.calendarFields.includes(field)),
    }));
    await writeBookings(db, movedBookings);
  });
}
