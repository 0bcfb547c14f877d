import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { PickerScreen, returnResult } from '@/components/screen/PickerScreen';
import { DEFAULT_VENUE_FILTER, getTown } from '@/lib/venue';
import { canAddRecord } from '@/services/access';
import { openUpgrade, useAction } from '@/state/actions';
import { useVenues, venueResults } from '@/state/venues';

export default function VenuePickerScreen() {
  const { resultKey } = useLocalSearchParams<{ resultKey: string }>();
  const [searchText, setSearchText] = useState('');
  const name = searchText.trim();

  const [addVenue] = useAction(async (context) => {
    if (await canAddRecord(context, 'venues'))
      router.replace({ pathname: '/venues/form', params: { name, resultKey } });
    else openUpgrade('venues');
  });

  return (
    <PickerScreen
      title="Choose a venue"
      search={{ placeholder: 'Find or add a venue', value: searchText, onChange: setSearchText }}
      query={useVenues({ ...DEFAULT_VENUE_FILTER, searchText })}
      createAction={{ title: name ? `Add “${name}”` : 'New venue', onPress: addVenue }}
      emptyMessage={{
        icon: 'map-pin',
        color: 'booked',
        title: 'No venues yet',
        message: 'Add the place you’re playing. A name is enough to start.',
      }}
      renderItem={(venue) => (
        <ListRow
          icon="map-pin"
          iconColor={venue.status}
          title={venue.name}
          subtitle={getTown(venue.address)}
          onPress={() => returnResult(venueResults, resultKey, venue)}
        />
      )}
    />
  );
}
