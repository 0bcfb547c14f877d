import { joinParts } from '../text';
import { isPinApproximate, type PinPrecision } from '../venue';
import type { MapVenue } from './pins';

/** `outdated` is a manual pin that was placed before the address last changed. */
type PinState = PinPrecision | 'outdated' | 'noAddress' | 'pending' | 'notFound';

interface PinDescription {
  title: string;
  detail: string;
  needsReview: boolean;
}

const PIN_DESCRIPTIONS: Record<PinState, PinDescription> = {
  address: { title: 'On the map', detail: 'Pinned at its address', needsReview: false },
  place: { title: 'On the map', detail: 'Pinned at the place you named', needsReview: false },
  manual: { title: 'On the map', detail: 'Directions go to the pin you placed', needsReview: false },
  street: { title: 'Approximate pin', detail: 'Only the street was found', needsReview: true },
  postcode: { title: 'Approximate pin', detail: 'Only the ZIP code was found', needsReview: true },
  town: { title: 'Approximate pin', detail: 'Only the town was found', needsReview: true },
  outdated: { title: 'Check the pin', detail: 'The address changed after you placed it', needsReview: true },
  noAddress: { title: 'No pin', detail: 'It has no address', needsReview: true },
  pending: { title: 'No pin yet', detail: 'The address is looked up when you’re online', needsReview: true },
  notFound: { title: 'No pin', detail: 'The address wasn’t found', needsReview: true },
};

function getPinState({ address, pinPrecision, locatedAtMs }: MapVenue): PinState {
  if (pinPrecision === 'manual' && locatedAtMs === null) return 'outdated';
  if (pinPrecision !== null) return pinPrecision;
  if (address === '') return 'noAddress';
  return locatedAtMs === null ? 'pending' : 'notFound';
}

export function describePin(venue: MapVenue): PinDescription {
  return PIN_DESCRIPTIONS[getPinState(venue)];
}

/** The venues without a pin, then those whose pin is doubtful. */
export function listVenuesToReview(venues: MapVenue[]): MapVenue[] {
  return [
    ...venues.filter((venue) => venue.pinPrecision === null),
    ...venues.filter((venue) => venue.pinPrecision !== null && describePin(venue).needsReview),
  ];
}

/** "2 without a pin · 3 approximate", or an empty string when every pin is exact. */
export function summarizePinReview(venues: MapVenue[]): string {
  const missingCount = venues.filter((venue) => venue.pinPrecision === null).length;
  const approximateCount = venues.filter(isPinApproximate).length;
  const outdatedCount = venues.filter((venue) => getPinState(venue) === 'outdated').length;
  return joinParts([
    missingCount > 0 && `${missingCount} without a pin`,
    approximateCount > 0 && `${approximateCount} approximate`,
    outdatedCount > 0 && `${outdatedCount} to check`,
  ]);
}
