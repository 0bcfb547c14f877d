import { router } from 'expo-router';

import { calculateCutBalanceCents, getEarnedCutCents } from '@/lib/booking-totals';
import { describeCutPayments } from '@/lib/books/payment-status';
import { type CutDetail, describeCutBasis } from '@/lib/cuts';
import { joinParts } from '@/lib/text';
import { useAction } from '@/state/actions';
import { openPerson } from '@/state/people';
import { useFormatter } from '@/state/settings';

import type { BookingProps } from './booking-props';
import { Avatar } from '../../Avatar';
import { Badge } from '../../Badge';
import { Button } from '../../Button';
import { ListRow } from '../../ListRow';
import { promptCutsPaid } from '../../money/mark-paid';

interface CutRowProps extends BookingProps {
  cut: CutDetail;
}

export function CutRow({ booking: { status, isSplitEvenly }, cut }: CutRowProps) {
  const formatter = useFormatter();
  const balanceCents = calculateCutBalanceCents(cut, status);
  const earnedCents = getEarnedCutCents(cut, status);
  const isPaid = balanceCents === 0 && earnedCents > 0;
  const subtitle = joinParts([
    status === 'cancelled' ? 'Cancelled' : describeCutBasis(cut, isSplitEvenly),
    formatter.formatAmount(earnedCents),
    !isPaid && describeCutPayments(cut, status, formatter),
  ]);

  function openPaymentForm() {
    router.push({ pathname: '/money/cut-payment-form', params: { cutId: cut.id } });
  }

  const [markPaid] = useAction((context) =>
    promptCutsPaid(context, [cut.id], {
      title: `${formatter.formatAmount(balanceCents)} to ${cut.personName}`,
      onOtherAmount: openPaymentForm,
    }),
  );
  const isOverpaid = balanceCents < 0;
  const buttonLabel = isOverpaid ? 'Refund' : 'Mark paid';
  const payButton = (
    <Button
      label={buttonLabel}
      accessibilityLabel={`${buttonLabel}: ${cut.personName}`}
      variant="secondary"
      isCompact
      onPress={isOverpaid ? openPaymentForm : markPaid}
    />
  );

  return (
    <ListRow
      leading={<Avatar name={cut.personName} />}
      title={cut.personName}
      subtitle={subtitle}
      trailing={balanceCents !== 0 ? payButton : isPaid && <Badge label="Paid" icon="check" color="income" />}
      onPress={() => openPerson(cut.personId)}
    />
  );
}
