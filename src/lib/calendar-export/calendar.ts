import { type Booking, CALENDAR_FIELDS, type CalendarField } from '../booking';

/** A calendar that the phone can write to. */
export interface WritableCalendar {
  /** The system's id. Android numbers its calendars, so on another phone it names another calendar. */
  systemId: string;
  title: string;
  accountName: string;
  color: string;
}

/** `calendarId` is the random id that a calendar gets when the user chooses it on this phone. */
export type CalendarChoice = Pick<Booking, 'calendarId' | 'calendarFields'>;

/** What the user picks in the calendar sheet. */
export interface CalendarSelection {
  calendar: WritableCalendar;
  fields: CalendarField[];
  /** True makes it the default for new bookings, false removes the default, and undefined keeps it. */
  isDefault?: boolean;
}

type CalendarIdentity = Omit<WritableCalendar, 'color'>;

/** The names count too, because the system's own transfer to a new phone copies the stored ids. */
export function isSameCalendar(first: CalendarIdentity, second: CalendarIdentity): boolean {
  return (
    first.systemId === second.systemId &&
    first.title === second.title &&
    first.accountName === second.accountName
  );
}

export function isSameSelection(first: CalendarSelection, second: CalendarSelection | undefined): boolean {
  return (
    second !== undefined &&
    isSameCalendar(first.calendar, second.calendar) &&
    CALENDAR_FIELDS.every((field) => first.fields.includes(field) === second.fields.includes(field))
  );
}
