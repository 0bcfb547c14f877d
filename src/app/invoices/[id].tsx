import { useLocalSearchParams } from 'expo-router';

import { InvoiceFooterButtons } from '@/components/invoices/InvoiceFooterButtons';
import { InvoiceMenuButton } from '@/components/invoices/InvoiceMenuButton';
import { InvoiceSummary } from '@/components/invoices/InvoiceSummary';
import { InvoicePreview } from '@/components/invoices/preview/InvoicePreview';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { useInvoice } from '@/state/invoices';

export default function InvoiceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader query={useInvoice(id)} recordLabel="invoice">
      {(invoice) => (
        <Screen
          header={
            <ScreenHeader title={invoice.number}>
              <InvoiceMenuButton invoice={invoice} />
            </ScreenHeader>
          }
          footer={<InvoiceFooterButtons invoice={invoice} />}
        >
          <ScrollBody>
            <InvoiceSummary invoice={invoice} />
            <InvoicePreview invoice={invoice} />
          </ScrollBody>
        </Screen>
      )}
    </RecordLoader>
  );
}
