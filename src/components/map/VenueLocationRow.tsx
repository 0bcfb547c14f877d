import { describePin } from '@/lib/map/pin-state';
import type { Venue } from '@/lib/venue';
import { openPinPicker } from '@/state/map';

import { ListRow } from '../ListRow';

interface VenueLocationRowProps {
  venue: Venue;
}

export function VenueLocationRow({ venue }: VenueLocationRowProps) {
  const { title, detail, needsReview } = describePin(venue);
  return (
    <ListRow
      icon="map-pin"
      iconColor={needsReview ? 'date' : 'completed'}
      title={title}
      subtitle={`${detail}. Tap to ${venue.pinPrecision === null ? 'place' : 'move'} the pin.`}
      onPress={() => openPinPicker(venue.id)}
    />
  );
}
