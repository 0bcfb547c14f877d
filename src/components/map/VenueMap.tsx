import { useState } from 'react';

import { useMapVenues } from '@/state/map';

import { Notice } from '../Notice';
import { QueryContent } from '../QueryContent';
import { PinMap } from './PinMap';
import { VenueList } from '../venues/VenueList';

interface VenueMapProps {
  onAddVenue: () => void;
}

/** The map of every active venue, or their list when the map cannot load. */
export function VenueMap({ onAddVenue }: VenueMapProps) {
  const query = useMapVenues();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    const notice = (
      <Notice
        icon="wifi-off"
        title="Map unavailable offline"
        message="Here are your venues as a list. Tap to try the map again."
        onPress={() => setHasFailed(false)}
      />
    );
    return <VenueList notice={notice} onAddVenue={onAddVenue} />;
  }
  return (
    <QueryContent query={query}>
      {(venues) => <PinMap venues={venues} onAddVenue={onAddVenue} onFailure={() => setHasFailed(true)} />}
    </QueryContent>
  );
}
