import type { ServiceContext } from '@/services/context';
import { setBookingSetlist } from '@/services/setlists/booking-setlists';
import { showToast } from '@/state/toast';

/** Null detaches the booking's setlist. Undo brings back the previous one. */
export async function attachSetlistWithUndo(
  context: ServiceContext,
  bookingId: string,
  setlistId: string | null,
) {
  const previousSetlistId = await setBookingSetlist(context, bookingId, setlistId);
  const attachedMessage =
    previousSetlistId && previousSetlistId !== setlistId
      ? 'Replaced the gig’s setlist'
      : 'Setlist attached to the gig';
  showToast({
    message: setlistId ? attachedMessage : 'Setlist taken off the gig',
    undoChange: () => setBookingSetlist(context, bookingId, previousSetlistId),
  });
}
