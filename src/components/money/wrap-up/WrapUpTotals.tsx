import { useWatch } from 'react-hook-form';

import { calculateBookingTotals } from '@/lib/booking-totals';
import { buildWrapUpEntries } from '@/lib/books/wrap-up';
import { parseDistance } from '@/lib/distance';
import { convertToMiles } from '@/lib/locale';
import { parseAmountCents } from '@/lib/money';
import { useFormatter, useMileageRates, useSetting } from '@/state/settings';

import type { WrapUpFieldsProps } from './wrap-up-props';
import { Column } from '../../Flex';
import { HeroCard } from '../../HeroCard';
import { Text } from '../../Text';

/** The gig's take and profit, with the tips and miles that are being typed. */
export function WrapUpTotals({
  form: { control },
  view: { booking, canAddTips, canAddMiles },
}: WrapUpFieldsProps) {
  const [tipsText, distanceText] = useWatch({ control, name: ['tipsCents', 'distance'] });
  const { formatAmount } = useFormatter();
  const distanceUnit = useSetting('distanceUnit');
  const amounts = {
    tipsCents: canAddTips ? (parseAmountCents(tipsText) ?? 0) : 0,
    distanceMiles: canAddMiles ? convertToMiles(parseDistance(distanceText) ?? 0, distanceUnit) : 0,
  };
  const entries = [...booking.entries, ...buildWrapUpEntries(booking, amounts, () => 'preview')];
  const { takeCents, profitCents } = calculateBookingTotals({ ...booking, entries }, useMileageRates());

  return (
    <HeroCard>
      <Column accessible role="group">
        <Text variant="label" color="onHero">
          Your take
        </Text>
        <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {formatAmount(takeCents)}
        </Text>
        {profitCents !== takeCents && (
          <Text color="onHero">{`${formatAmount(Math.abs(profitCents))} ${profitCents < 0 ? 'loss' : 'profit'} after costs and miles`}</Text>
        )}
      </Column>
    </HeroCard>
  );
}
