import { isInvoiceOpen } from '@/lib/invoices/invoice-state';
import { describeInvoiceTiming } from '@/lib/invoices/invoice-text';
import { joinParts } from '@/lib/text';
import { openInvoice } from '@/state/invoices';
import { useFormatter, useToday } from '@/state/settings';

import { Card } from '../Card';
import { SplitRow } from '../SplitRow';
import { Text } from '../Text';
import type { InvoiceProps } from './invoice-props';
import { InvoiceBadge } from './InvoiceBadge';

export function InvoiceCard({ invoice }: InvoiceProps) {
  const isOpen = isInvoiceOpen(invoice);
  const amount = useFormatter().formatAmount(isOpen ? invoice.openCents : invoice.totalCents);
  return (
    <Card onPress={() => openInvoice(invoice.id)}>
      <SplitRow
        end={
          <Text variant="cardTitle" color={isOpen ? 'income' : 'textSecondary'}>
            {amount}
          </Text>
        }
      >
        <Text variant="cardTitle" numberOfLines={2}>
          {invoice.billToName}
        </Text>
      </SplitRow>
      <SplitRow end={<InvoiceBadge invoice={invoice} />}>
        <Text variant="caption">
          {joinParts([invoice.number, describeInvoiceTiming(invoice, useToday())])}
        </Text>
      </SplitRow>
    </Card>
  );
}
