import { DEFAULT_BOOKING_INPUT } from '@/lib/booking-input';
import type { CalendarChoice, CalendarSelection } from '@/lib/calendar-export/calendar';
import { UserError } from '@/lib/errors';
import { getCalendarOptions, saveCalendarSelection } from '@/services/calendar-export/chosen-calendars';
import type { ServiceContext } from '@/services/context';

import { CalendarExportSheet } from './CalendarExportSheet';
import { showPrompt } from '../overlays/prompts';
import { type PermissionCopy, requestPermission } from '../overlays/request-permission';

const CALENDAR_COPY: PermissionCopy = {
  icon: 'calendar',
  title: 'Put gigs on your calendar',
  message:
    'Showtally needs full calendar access to add your gigs and keep them up to date. You choose the calendar and which details go along.',
  deniedTitle: 'Calendar access is off',
};

export const CALENDAR_FAILURE_MESSAGE = 'Your calendar couldn’t be reached. Try again.';

/** Asks for the permission, the calendar and the fields. Resolves with null when the user backs out. */
export async function askCalendarChoice(
  context: ServiceContext,
  choice: CalendarChoice,
  submitLabel: string,
): Promise<CalendarChoice | null> {
  if (!(await requestPermission(context, context.ports.deviceCalendar.permission, CALENDAR_COPY)))
    return null;
  const options = await getCalendarOptions(context, choice.calendarId);
  if (options.calendars.length === 0)
    throw new UserError('This phone has no calendar to add to. Set one up in your calendar app first.');

  const result = await showPrompt<CalendarSelection | 'remove'>((key, resolvePrompt) => (
    <CalendarExportSheet
      key={key}
      choice={choice}
      options={options}
      submitLabel={submitLabel}
      onResolve={resolvePrompt}
    />
  ));
  if (result === 'remove') return { calendarId: null, calendarFields: DEFAULT_BOOKING_INPUT.calendarFields };
  return result && saveCalendarSelection(context, result);
}
