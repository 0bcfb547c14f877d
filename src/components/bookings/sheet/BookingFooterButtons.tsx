import type { BookingProps } from './booking-props';
import { openBookingEditor, openRebookingForm } from './booking-routes';
import { Button } from '../../Button';

export function BookingFooterButtons({ booking }: BookingProps) {
  return (
    <>
      <Button label="Edit" icon="edit-2" variant="secondary" onPress={() => openBookingEditor(booking.id)} />
      <Button label="Book again" icon="repeat" isFlexible onPress={() => openRebookingForm(booking.id)} />
    </>
  );
}
