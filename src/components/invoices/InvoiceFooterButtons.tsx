import { isAwaitingPayment } from '@/lib/invoices/invoice-state';
import { shareInvoice } from '@/services/invoices/share-invoice';
import { useAction } from '@/state/actions';
import { openInvoiceForm } from '@/state/invoices';
import { useFormatter } from '@/state/settings';

import { Button } from '../Button';
import { promptInvoicePaid, sendDraft } from './invoice-actions';
import type { InvoiceProps } from './invoice-props';
import { SHARE_FAILURE_MESSAGE } from '../exports/share-failure';

export function InvoiceFooterButtons({ invoice }: InvoiceProps) {
  const formatter = useFormatter();
  const [sendInvoice, isSending] = useAction((context) => sendDraft(context, invoice), SHARE_FAILURE_MESSAGE);
  const [shareCopy, isSharing] = useAction(
    (context) => shareInvoice(context, invoice),
    SHARE_FAILURE_MESSAGE,
  );
  const [markPaid] = useAction((context) => promptInvoicePaid(context, invoice, formatter));

  if (invoice.state === 'draft') {
    return (
      <>
        <Button
          label="Edit"
          icon="edit-2"
          variant="secondary"
          onPress={() => openInvoiceForm(invoice.bookingId)}
        />
        <Button label="Send PDF" icon="send" isFlexible isBusy={isSending} onPress={sendInvoice} />
      </>
    );
  }
  if (isAwaitingPayment(invoice)) {
    return (
      <>
        <Button label="Share" icon="share" variant="secondary" isBusy={isSharing} onPress={shareCopy} />
        <Button label="Mark paid" icon="check-circle" isFlexible onPress={markPaid} />
      </>
    );
  }
  return (
    <Button
      label="Share a copy"
      icon="share"
      variant="secondary"
      isFlexible
      isBusy={isSharing}
      onPress={shareCopy}
    />
  );
}
