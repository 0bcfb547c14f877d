import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/components/screen/RecordLoader';
import { VenueProfile } from '@/components/venues/VenueProfile';
import { useVenueDetail } from '@/state/venues';

export default function VenueScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader query={useVenueDetail(id)} recordLabel="venue">
      {(venue) => <VenueProfile venue={venue} />}
    </RecordLoader>
  );
}
