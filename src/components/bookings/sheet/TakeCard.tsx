import { formatPercent } from '@/lib/money';
import { useFormatter } from '@/state/settings';
import { getAmountColor } from '@/theme';

import type { BookingProps } from './booking-props';
import { AmountLine } from '../../AmountLine';
import { Badge } from '../../Badge';
import { Card } from '../../Card';
import { Divider } from '../../Divider';
import { Figure } from '../../Figure';
import { Row } from '../../Flex';
import { MileageRateNote } from '../../money/MileageRateNote';

export function TakeCard({ booking }: BookingProps) {
  const { totals } = booking;
  const { formatAmount, formatSignedAmount, formatDistance } = useFormatter();
  const isLoss = totals.profitCents < 0;
  const profitColor = getAmountColor(totals.profitCents);
  const costLines = [
    {
      label: `Commission, ${formatPercent(booking.commissionBasisPoints)}`,
      costCents: totals.commissionCents,
    },
    { label: 'Expenses', costCents: totals.expensesCents },
    { label: `Mileage, ${formatDistance(totals.distanceMiles)}`, costCents: totals.mileageCents },
  ].filter((line) => line.costCents !== 0);

  return (
    <Card>
      <Row isWrapping justify="space-between" gap="xs">
        <Figure label="Your take" amountCents={totals.takeCents} />
        <Badge
          label={`${formatAmount(Math.abs(totals.profitCents))} ${isLoss ? 'loss' : 'profit'}`}
          icon={isLoss ? 'trending-down' : 'trending-up'}
          color={profitColor}
        />
      </Row>
      <AmountLine
        label={booking.status === 'cancelled' ? 'Received' : 'Pay'}
        amount={formatAmount(totals.payCents)}
      />
      {totals.tipsCents !== 0 && (
        <AmountLine label="Tips" amount={formatSignedAmount(totals.tipsCents)} color="income" />
      )}
      {totals.cutsCents !== 0 && (
        <AmountLine label="Bandmate cuts" amount={formatSignedAmount(-totals.cutsCents)} color="person" />
      )}
      {(costLines.length > 0 || totals.otherIncomeCents !== 0) && (
        <>
          <Divider />
          {costLines.map(({ label, costCents }) => (
            <AmountLine key={label} label={label} amount={formatSignedAmount(-costCents)} color="expense" />
          ))}
          <AmountLine label="Profit" amount={formatAmount(totals.profitCents)} color={profitColor} />
        </>
      )}
      {totals.otherIncomeCents !== 0 && (
        <AmountLine
          label="Other income"
          amount={formatSignedAmount(totals.otherIncomeCents)}
          color="income"
        />
      )}
      <MileageRateNote entries={booking.entries} />
    </Card>
  );
}
