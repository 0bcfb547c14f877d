import { find, setCache } from 'geo-tz/all';

import { type Coordinate } from '../coordinates';

// The default cache keeps every boundary that it reads, and grows by hundreds of megabytes.
setCache({ store: { get: () => undefined, set: () => {} } });

/** Returns an IANA name, such as "America/Chicago". */
export function findTimeZone({ lat, lng }: Coordinate): string | undefined {
  return find(lat, lng)[0];
}
