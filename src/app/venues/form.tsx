import { router, useLocalSearchParams } from 'expo-router';

import { goBack } from '@/components/screen/navigation';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { VenueForm } from '@/components/venues/VenueForm';
import type { Venue } from '@/lib/venue';
import { getVenue } from '@/services/venues';
import { useInitialValuesQuery } from '@/state/queries';
import { venueResults } from '@/state/venues';

export default function VenueFormScreen() {
  const { id, name, resultKey } = useLocalSearchParams<{ id?: string; name?: string; resultKey?: string }>();
  const query = useInitialValuesQuery<Partial<Venue> | null>(async (context) =>
    id ? getVenue(context, id) : { name },
  );

  function handleSaved(venue: Venue) {
    if (id || resultKey) goBack();
    else router.replace({ pathname: '/venues/[id]', params: { id: venue.id } });
    venueResults.sendResult(resultKey, venue);
  }

  return (
    <RecordLoader query={query} recordLabel="venue">
      {(venue) => <VenueForm venue={venue} onSaved={handleSaved} />}
    </RecordLoader>
  );
}
