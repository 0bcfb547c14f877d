import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/components/screen/RecordLoader';
import { OutreachForm } from '@/components/venues/OutreachForm';
import { useVenue } from '@/state/venues';

export default function OutreachFormScreen() {
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  return (
    <RecordLoader query={useVenue(venueId)} recordLabel="venue">
      {(venue) => <OutreachForm venue={venue} />}
    </RecordLoader>
  );
}
