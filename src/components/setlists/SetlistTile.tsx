import { openSetlist, useBookingSetlist } from '@/state/setlists';

import { ActionTile } from '../ActionTile';
import { useBookingSetlistMenu } from './use-booking-setlist-menu';
import type { BookingProps } from '../bookings/sheet/booking-props';

export function SetlistTile({ booking }: BookingProps) {
  const { data: setlist = null } = useBookingSetlist(booking.id);
  const openMenu = useBookingSetlistMenu(booking.id, setlist);
  return (
    <ActionTile
      label="Setlist"
      icon="list"
      color="song"
      onPress={setlist ? () => openSetlist(setlist.id) : openMenu}
    />
  );
}
