import { formatCount } from '@/lib/text';
import type { VenueDetail } from '@/services/venues';
import { useFormatter } from '@/state/settings';

import { Stat } from '../Stat';
import { StatCard } from '../StatCard';

interface VenueStatsProps {
  venue: VenueDetail;
}

export function VenueStats({ venue }: VenueStatsProps) {
  const { formatAmount } = useFormatter();
  return (
    <StatCard>
      <Stat
        label="Usual pay"
        value={venue.typicalPayCents === null ? '–' : formatAmount(venue.typicalPayCents)}
        color="income"
      />
      <Stat label="Played" value={formatCount(venue.bookingCounts.completed, 'gig')} />
    </StatCard>
  );
}
