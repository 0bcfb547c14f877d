import { expect, test } from 'vitest';

import { buildVenue, type Venue } from '@/lib/venue';
import { buildVenueInput } from '@test/factories';
import { createTestContext } from '@test/test-context';

import { selectVenue, upsertVenues } from './venues';

test.each<Partial<Venue>>([
  { name: '007' },
  { name: 'null' },
  { notes: '{"a": [1]}\n\t\\ \'quoted\' 🎸 酒場' },
  { latitude: 45.52306223, longitude: -122.67648159 },
  { typicalPayCents: 1_000_000_000, createdAtMs: 1_812_740_400_000, isOutdoor: true },
])('stores %j unchanged', async (fields) => {
  const { database } = await createTestContext();
  const venue = { ...buildVenue('venue', buildVenueInput(), 0), ...fields };

  await database.runTransaction((db) => upsertVenues(db, [venue]));

  expect(await database.runQuery((db) => selectVenue(db, venue.id))).toEqual(venue);
});
