import { sumBy } from '@/lib/collections';
import type { InvoiceState, InvoiceView } from '@/lib/invoices/invoice-state';
import { useFormatter } from '@/state/settings';

import { AmountLine } from '../AmountLine';
import { Card } from '../Card';
import { Figure } from '../Figure';

function sumOpenCents(invoices: InvoiceView[], state: InvoiceState): number {
  return sumBy(invoices, (invoice) => (invoice.state === state ? invoice.openCents : 0));
}

interface InvoiceTotalsCardProps {
  invoices: InvoiceView[];
}

export function InvoiceTotalsCard({ invoices }: InvoiceTotalsCardProps) {
  const { formatAmount } = useFormatter();
  const overdueCents = sumOpenCents(invoices, 'overdue');
  const sentCents = sumOpenCents(invoices, 'sent');
  return (
    <Card>
      <Figure label="Sent and unpaid" amountCents={overdueCents + sentCents} />
      <AmountLine
        label="Overdue"
        amount={formatAmount(overdueCents)}
        color={overdueCents > 0 ? 'expense' : 'textPrimary'}
      />
      <AmountLine label="Not due yet" amount={formatAmount(sentCents)} />
    </Card>
  );
}
