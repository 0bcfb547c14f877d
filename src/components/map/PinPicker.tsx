import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { type Coordinates, getCoordinates } from '@/lib/coordinates';
import { UserError } from '@/lib/errors';
import {
  type Camera,
  framePoints,
  type Framing,
  NEIGHBORHOOD_ZOOM,
  STREET_ZOOM,
  TOWN_ZOOM,
} from '@/lib/map/camera';
import { getLocation } from '@/lib/map/locations';
import { isPinApproximate, UNKNOWN_LOCATION, type Venue } from '@/lib/venue';
import { setManualPin, revertVenueLocation } from '@/services/map/venue-locations';
import { useAction } from '@/state/actions';
import { useServiceContext } from '@/state/service-context';
import { showToast } from '@/state/toast';
import { spacing } from '@/theme';

import { Button } from '../Button';
import { Column } from '../Flex';
import { IconButton } from '../IconButton';
import { goBack } from '../screen/navigation';
import { Screen } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { StateMessage } from '../StateMessage';
import { Text } from '../Text';
import { CenterPin } from './CenterPin';
import { LocateButton } from './LocateButton';
import { MapHint } from './MapHint';
import { MapView } from './MapView';

/** Below it a fingertip covers kilometers, and directions would lead to the wrong spot. */
const MIN_PIN_ZOOM = 10;

interface PinPickerProps {
  venue: Venue;
  /** Where the user's venues are. The map starts there when `venue` has no pin. */
  otherPoints: Coordinates[];
}

function getInitialFraming({ venue, otherPoints }: PinPickerProps): Framing {
  const point = getCoordinates(venue);
  if (!point) return framePoints(otherPoints, TOWN_ZOOM);
  return framePoints([point], isPinApproximate(venue) ? TOWN_ZOOM : NEIGHBORHOOD_ZOOM);
}

export function PinPicker(props: PinPickerProps) {
  const { venue } = props;
  const { device } = useServiceContext().ports;
  const [framing, setFraming] = useState(() => getInitialFraming(props));
  const [camera, setCamera] = useState<Camera | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  function closeWithUndo(message: string) {
    goBack();
    showToast({
      message,
      undoChange: (context) => revertVenueLocation(context, venue.id, getLocation(venue)),
    });
  }

  const [savePin, isSaving] = useAction(async (context) => {
    if (!camera || camera.zoom < MIN_PIN_ZOOM) throw new UserError('Zoom in closer to place the pin.');
    await setManualPin(context, venue.id, camera.center);
    closeWithUndo('Pin saved');
  });

  const [removePin] = useAction(async (context) => {
    await revertVenueLocation(context, venue.id, UNKNOWN_LOCATION);
    closeWithUndo(venue.address ? 'Your pin is removed. The address sets it again.' : 'Pin removed');
  });

  function centerOnPosition(position: Coordinates) {
    setFraming({ ...framePoints([position], STREET_ZOOM), requestId: device.createId() });
  }

  return (
    <Screen
      header={
        <ScreenHeader title="Place the pin" isModal quickActionTarget={{ venueId: venue.id }}>
          {venue.pinPrecision === 'manual' && (
            <IconButton icon="trash-2" label="Remove my pin" onPress={removePin} />
          )}
        </ScreenHeader>
      }
      footer={
        !hasFailed && (
          <Button
            label="Save pin"
            isFlexible
            isBusy={isSaving}
            isDisabled={!camera || camera.isMoving}
            onPress={savePin}
          />
        )
      }
    >
      <Column style={styles.venue}>
        <Text variant="cardTitle" numberOfLines={1}>
          {venue.name}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {venue.address || 'No address'}
        </Text>
      </Column>
      {hasFailed ? (
        <StateMessage
          icon="wifi-off"
          color="date"
          title="Map unavailable offline"
          message="The map couldn’t load, so the pin stays as it was."
          action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
        />
      ) : (
        <MapView framing={framing} onCameraChange={setCamera} onFailure={() => setHasFailed(true)}>
          <CenterPin status={venue.status} />
          <MapHint
            text={
              camera && camera.zoom < MIN_PIN_ZOOM
                ? 'Zoom in on the venue'
                : 'Drag or tap the map to move the pin'
            }
          />
          <LocateButton onLocated={centerOnPosition} />
        </MapView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  venue: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
