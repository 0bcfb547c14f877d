import { useState } from 'react';

import { framePins } from '@/lib/map/camera';
import { filterPins, listPins, type MapVenue } from '@/lib/map/pins';
import { VENUE_STATUS_LABELS, type VenueStatus } from '@/lib/venue';
import { openPinReview } from '@/state/map';
import { openVenue } from '@/state/venues';

import { MapLegend } from './MapLegend';
import { MapMessage } from './MapMessage';
import { MapView } from './MapView';
import { STATUS_ICONS } from './PinGlyph';
import { PinReviewLink } from './PinReviewLink';
import { showMenu } from '../overlays/prompts';

interface PinMapProps {
  venues: MapVenue[];
  onAddVenue: () => void;
  onFailure: () => void;
}

function chooseVenueId(venues: MapVenue[]) {
  return showMenu({
    title: `${venues.length} venues here`,
    options: venues.map(({ id, name, status }) => ({
      value: id,
      label: name,
      description: VENUE_STATUS_LABELS[status],
      icon: STATUS_ICONS[status],
      color: status,
    })),
  });
}

export function PinMap({ venues, onAddVenue, onFailure }: PinMapProps) {
  const [selectedStatuses, setSelectedStatuses] = useState<VenueStatus[]>([]);
  const allPins = listPins(venues);
  const pins = filterPins(allPins, selectedStatuses);

  async function openVenues(venueIds: string[]) {
    const venueId =
      venueIds.length === 1
        ? venueIds[0]
        : await chooseVenueId(venues.filter(({ id }) => venueIds.includes(id)));
    if (venueId) openVenue(venueId);
  }

  function renderOverlay() {
    if (pins.length > 0) return <PinReviewLink venues={venues} />;
    if (venues.length === 0) {
      return (
        <MapMessage
          icon="map"
          color="booked"
          title="Put your rooms on the map"
          message="See where you’ve played, where you’re booked and who to call next."
          action={{ label: 'Add a venue', onPress: onAddVenue }}
        />
      );
    }
    if (allPins.length === 0) {
      return (
        <MapMessage
          icon="map-pin"
          color="date"
          title="No pins yet"
          message="A venue gets its pin once its address is found, or when you place it."
          action={{ label: 'Place pins', onPress: openPinReview }}
        />
      );
    }
    return (
      <MapMessage
        icon="filter"
        color="potential"
        title="No pins match"
        message="No venue on the map has that status."
        action={{ label: 'Show all venues', onPress: () => setSelectedStatuses([]) }}
      />
    );
  }

  return (
    <>
      {allPins.length > 0 && (
        <MapLegend pins={allPins} selectedStatuses={selectedStatuses} onChange={setSelectedStatuses} />
      )}
      <MapView pins={pins} framing={framePins(pins)} onOpenVenues={openVenues} onFailure={onFailure}>
        {renderOverlay()}
      </MapView>
    </>
  );
}
