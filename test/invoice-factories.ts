import { requireRecord } from '@/lib/errors';
import type { InvoiceInput } from '@/lib/invoices/invoice-form';
import type { InvoiceView } from '@/lib/invoices/invoice-state';
import type { ServiceContext } from '@/services/context';
import { getInvoiceDraft } from '@/services/invoices/invoice-draft';
import { markInvoiceSent } from '@/services/invoices/invoice-status';
import { getInvoiceView } from '@/services/invoices/invoice-views';
import { saveInvoice } from '@/services/invoices/save-invoice';

export async function reloadInvoice(context: ServiceContext, { id }: { id: string }): Promise<InvoiceView> {
  return requireRecord(await getInvoiceView(context, id), 'invoice');
}

/** Adds a draft with the form's defaults. */
export async function addInvoice(
  context: ServiceContext,
  booking: { id: string },
  overrides: Partial<InvoiceInput> = {},
): Promise<InvoiceView> {
  const { input } = requireRecord(await getInvoiceDraft(context, booking.id), 'gig');
  return reloadInvoice(context, { id: await saveInvoice(context, booking.id, { ...input, ...overrides }) });
}

export async function addSentInvoice(
  context: ServiceContext,
  booking: { id: string },
  overrides: Partial<InvoiceInput> = {},
): Promise<InvoiceView> {
  const invoice = await addInvoice(context, booking, overrides);
  await markInvoiceSent(context, invoice.id);
  return reloadInvoice(context, invoice);
}
