import { router } from 'expo-router';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { goBack } from '@/components/screen/navigation';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { StateMessage } from '@/components/StateMessage';
import { Text } from '@/components/Text';
import { describePin, listVenuesToReview } from '@/lib/map/pin-state';
import type { MapVenue } from '@/lib/map/pins';
import { joinParts } from '@/lib/text';
import { openPinPicker, useMapVenues } from '@/state/map';
import { toListQuery } from '@/state/queries';

function renderVenue(venue: MapVenue) {
  const { title, detail } = describePin(venue);
  return (
    <ListRow
      icon={venue.pinPrecision === null ? 'help-circle' : 'map-pin'}
      iconColor={venue.pinPrecision === null ? 'expense' : 'date'}
      title={venue.name}
      subtitle={joinParts([title, detail], '\n')}
      onPress={() => openPinPicker(venue.id)}
      trailing={
        <IconButton
          icon="edit-2"
          label={`Edit the address of ${venue.name}`}
          variant="plain"
          onPress={() => router.push({ pathname: '/venues/form', params: { id: venue.id } })}
        />
      }
    />
  );
}

export default function PinReviewScreen() {
  const query = toListQuery(useMapVenues());
  const items = listVenuesToReview(query.items);
  return (
    <Screen header={<ScreenHeader title="Check pins" />}>
      <PagedList
        isGrouped
        query={{ ...query, items }}
        header={
          items.length > 0 && (
            <Text color="textSecondary">
              Drive times and forecasts go by the pin. Tap a venue to place it, or edit its address.
            </Text>
          )
        }
        renderItem={renderVenue}
        emptyState={
          <StateMessage
            icon="check"
            color="completed"
            title="No pins to check"
            message="A venue shows up here when its pin is missing or only approximate."
            action={{ label: 'Done', onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
