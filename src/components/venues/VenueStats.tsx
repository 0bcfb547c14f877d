import { formatCount } from '@/lib/text';
import type { VenueDetail } from '@/services/venues';
import { useVenueEarnings } from '@/state/money';
import { useFormatter } from '@/state/settings';
import { getAmountColor } from '@/theme';

import { Stat } from '../Stat';
import { StatCard } from '../StatCard';

interface VenueStatsProps {
  venue: VenueDetail;
}

export function VenueStats({ venue }: VenueStatsProps) {
  const { formatAmount } = useFormatter();
  const hourlyProfitCents = useVenueEarnings(venue.id).data?.hourlyProfitCents ?? null;
  return (
    <StatCard>
      <Stat
        label="Usual pay"
        value={venue.typicalPayCents === null ? '–' : formatAmount(venue.typicalPayCents)}
        color="income"
      />
      <Stat label="Played" value={formatCount(venue.bookingCounts.completed, 'gig')} />
      <Stat
        label="Per hour"
        value={hourlyProfitCents === null ? '–' : formatAmount(hourlyProfitCents)}
        color={getAmountColor(hourlyProfitCents ?? 0)}
      />
    </StatCard>
  );
}
