import { describeDeletionImpact } from '@/lib/deletion-impact';
import { setBookingStatus } from '@/services/bookings/booking-status';
import type { BookingView } from '@/services/bookings/booking-view';
import { deleteBooking, getBookingDeletionImpact } from '@/services/bookings/delete-booking';
import type { ServiceContext } from '@/services/context';
import { useAction } from '@/state/actions';
import { showToast } from '@/state/toast';

import { IconButton } from '../../IconButton';
import { showActionMenu, showConfirmation } from '../../overlays/prompts';
import { goBack } from '../../screen/navigation';
import { askSeriesScope } from '../ask-series-scope';
import type { BookingProps } from './booking-props';
import { openRebookingForm } from './booking-routes';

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

async function confirmDeletion(context: ServiceContext, booking: BookingView) {
  const message = describeDeletionImpact(await getBookingDeletionImpact(context, booking.id));
  if (
    !(await showConfirmation({
      title: 'Delete this gig?',
      message,
      confirmLabel: 'Delete gig',
      isDestructive: true,
    }))
  )
    return;
  await deleteBooking(context, booking.id);
  goBack();
  showToast({ message: 'Gig deleted' });
}

export function BookingMenuButton({ booking }: BookingProps) {
  const { id, status } = booking;
  const [openMenu] = useAction((context) =>
    showActionMenu('This gig', [
      { label: 'Book again', icon: 'repeat', onSelect: () => openRebookingForm(id) },
      status === 'booked' && {
        label: 'Mark completed',
        icon: 'check-circle',
        color: 'completed',
        onSelect: () => setBookingStatus(context, id, 'completed'),
      },
      status !== 'booked' && {
        label: status === 'cancelled' ? 'Un-cancel' : 'Mark as not played',
        icon: 'rotate-ccw',
        color: 'booked',
        onSelect: () => setBookingStatus(context, id, 'booked'),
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
