import { useLocalSearchParams } from 'expo-router';

import { PaymentForm } from '@/components/money/PaymentForm';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { deleteCutPayment, restoreCutPayment, saveCutPayment } from '@/services/money/cut-payments';
import { getCutPaymentDraft } from '@/services/money/payment-draft';
import { useInitialValuesQuery } from '@/state/queries';

export default function CutPaymentFormScreen() {
  const { cutId, id } = useLocalSearchParams<{ cutId: string; id?: string }>();
  const query = useInitialValuesQuery((context) => getCutPaymentDraft(context, cutId, id));
  return (
    <RecordLoader query={query} recordLabel="payment">
      {(draft) => (
        <PaymentForm
          title="Bandmate payment"
          draft={draft}
          refundHint="They gave money back"
          savePayment={saveCutPayment}
          deletePayment={deleteCutPayment}
          restorePayment={restoreCutPayment}
        />
      )}
    </RecordLoader>
  );
}
