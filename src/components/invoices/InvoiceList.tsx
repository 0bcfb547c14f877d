import { useState } from 'react';

import type { InvoiceView } from '@/lib/invoices/invoice-state';
import { assertFeature } from '@/services/access';
import { useAction } from '@/state/actions';
import { openBookingPicker } from '@/state/bookings';
import { openInvoiceForm, useInvoices } from '@/state/invoices';

import { IconButton } from '../IconButton';
import { PagedList } from '../PagedList';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { SegmentedControl } from '../SegmentedControl';
import { StateMessage } from '../StateMessage';
import { InvoiceCard } from './InvoiceCard';
import { InvoiceTotalsCard } from './InvoiceTotalsCard';
import { SenderRow } from './SenderRow';

const FIRST_USE_MESSAGE = {
  icon: 'file-text',
  title: 'No invoices yet',
  message: 'Pick a gig, and its pay, deposit and client fill in by themselves.',
} as const;
const ALL_PAID_MESSAGE = {
  icon: 'check-circle',
  title: 'All paid up',
  message: 'No invoice is waiting for money.',
} as const;

interface InvoiceListProps {
  invoiceCount: number;
  unpaidInvoices: InvoiceView[];
}

export function InvoiceList({ invoiceCount, unpaidInvoices }: InvoiceListProps) {
  const [showsAll, setShowsAll] = useState(unpaidInvoices.length === 0);
  const allInvoicesQuery = useInvoices();
  const [startInvoice] = useAction(async (context) => {
    assertFeature(context, 'invoices');
    openBookingPicker((booking) => openInvoiceForm(booking.id));
  });
  const filterOptions = [
    { value: false, label: `Unpaid · ${unpaidInvoices.length}` },
    { value: true, label: `All · ${invoiceCount}` },
  ];

  return (
    <Screen
      header={
        <ScreenHeader title="Invoices">
          <IconButton icon="plus" label="New invoice" variant="primary" onPress={startInvoice} />
        </ScreenHeader>
      }
    >
      <PagedList
        query={showsAll ? allInvoicesQuery : { items: unpaidInvoices }}
        header={
          invoiceCount > 0 && (
            <>
              <InvoiceTotalsCard invoices={unpaidInvoices} />
              <SenderRow />
              <SegmentedControl
                label="Show"
                options={filterOptions}
                value={showsAll}
                onChange={setShowsAll}
              />
            </>
          )
        }
        renderItem={(invoice) => <InvoiceCard invoice={invoice} />}
        emptyState={
          <StateMessage
            {...(invoiceCount === 0 ? FIRST_USE_MESSAGE : ALL_PAID_MESSAGE)}
            color="income"
            action={{ label: 'Invoice a gig', onPress: startInvoice }}
          />
        }
      />
    </Screen>
  );
}
