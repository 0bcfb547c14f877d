import { calculateTakeCents } from '@/lib/booking-totals';
import { sumAmountCents } from '@/lib/collections';
import { useFormatter } from '@/state/settings';
import { getAmountColor } from '@/theme';

import type { BookingFieldsProps } from './booking-form-props';
import { useLineupPreview } from './use-lineup-preview';
import { Stat } from '../../Stat';

interface TakeStatProps extends BookingFieldsProps {
  tipsCents: number;
}

export function TakeStat({ form, tipsCents }: TakeStatProps) {
  const { split, cuts } = useLineupPreview(form);
  const { formatAmount } = useFormatter();
  const takeCents = calculateTakeCents({
    payCents: split.payCents,
    tipsCents,
    cutsCents: sumAmountCents(cuts),
  });
  return <Stat label="Your take" value={formatAmount(takeCents)} color={getAmountColor(takeCents)} />;
}
