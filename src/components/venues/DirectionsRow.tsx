import type { Venue } from '@/lib/venue';

import { ListRow } from '../ListRow';
import { useDirections } from './use-directions';

interface DirectionsRowProps {
  venue: Venue;
}

export function DirectionsRow({ venue }: DirectionsRowProps) {
  return (
    <ListRow
      icon="navigation"
      iconColor="booked"
      title="Directions"
      subtitle={venue.address || 'Look it up in your maps app'}
      onPress={useDirections(venue)}
    />
  );
}
