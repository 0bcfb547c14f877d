import {
  type ChosenCalendar,
  selectChosenCalendars,
  clearDefaultCalendar,
  upsertChosenCalendar,
} from '@/db/calendar-export';
import { DEFAULT_BOOKING_INPUT } from '@/lib/booking-input';
import {
  type CalendarChoice,
  type CalendarSelection,
  isSameCalendar,
  type WritableCalendar,
} from '@/lib/calendar-export/calendar';

import type { ServiceContext } from '../context';

type AvailableCalendar = ChosenCalendar & WritableCalendar;

/** The chosen calendars that the phone can still write to, most recently chosen first. It needs the permission. */
export async function listAvailableCalendars({
  database,
  ports,
}: ServiceContext): Promise<AvailableCalendar[]> {
  const writableCalendars = await ports.deviceCalendar.listWritableCalendars();
  return (await database.runQuery(selectChosenCalendars)).flatMap((chosen) => {
    const writable = writableCalendars.find((other) => isSameCalendar(chosen, other));
    return writable ? [{ ...chosen, ...writable }] : [];
  });
}

/** What the calendar sheet opens with. */
export interface CalendarOptions {
  calendars: WritableCalendar[];
  /** The booking's calendar, else the last one chosen, else the phone's only one. */
  suggestedCalendar?: WritableCalendar;
  /** The booking has a calendar that is not available. Nothing is suggested in its place. */
  isCurrentMissing: boolean;
  /** What new bookings start with. */
  defaultSelection?: CalendarSelection;
}

export async function getCalendarOptions(
  context: ServiceContext,
  calendarId: string | null,
): Promise<CalendarOptions> {
  const calendars = await context.ports.deviceCalendar.listWritableCalendars();
  const available = await listAvailableCalendars(context);
  const current = available.find((calendar) => calendar.id === calendarId);
  const onlyCalendar = calendars.length === 1 ? calendars[0] : undefined;
  const [defaultSelection] = available.flatMap((calendar) =>
    calendar.defaultFields ? [{ calendar, fields: calendar.defaultFields }] : [],
  );
  return {
    calendars,
    suggestedCalendar: calendarId === null ? (available[0] ?? onlyCalendar) : current,
    isCurrentMissing: calendarId !== null && !current,
    defaultSelection,
  };
}

/** Records that the user chose the calendar on this phone. Resolves with what the booking stores. */
export function saveCalendarSelection(
  { database, ports: { device } }: ServiceContext,
  { calendar, fields, isDefault }: CalendarSelection,
): Promise<CalendarChoice> {
  return database.runTransaction(async (db) => {
    if (isDefault !== undefined) await clearDefaultCalendar(db);
    const existing = (await selectChosenCalendars(db)).find((chosen) => isSameCalendar(chosen, calendar));
    const id = existing?.id ?? device.createId();
    const defaultFields = isDefault ? fields : (existing?.defaultFields ?? null);
    await upsertChosenCalendar(db, { ...calendar, id, defaultFields, chosenAtMs: device.getNowMs() });
    return { calendarId: id, calendarFields: fields };
  }, 'device');
}

/** The calendar and fields that a new booking's form opens with. */
export async function getDefaultCalendarChoice({ database, ports }: ServiceContext): Promise<CalendarChoice> {
  const hasAccess = (await ports.deviceCalendar.permission.getStatus()) === 'granted';
  const calendars = hasAccess ? await database.runQuery(selectChosenCalendars) : [];
  const calendar = calendars.find((chosen) => chosen.defaultFields);
  return {
    calendarId: calendar?.id ?? null,
    calendarFields: calendar?.defaultFields ?? DEFAULT_BOOKING_INPUT.calendarFields,
  };
}
