import type { InvoiceView } from '@/lib/invoices/invoice-state';

export interface InvoiceProps {
  invoice: InvoiceView;
}
