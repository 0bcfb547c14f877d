import type { TaxSummary } from '@/lib/taxes/tax-summary';
import { useFormatter } from '@/state/settings';

import { AmountLine } from '../../AmountLine';
import { Card } from '../../Card';
import { Figure } from '../../Figure';

interface NetProfitCardProps {
  summary: TaxSummary;
}

export function NetProfitCard({ summary }: NetProfitCardProps) {
  const { formatAmount } = useFormatter();
  return (
    <Card>
      <Figure label="Net profit" amountCents={summary.netProfitCents} />
      <AmountLine
        label="Gross receipts"
        amount={formatAmount(summary.receiptsLine.amountCents)}
        color="income"
      />
      <AmountLine label="Deductions" amount={formatAmount(-summary.expensesCents)} color="expense" />
    </Card>
  );
}
