import { hasBookingStarted } from '@/lib/booking';
import { describeDeletionImpact } from '@/lib/deletion-impact';
import { setBookingStatus } from '@/services/bookings/booking-status';
import type { BookingView } from '@/services/bookings/booking-view';
import { deleteBooking, getBookingDeletionImpact } from '@/services/bookings/delete-booking';
import type { ServiceContext } from '@/services/context';
import { writeOffBalance } from '@/services/money/booking-payments';
import { useAction } from '@/state/actions';
import { useNowMs } from '@/state/clock';
import { showToast } from '@/state/toast';

import { IconButton } from '../../IconButton';
import { showActionMenu, showConfirmation } from '../../overlays/prompts';
import { goBack } from '../../screen/navigation';
import { askSeriesScope } from '../ask-series-scope';
import type { BookingProps } from './booking-props';
import { openRebookingForm, openWrapUp } from './booking-routes';

async function confirmCancellation(context: ServiceContext, booking: BookingView) {
  const scope = await askSeriesScope(booking, 'Cancel');
  if (scope === null) return;
  const isConfirmed = await showConfirmation({
    title: scope === 'single' ? 'Cancel this gig?' : 'Cancel this and later gigs?',
    message: 'Nothing more is owed either way. Money already received or paid stays in your books.',
    confirmLabel: scope === 'single' ? 'Cancel gig' : 'Cancel gigs',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
  if (isConfirmed) await setBookingStatus(context, booking.id, 'cancelled', scope);
}

async function confirmWriteOff(context: ServiceContext, booking: BookingView) {
  const isConfirmed = await showConfirmation({
    title: 'Write off the balance?',
    message: 'The gig’s pay drops to what you received. Your bandmates’ cuts stay as they are.',
    confirmLabel: 'Write it off',
    isDestructive: true,
  });
  if (isConfirmed) await writeOffBalance(context, booking.id);
}

async function uncancelBooking(context: ServiceContext, booking: BookingView) {
  const scope = await askSeriesScope(booking, 'Un-cancel');
  if (scope !== null) await setBookingStatus(context, booking.id, 'booked', scope);
}

async function confirmDeletion(context: ServiceContext, booking: BookingView) {
  const scope = await askSeriesScope(booking, 'Delete');
  if (scope === null) return;
  const isSingle = scope === 'single';
  const isConfirmed = await showConfirmation({
    title: isSingle ? 'Delete this gig?' : 'Delete this and later gigs?',
    message: describeDeletionImpact(await getBookingDeletionImpact(context, booking.id, scope)),
    confirmLabel: isSingle ? 'Delete gig' : 'Delete gigs',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await deleteBooking(context, booking.id, scope);
  goBack();
  showToast({ message: isSingle ? 'Gig deleted' : 'Gigs deleted' });
}

export function BookingMenuButton({ booking }: BookingProps) {
  const { id, status } = booking;
  const canWriteOff = hasBookingStarted(booking, useNowMs()) && booking.totals.balanceCents > 0;
  const [openMenu] = useAction((context) =>
    showActionMenu('This gig', [
      { label: 'Book again', icon: 'repeat', onSelect: () => openRebookingForm(id) },
      status === 'booked' && {
        label: 'Mark completed',
        icon: 'check-circle',
        color: 'completed',
        onSelect: () => setBookingStatus(context, id, 'completed'),
      },
      status === 'completed' && {
        label: 'Wrap up',
        icon: 'check-circle',
        color: 'completed',
        onSelect: () => openWrapUp(id),
      },
      canWriteOff && {
        label: 'Write off the balance',
        icon: 'x-circle',
        color: 'date',
        onSelect: () => confirmWriteOff(context, booking),
      },
      status !== 'booked' && {
        label: status === 'cancelled' ? 'Un-cancel' : 'Mark as not played',
        icon: 'rotate-ccw',
        color: 'booked',
        onSelect: () =>
          status === 'cancelled'
            ? uncancelBooking(context, booking)
            : setBookingStatus(context, id, 'booked'),
      },
      status === 'booked' && {
        label: 'Cancel gig',
        icon: 'slash',
        color: 'date',
        onSelect: () => confirmCancellation(context, booking),
      },
      {
        label: 'Delete',
        icon: 'trash-2',
        color: 'expense',
        onSelect: () => confirmDeletion(context, booking),
      },
    ]),
  );
  return <IconButton icon="more-horizontal" label="More" onPress={openMenu} />;
}
