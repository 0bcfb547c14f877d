import { InvoiceList } from '@/components/invoices/InvoiceList';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { LockedScreen } from '@/components/taxes/LockedScreen';
import { useInvoiceOverview } from '@/state/invoices';
import { useHasFeature } from '@/state/tier';

export default function InvoicesScreen() {
  const hasFeature = useHasFeature('invoices');
  return (
    <RecordLoader query={useInvoiceOverview()} recordLabel="invoice">
      {(overview) =>
        hasFeature || overview.invoiceCount > 0 ? (
          <InvoiceList {...overview} />
        ) : (
          <LockedScreen feature="invoices" />
        )
      }
    </RecordLoader>
  );
}
