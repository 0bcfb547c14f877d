import { type Venue, VENUE_STATUS_LABELS, VENUE_STATUSES, type VenueStatus } from '@/lib/venue';
import { setVenueStatus } from '@/services/venues';
import { useAction } from '@/state/actions';

import { Chip } from '../Chip';
import { ChipScroller } from '../ChipScroller';

interface VenueStatusChipsProps {
  venue: Venue;
}

export function VenueStatusChips({ venue }: VenueStatusChipsProps) {
  const [changeStatus] = useAction((context, status: VenueStatus) =>
    setVenueStatus(context, venue.id, status),
  );
  return (
    <ChipScroller>
      {VENUE_STATUSES.map((status) => (
        <Chip
          key={status}
          label={VENUE_STATUS_LABELS[status]}
          color={status}
          dotColor={status === venue.status ? status : undefined}
          isSelected={status === venue.status}
          onPress={() => changeStatus(status)}
        />
      ))}
    </ChipScroller>
  );
}
