import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { beforeAll, expect, test } from 'vitest';

import { fetchGeocodeMatch, fetchStreetTile } from '@/services/api/map';

import { createTestContext, type TestContext } from '../test-context';
import { startRegionServer } from './region-server';
import { TEST_POINTS } from './test-region';

let context: TestContext;

beforeAll(async () => {
  const server = await startRegionServer();
  context = await createTestContext({ serverUrl: server.url });
  return server.stopServer;
});

test('the client reads the match of an address', async () => {
  expect(await fetchGeocodeMatch(context, '100 Pecan St #2, Austin, TX')).toEqual({
    latitude: TEST_POINTS.blueHeron.lat,
    longitude: TEST_POINTS.blueHeron.lng,
    pinPrecision: 'address',
    timeZone: 'America/Chicago',
  });
});

test.each([
  ['place', 'Waterloo Amphitheater, Austin'],
  ['street', '130 Pecan St, Austin'],
  ['postcode', '97301'],
  ['town', 'Salem, OR'],
])('the client accepts the precision %s', async (pinPrecision, address) => {
  expect(await fetchGeocodeMatch(context, address)).toMatchObject({ pinPrecision });
});

test('the client reads an unknown address as no match', async () => {
  expect(await fetchGeocodeMatch(context, 'Xqzzy Wvvkj')).toBeNull();
});

test('the client receives a tile with the layer and property that the style draws', async () => {
  const bytes = await fetchStreetTile(context, { zoom: 14, x: 3743, y: 6745 });

  expect(new VectorTile(new Pbf(bytes)).layers.edges?.feature(0).properties).toHaveProperty('road_class');
});

test('the client receives an empty tile where no street is imported', async () => {
  expect(await fetchStreetTile(context, { zoom: 14, x: 8000, y: 5000 })).toHaveLength(0);
});
