import { z } from 'zod';

import { dateField, positiveAmountField } from '../fields';
import {
  calculateShareCents,
  divideRoundingHalfUp,
  formatAmountInput,
  FULL_SHARE_BASIS_POINTS,
} from '../money';
import { type Payment, PAYMENT_METHODS } from '../payment';

export const paymentFormSchema = z.object({
  amountCents: positiveAmountField,
  date: dateField,
  method: z.enum(PAYMENT_METHODS),
  isRefund: z.boolean(),
  /** The agent kept the commission, so the typed amount is what was left. */
  isNetOfCommission: z.boolean(),
});

type PaymentInput = z.output<typeof paymentFormSchema>;

export function getPaymentFormValues({
  amountCents,
  date,
  method,
}: Payment): z.input<typeof paymentFormSchema> {
  return {
    amountCents: formatAmountInput(Math.abs(amountCents) || null),
    date,
    method,
    isRefund: amountCents < 0,
    isNetOfCommission: false,
  };
}

export interface PaymentTerms {
  balanceCents: number;
  /** Below 100%. It is 0 for a payment to a bandmate. */
  commissionBasisPoints: number;
}

/** The amount that leaves `netCents` after commission. Where rounding allows two, it prefers the balance. */
export function calculateGrossCents(
  netCents: number,
  { balanceCents, commissionBasisPoints }: PaymentTerms,
): number {
  if (balanceCents - calculateShareCents(balanceCents, commissionBasisPoints) === netCents)
    return balanceCents;
  return divideRoundingHalfUp(
    netCents * FULL_SHARE_BASIS_POINTS,
    FULL_SHARE_BASIS_POINTS - commissionBasisPoints,
  );
}

export function getPaymentFields(input: PaymentInput, terms: PaymentTerms): Omit<Payment, 'id'> {
  const amountCents = input.isNetOfCommission
    ? calculateGrossCents(input.amountCents, terms)
    : input.amountCents;
  return { date: input.date, method: input.method, amountCents: input.isRefund ? -amountCents : amountCents };
}
