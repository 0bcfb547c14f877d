import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { calculateDistanceKm, type Coordinate } from '../coordinates';
import { findZipCenter, isInArea } from '../geocoding/gazetteer';
import { type Locality, readTowns, readZipCenters } from '../geocoding/gazetteer-data';

/** A tagged postcode whose ZIP center is further away is a mistake, or belongs to another country. */
const MAX_ZIP_DISTANCE_KM = 80;

/** Finds a point's ZIP code in the United States, and its nearest town elsewhere. */
export class LocalityIndex {
  private readonly localities: Locality[] = [
    ...readZipCenters(),
    ...readTowns().filter((town) => !isInArea(town.regionCode, ['US'])),
  ];
  private readonly spatialIndex = new KDBush(this.localities.length);

  constructor() {
    for (const { lat, lng } of this.localities) this.spatialIndex.add(lng, lat);
    this.spatialIndex.finish();
  }

  findLocality(coordinate: Coordinate, taggedPostcode = ''): Locality {
    const tagged = findZipCenter(taggedPostcode.slice(0, 5));
    if (tagged && calculateDistanceKm(tagged, coordinate) <= MAX_ZIP_DISTANCE_KM) return tagged;

    const [nearest] = around(this.spatialIndex, coordinate.lng, coordinate.lat, 1).map(
      (index) => this.localities[index],
    );
    if (!nearest) throw new Error('The gazetteer has no localities.');
    return nearest;
  }
}
