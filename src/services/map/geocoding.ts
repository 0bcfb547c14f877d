import { selectUnlocatedAddresses } from '@/db/venue-locations';
import { selectVenue } from '@/db/venues';
import { DAY_MS } from '@/lib/calendar-date';
import { buildGeocodedLocation, type GeocodeMatch } from '@/lib/map/locations';

import { fetchGeocodeMatch } from '../api/map';
import type { ServiceContext } from '../context';
import { writeVenueLocation } from './venue-locations';

/** Addresses per transaction. Each commit reloads the screen. */
const BATCH_SIZE = 50;
/** At most 300 requests a minute, a quarter of the server's default limit. */
const REQUEST_INTERVAL_MS = 200;
/** The server may import an address that it did not know. */
const NOT_FOUND_RETRY_MS = 30 * DAY_MS;

interface GeocodeResult {
  id: string;
  address: string;
  match: GeocodeMatch | null;
}

/** Skips a venue that was deleted, given another address or pinned while its request ran. */
async function saveResults({ database, ports }: ServiceContext, results: GeocodeResult[]) {
  if (results.length === 0) return;
  await database.runTransaction(async (db) => {
    for (const { id, address, match } of results) {
      const venue = await selectVenue(db, id);
      if (venue?.address !== address || venue.pinPrecision !== null) continue;
      await writeVenueLocation(db, id, buildGeocodedLocation(match, ports.device.getNowMs()));
    }
  });
}

/**
 * Geocodes one batch of addresses, and resolves with its size. A failed request rejects, after the earlier
 * results are saved, and is counted in `failureCounts` by venue id. The addresses that failed most go last,
 * so that one which the server cannot process does not block the others.
 */
export async function geocodeNextBatch(context: ServiceContext, failureCounts: Map<string, number>) {
  const latestAttemptMs = context.ports.device.getNowMs() - NOT_FOUND_RETRY_MS;
  const batch = await context.database.runQuery((db) =>
    selectUnlocatedAddresses(db, latestAttemptMs, BATCH_SIZE),
  );
  const countFailures = (id: string) => failureCounts.get(id) ?? 0;
  batch.sort((first, second) => countFailures(first.id) - countFailures(second.id));

  const results: GeocodeResult[] = [];
  for (const { id, address } of batch) {
    await new Promise((resolve) => setTimeout(resolve, REQUEST_INTERVAL_MS));
    try {
      results.push({ id, address, match: await fetchGeocodeMatch(context, address) });
    } catch (error) {
      failureCounts.set(id, countFailures(id) + 1);
      await saveResults(context, results);
      throw error;
    }
  }
  await saveResults(context, results);
  return batch.length;
}
