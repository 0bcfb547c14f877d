import { router, useLocalSearchParams } from 'expo-router';

import { BookingForm } from '@/components/bookings/form/BookingForm';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { type BookingDraftSource, getBookingDraft } from '@/services/bookings/booking-draft';
import { createBooking } from '@/services/bookings/save-booking';
import { useInitialValuesQuery } from '@/state/queries';

export default function NewBookingScreen() {
  const source = useLocalSearchParams<BookingDraftSource>();
  const query = useInitialValuesQuery((context) => getBookingDraft(context, source));
  return (
    <RecordLoader query={query} recordLabel="gig">
      {(draft) => (
        <BookingForm
          draft={draft}
          saveBooking={(context, { input, repeat }) => createBooking(context, input, repeat)}
          onSaved={(id) => router.replace({ pathname: '/bookings/[id]', params: { id } })}
        />
      )}
    </RecordLoader>
  );
}
