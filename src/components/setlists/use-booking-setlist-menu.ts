import type { Setlist } from '@/lib/setlists/setlist';
import { assertFeature } from '@/services/access';
import { useAction } from '@/state/actions';
import { openSetlistPicker } from '@/state/setlists';

import { attachSetlistWithUndo } from './attach-setlist';
import { listNewSetlistActions } from './new-setlist';
import { showActionMenu } from '../overlays/prompts';

/** Returns the handler that offers to choose, create or take off the booking's setlist. */
export function useBookingSetlistMenu(bookingId: string, attachedSetlist: Setlist | null) {
  const [attachSetlist] = useAction(attachSetlistWithUndo);
  const [openMenu] = useAction(async (context) => {
    if (!attachedSetlist) assertFeature(context, 'setlists');
    await showActionMenu('Setlist for this gig', [
      {
        label: 'Choose a setlist',
        description: 'One that you already have',
        icon: 'list',
        color: 'person',
        onSelect: () => openSetlistPicker((setlistId) => attachSetlist(bookingId, setlistId)),
      },
      ...listNewSetlistActions(context, bookingId),
      attachedSetlist !== null && {
        label: 'Take it off this gig',
        description: 'The setlist itself is kept',
        icon: 'minus-circle',
        color: 'expense',
        onSelect: () => attachSetlist(bookingId, null),
      },
    ]);
  });
  return openMenu;
}
