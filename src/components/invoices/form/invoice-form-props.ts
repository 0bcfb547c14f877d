import type { Control } from 'react-hook-form';

import type { InvoiceFormValues, InvoiceInput } from '@/lib/invoices/invoice-form';
import type { InvoiceDraft } from '@/services/invoices/invoice-draft';

/** The props of each part of the invoice form. */
export interface InvoiceFormPartProps {
  control: Control<InvoiceFormValues, unknown, InvoiceInput>;
  draft: InvoiceDraft;
}
