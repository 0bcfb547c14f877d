import { buildFileName } from '@/lib/file-name';
import { buildInvoiceDocument } from '@/lib/invoices/invoice-document';
import { buildInvoicePage } from '@/lib/invoices/invoice-page';
import type { InvoiceView } from '@/lib/invoices/invoice-state';

import { assertFeature } from '../access';
import type { ServiceContext } from '../context';
import { getDocumentFormatter } from '../settings';

function buildInvoiceHtml(context: ServiceContext, invoice: InvoiceView): string {
  const { invoiceSender } = context.settingsStore.getState();
  return buildInvoicePage(buildInvoiceDocument(invoice, invoiceSender, getDocumentFormatter(context)));
}

/** Leaves the status unchanged, because a cancelled share also resolves. */
export async function shareInvoice(context: ServiceContext, invoice: InvoiceView) {
  assertFeature(context, 'invoices');
  await context.ports.documents.sharePdf({
    fileName: buildFileName(`Invoice ${invoice.number} ${invoice.billToName}`, 'pdf'),
    html: buildInvoiceHtml(context, invoice),
  });
}

export async function printInvoice(context: ServiceContext, invoice: InvoiceView) {
  assertFeature(context, 'invoices');
  await context.ports.documents.printHtml(buildInvoiceHtml(context, invoice));
}
