import { router } from 'expo-router';

import { formatShortDate } from '@/lib/date-format';
import { type Payment, PAYMENT_METHOD_LABELS } from '@/lib/payment';
import { joinParts } from '@/lib/text';
import { useFormatter, useToday } from '@/state/settings';
import { getAmountColor } from '@/theme';

import { BalanceRow } from './BalanceRow';
import type { BookingProps } from './booking-props';
import { openPaymentForm } from './booking-routes';
import { ListRow } from '../../ListRow';
import { RowGroup } from '../../RowGroup';
import { SectionHeader } from '../../SectionHeader';

/** Money received for the gig, its open balance, and money paid to the lineup. */
export function PaymentSection({ booking }: BookingProps) {
  const { formatSignedAmount } = useFormatter();
  const today = useToday();
  const cutPayments = booking.cuts.flatMap((cut) =>
    cut.payments.map((payment) => ({ ...payment, personName: cut.personName })),
  );
  const hasBalance = booking.owedCents > 0;

  function describePayment(payment: Payment): string {
    return joinParts([formatShortDate(payment.date, today), PAYMENT_METHOD_LABELS[payment.method]]);
  }

  function getPaymentName(payment: Payment): string {
    if (payment.amountCents < 0) return 'Refund';
    return payment.date < booking.date && payment.amountCents < booking.payCents ? 'Deposit' : 'Payment';
  }

  return (
    <>
      <SectionHeader
        title="Payments"
        action={{
          label: 'Add',
          accessibilityLabel: 'Add payment',
          onPress: () => openPaymentForm(booking.id),
        }}
      />
      <RowGroup>
        {booking.payments.map((payment) => (
          <ListRow
            key={payment.id}
            icon={payment.amountCents < 0 ? 'corner-up-left' : 'arrow-down-left'}
            iconColor={getAmountColor(payment.amountCents)}
            title={getPaymentName(payment)}
            subtitle={describePayment(payment)}
            value={formatSignedAmount(payment.amountCents)}
            valueColor={getAmountColor(payment.amountCents)}
            onPress={() => openPaymentForm(booking.id, payment.id)}
          />
        ))}
        {hasBalance && <BalanceRow booking={booking} />}
        {cutPayments.map((payment) => (
          <ListRow
            key={payment.id}
            icon="arrow-up-right"
            iconColor="person"
            title={`${payment.amountCents < 0 ? 'Back from' : 'To'} ${payment.personName}`}
            subtitle={describePayment(payment)}
            value={formatSignedAmount(-payment.amountCents)}
            valueColor="person"
            onPress={() =>
              router.push({
                pathname: '/money/cut-payment-form',
                params: { cutId: payment.cutId, id: payment.id },
              })
            }
          />
        ))}
        {!hasBalance && booking.payments.length + cutPayments.length === 0 && (
          <ListRow icon="check" iconColor="potential" title="Nothing is owed for this gig" />
        )}
      </RowGroup>
    </>
  );
}
