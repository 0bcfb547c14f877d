import { useLocalSearchParams } from 'expo-router';

import { askSeriesScope } from '@/components/bookings/ask-series-scope';
import { BookingForm } from '@/components/bookings/form/BookingForm';
import { SAVE_CANCELLED } from '@/components/forms/use-record-form';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { getBookingFormValues } from '@/lib/booking-form';
import type { BookingInput } from '@/lib/booking-input';
import { type BookingView, getBookingView } from '@/services/bookings/booking-view';
import { editBooking } from '@/services/bookings/save-booking';
import type { ServiceContext } from '@/services/context';
import { useInitialValuesQuery } from '@/state/queries';

async function saveEdit(context: ServiceContext, booking: BookingView, input: BookingInput) {
  const scope = await askSeriesScope(booking, 'Save changes to');
  if (scope === null) return SAVE_CANCELLED;
  await editBooking(context, booking.id, input, scope);
  return booking.id;
}

export default function EditBookingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInitialValuesQuery((context) => getBookingView(context, id));
  return (
    <RecordLoader query={query} recordLabel="gig">
      {(booking) => (
        <BookingForm
          booking={booking}
          draft={{ values: getBookingFormValues(booking), venueDefaults: null }}
          saveBooking={(context, { input }) => saveEdit(context, booking, input)}
        />
      )}
    </RecordLoader>
  );
}
