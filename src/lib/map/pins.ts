import { type Coordinates, getCoordinates } from '../coordinates';
import { isPinApproximate, type Venue, type VenueLocation, type VenueStatus } from '../venue';

export type MapVenue = Pick<Venue, 'id' | 'name' | 'address' | 'status'> & Omit<VenueLocation, 'timeZone'>;

export interface Pin extends Coordinates {
  /** The venue's id. */
  id: string;
  name: string;
  status: VenueStatus;
  isApproximate: boolean;
}

export function listPins(venues: MapVenue[]): Pin[] {
  return venues.flatMap((venue) => {
    const { id, name, status } = venue;
    const coordinates = getCoordinates(venue);
    return coordinates ? [{ id, name, status, isApproximate: isPinApproximate(venue), ...coordinates }] : [];
  });
}

/** An empty `statuses` selects every pin. */
export function filterPins(pins: Pin[], statuses: VenueStatus[]): Pin[] {
  return statuses.length === 0 ? pins : pins.filter((pin) => statuses.includes(pin.status));
}
