import { Redirect, useLocalSearchParams } from 'expo-router';

import { InvoiceForm } from '@/components/invoices/form/InvoiceForm';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { LockedScreen } from '@/components/taxes/LockedScreen';
import { isAwaitingPayment } from '@/lib/invoices/invoice-state';
import { getInvoiceDraft } from '@/services/invoices/invoice-draft';
import { useInitialValuesQuery } from '@/state/queries';
import { useHasFeature } from '@/state/tier';

export default function InvoiceFormScreen() {
  const { bookingId = '' } = useLocalSearchParams<{ bookingId?: string }>();
  const query = useInitialValuesQuery((context) => getInvoiceDraft(context, bookingId));
  if (!useHasFeature('invoices')) return <LockedScreen feature="invoices" />;

  return (
    <RecordLoader query={query} recordLabel="gig">
      {(draft) =>
        draft.openInvoice && isAwaitingPayment(draft.openInvoice) ? (
          <Redirect href={{ pathname: '/invoices/[id]', params: { id: draft.openInvoice.id } }} />
        ) : (
          <InvoiceForm draft={draft} />
        )
      }
    </RecordLoader>
  );
}
