import { INVOICE_STATE_LABELS, type InvoiceState } from '@/lib/invoices/invoice-state';
import type { ColorName } from '@/theme';

import { Badge } from '../Badge';
import type { IconName } from '../Icon';
import type { InvoiceProps } from './invoice-props';

const STATE_STYLES: Record<InvoiceState, { icon: IconName; color: ColorName }> = {
  draft: { icon: 'edit-2', color: 'date' },
  sent: { icon: 'send', color: 'booked' },
  overdue: { icon: 'clock', color: 'expense' },
  paid: { icon: 'check', color: 'income' },
  writtenOff: { icon: 'minus-circle', color: 'cancelled' },
  cancelled: { icon: 'x', color: 'cancelled' },
  void: { icon: 'slash', color: 'cancelled' },
};

export function InvoiceBadge({ invoice: { state } }: InvoiceProps) {
  return <Badge label={INVOICE_STATE_LABELS[state]} {...STATE_STYLES[state]} />;
}
