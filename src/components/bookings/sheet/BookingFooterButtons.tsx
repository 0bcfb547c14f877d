import { useToday } from '@/state/settings';

import type { BookingProps } from './booking-props';
import { openBookingEditor, openRebookingForm, openWrapUp } from './booking-routes';
import { Button } from '../../Button';

export function BookingFooterButtons({ booking: { id, date, status } }: BookingProps) {
  const canWrapUp = date <= useToday() && status === 'booked';
  return (
    <>
      <Button label="Edit" icon="edit-2" variant="secondary" onPress={() => openBookingEditor(id)} />
      {canWrapUp ? (
        <Button label="Wrap up this gig" icon="check-circle" isFlexible onPress={() => openWrapUp(id)} />
      ) : (
        <Button label="Book again" icon="repeat" isFlexible onPress={() => openRebookingForm(id)} />
      )}
    </>
  );
}
