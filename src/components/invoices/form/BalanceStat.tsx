import { useWatch } from 'react-hook-form';

import { sumBy } from '@/lib/collections';
import { parseAmountCents } from '@/lib/money';
import { useFormatter } from '@/state/settings';

import type { InvoiceFormPartProps } from './invoice-form-props';
import { Stat } from '../../Stat';

/** Follows the form as it is typed. An amount that does not parse counts as 0. */
export function BalanceStat({ control, draft: { booking, creditCents } }: InvoiceFormPartProps) {
  const { formatAmount } = useFormatter();
  const [scope, depositText, extraLines] = useWatch({
    control,
    name: ['scope', 'depositCents', 'extraLines'],
  });
  const feeCents = scope === 'deposit' ? (parseAmountCents(depositText) ?? 0) : booking.payCents;
  const extrasCents = sumBy(extraLines, (line) => parseAmountCents(line.amountCents) ?? 0);
  return (
    <Stat
      label="Due"
      value={formatAmount(Math.max(0, feeCents + extrasCents - creditCents))}
      color="income"
    />
  );
}
