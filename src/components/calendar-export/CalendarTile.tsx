import type { CalendarChoice } from '@/lib/calendar-export/calendar';
import { UserError } from '@/lib/errors';
import { formatCount } from '@/lib/text';
import type { BookingView } from '@/services/bookings/booking-view';
import {
  countBookingsInMissingCalendar,
  exportBooking,
  moveUpcomingToCalendar,
} from '@/services/calendar-export/booking-export';
import type { ServiceContext } from '@/services/context';
import { useAction } from '@/state/actions';
import { useExportStatus } from '@/state/calendar-export';
import { showToast } from '@/state/toast';

import { ActionTile } from '../ActionTile';
import { askCalendarChoice, CALENDAR_FAILURE_MESSAGE } from './ask-calendar-choice';
import { askSeriesScope } from '../bookings/ask-series-scope';
import type { BookingProps } from '../bookings/sheet/booking-props';
import { showConfirmation } from '../overlays/prompts';

const TILES = {
  notExported: { label: 'To calendar', icon: 'calendar', color: 'date' },
  exported: { label: 'In calendar', icon: 'check-square', color: 'date' },
  blocked: { label: 'Fix calendar', icon: 'alert-circle', color: 'expense' },
} as const;

async function offerToMoveOthers(
  context: ServiceContext,
  previousCalendarId: string,
  choice: CalendarChoice,
) {
  const bookingCount = await countBookingsInMissingCalendar(context, previousCalendarId);
  if (bookingCount === 0) return;
  const isConfirmed = await showConfirmation({
    icon: 'calendar',
    title: `Move ${formatCount(bookingCount, 'other gig')} too?`,
    message:
      'Your upcoming gigs from the missing calendar can go to this one, with no more detail than you just chose.',
    confirmLabel: 'Move gigs',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await moveUpcomingToCalendar(context, previousCalendarId, choice);
}

async function editExport(context: ServiceContext, booking: BookingView, isExported: boolean) {
  if (booking.status === 'cancelled') throw new UserError('A cancelled gig stays off your calendar.');
  const choice = await askCalendarChoice(context, booking, isExported ? 'Update event' : 'Add to calendar');
  if (!choice) return;
  const isRemoval = choice.calendarId === null;
  const scope = await askSeriesScope(booking, isRemoval ? 'Take off your calendar' : 'Put on your calendar');
  if (!scope) return;

  await exportBooking(context, booking.id, choice, scope);
  if (booking.calendarId !== null && !isRemoval) await offerToMoveOthers(context, booking.calendarId, choice);
  showToast({ message: isRemoval ? 'Taken off your calendar' : 'Your calendar is up to date' });
}

export function CalendarTile({ booking }: BookingProps) {
  const { data: status = 'notExported' } = useExportStatus(booking);
  const [openExport] = useAction(
    (context) => editExport(context, booking, status === 'exported'),
    CALENDAR_FAILURE_MESSAGE,
  );
  return <ActionTile {...TILES[status]} onPress={openExport} />;
}
