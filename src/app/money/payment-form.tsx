import { useLocalSearchParams } from 'expo-router';

import { PaymentForm } from '@/components/money/PaymentForm';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { deleteBookingPayment, saveBookingPayment } from '@/services/money/booking-payments';
import { getBookingPaymentDraft } from '@/services/money/payment-draft';
import { useInitialValuesQuery } from '@/state/queries';

export default function BookingPaymentFormScreen() {
  const { bookingId, id } = useLocalSearchParams<{ bookingId: string; id?: string }>();
  const query = useInitialValuesQuery((context) => getBookingPaymentDraft(context, bookingId, id));
  return (
    <RecordLoader query={query} recordLabel="payment">
      {(draft) => (
        <PaymentForm
          title="Payment received"
          draft={draft}
          refundHint="You gave money back"
          savePayment={saveBookingPayment}
          deletePayment={deleteBookingPayment}
          restorePayment={saveBookingPayment}
        />
      )}
    </RecordLoader>
  );
}
