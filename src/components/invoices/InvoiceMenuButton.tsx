import {
  type InvoiceView,
  isAwaitingPayment,
  isInvoiceOpen,
  isMarkedPaid,
} from '@/lib/invoices/invoice-state';
import type { ServiceContext } from '@/services/context';
import { markInvoiceUnpaid, voidInvoice } from '@/services/invoices/invoice-status';
import { deleteInvoice } from '@/services/invoices/save-invoice';
import { printInvoice } from '@/services/invoices/share-invoice';
import { useAction } from '@/state/actions';
import { openInvoiceForm, openSenderForm } from '@/state/invoices';
import { showToast } from '@/state/toast';

import { IconButton } from '../IconButton';
import { markSentWithUndo } from './invoice-actions';
import type { InvoiceProps } from './invoice-props';
import { showActionMenu, showConfirmation } from '../overlays/prompts';
import { goBack } from '../screen/navigation';

async function confirmUnpaid(context: ServiceContext, invoice: InvoiceView) {
  const isConfirmed = await showConfirmation({
    title: `Mark ${invoice.number} unpaid?`,
    message: 'What “Mark paid” put in your books comes out again. Other payments on the gig stay.',
    confirmLabel: 'Mark unpaid',
    isDestructive: true,
  });
  if (isConfirmed) await markInvoiceUnpaid(context, invoice.id);
}

async function confirmVoid(context: ServiceContext, invoice: InvoiceView) {
  const isConfirmed = await showConfirmation({
    title: `Void ${invoice.number}?`,
    message:
      'It stays on file, but can’t be paid or reopened. The gig’s pay is still owed, and you can write a new invoice.',
    confirmLabel: 'Void invoice',
    isDestructive: true,
  });
  if (isConfirmed) await voidInvoice(context, invoice.id);
}

async function confirmDeletion(context: ServiceContext, invoice: InvoiceView) {
  const isConfirmed = await showConfirmation({
    title: `Delete ${invoice.number}?`,
    message: 'The gig and any money you’ve recorded stay. This number won’t be used again.',
    confirmLabel: 'Delete invoice',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await deleteInvoice(context, invoice.id);
  goBack();
  showToast({ message: 'Invoice deleted' });
}

export function InvoiceMenuButton({ invoice }: InvoiceProps) {
  const isDraft = invoice.state === 'draft';
  const allowsNewInvoice = !isInvoiceOpen(invoice) && invoice.booking.status !== 'cancelled';
  const [startPrinting] = useAction(
    (context) => printInvoice(context, invoice),
    'That couldn’t be printed. Try again.',
  );
  const [openMenu] = useAction((context) =>
    showActionMenu(invoice.number, [
      isDraft && {
        label: 'Mark sent',
        description: 'If you handed it over another way',
        icon: 'send',
        color: 'booked',
        onSelect: () => markSentWithUndo(context, invoice),
      },
      isDraft && { label: 'Your details', icon: 'user', color: 'person', onSelect: openSenderForm },
      allowsNewInvoice && {
        label: 'New invoice for this gig',
        icon: 'plus',
        color: 'income',
        onSelect: () => openInvoiceForm(invoice.bookingId),
      },
      { label: 'Print', icon: 'printer', onSelect: startPrinting },
      isMarkedPaid(invoice) && {
        label: 'Mark unpaid',
        icon: 'rotate-ccw',
        color: 'date',
        onSelect: () => confirmUnpaid(context, invoice),
      },
      isAwaitingPayment(invoice) && {
        label: 'Void',
        description: 'To withdraw or correct it',
        icon: 'slash',
        color: 'date',
        onSelect: () => confirmVoid(context, invoice),
      },
      {
        label: 'Delete',
        icon: 'trash-2',
        color: 'expense',
        onSelect: () => confirmDeletion(context, invoice),
      },
    ]),
  );
  return <IconButton icon="more-horizontal" label="More" onPress={openMenu} />;
}
