import type { PeriodSummary } from '@/lib/taxes/ledger-groups';
import { useFormatter } from '@/state/settings';

import { AmountLine } from '../AmountLine';
import { Card } from '../Card';
import { Figure } from '../Figure';
import { MileageRateNote } from '../money/MileageRateNote';

interface NetProfitCardProps {
  label: string;
  summary: PeriodSummary;
}

export function NetProfitCard({ label, summary }: NetProfitCardProps) {
  const { formatExactAmount } = useFormatter();
  return (
    <Card>
      <Figure label={label} amountCents={summary.netProfitCents} />
      <AmountLine
        label="Gross receipts"
        amount={formatExactAmount(summary.receiptsLine.amountCents)}
        color="income"
      />
      <AmountLine label="Deductions" amount={formatExactAmount(-summary.expensesCents)} color="expense" />
      <MileageRateNote entries={summary.trips} />
    </Card>
  );
}
