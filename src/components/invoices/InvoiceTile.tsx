import type { Booking } from '@/lib/booking';
import { INVOICE_STATE_LABELS, isInvoiceOpen } from '@/lib/invoices/invoice-state';
import { assertFeature } from '@/services/access';
import type { ServiceContext } from '@/services/context';
import { listBookingInvoices } from '@/services/invoices/invoice-views';
import { assertNotCancelled } from '@/services/invoices/save-invoice';
import { useAction } from '@/state/actions';
import { openInvoice, openInvoiceForm } from '@/state/invoices';

import { ActionTile } from '../ActionTile';
import type { BookingProps } from '../bookings/sheet/booking-props';
import { type MenuAction, showActionMenu } from '../overlays/prompts';

function startInvoice(context: ServiceContext, booking: Booking) {
  assertNotCancelled(booking);
  assertFeature(context, 'invoices');
  openInvoiceForm(booking.id);
}

/** Asks which invoice to open only when there is a choice. */
async function openBookingInvoice(context: ServiceContext, booking: Booking) {
  const invoices = await listBookingInvoices(context, booking.id);
  const currentInvoice = invoices.find(isInvoiceOpen);
  if (invoices.length === 0) return startInvoice(context, booking);
  if (currentInvoice && invoices.length === 1) return openInvoice(currentInvoice.id);

  const invoiceActions = invoices.map(({ id, number, state }): MenuAction => ({
    label: number,
    description: INVOICE_STATE_LABELS[state],
    icon: 'file-text',
    color: 'income',
    onSelect: () => openInvoice(id),
  }));
  await showActionMenu('Invoices for this gig', [
    ...invoiceActions,
    !currentInvoice && { label: 'New invoice', icon: 'plus', onSelect: () => startInvoice(context, booking) },
  ]);
}

export function InvoiceTile({ booking }: BookingProps) {
  const [handlePress] = useAction((context) => openBookingInvoice(context, booking));
  return <ActionTile label="Invoice" icon="file-text" color="income" onPress={handlePress} />;
}
