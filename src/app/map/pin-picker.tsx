import { Stack, useLocalSearchParams } from 'expo-router';

import { PinPicker } from '@/components/map/PinPicker';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { listPins } from '@/lib/map/pins';
import { listMapVenues } from '@/services/map/venue-locations';
import { getVenue } from '@/services/venues';
import { useInitialValuesQuery } from '@/state/queries';

/** iOS's swipe to go back would compete with dragging the map. */
const SCREEN_OPTIONS = { gestureEnabled: false };

export default function PinPickerScreen() {
  const { venueId = '' } = useLocalSearchParams<{ venueId?: string }>();
  const query = useInitialValuesQuery(async (context) => {
    const venue = await getVenue(context, venueId);
    return venue && { venue, otherPoints: listPins(await listMapVenues(context)) };
  });

  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <RecordLoader query={query} recordLabel="venue">
        {(pickerProps) => <PinPicker {...pickerProps} />}
      </RecordLoader>
    </>
  );
}
