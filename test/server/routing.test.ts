import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { type RegionServer, startRegionServer } from './region-server';
import { readResult, TestClient } from './test-client';
import { AUSTIN_TILE_PATH, TEST_POINTS } from './test-region';
import { startServerInstance } from './test-server';

const { blueHeron, pecan500, cedarEast, cedarWest, outsideRoads, roundRockPecan100 } = TEST_POINTS;

let server: RegionServer;
let client: TestClient;

beforeAll(async () => {
  server = await startRegionServer();
  client = new TestClient(server.url);
  return server.stopServer;
});

describe('GET /drive-time', () => {
  test('returns the length of the road and its time at the speed limit', async () => {
    const { body } = await client.getDriveTime(blueHeron, pecan500);

    expect(body).toEqual({ distanceMeters: expect.closeTo(768, -1), seconds: expect.closeTo(70, -1) });
  });

  test('goes around the block against a one-way street', async () => {
    const eastward = await client.getDriveTime(cedarWest, cedarEast);
    const westward = await client.getDriveTime(cedarEast, cedarWest);

    expect(westward.body.distanceMeters).toBeGreaterThan(3 * eastward.body.distanceMeters);
  });

  test('returns zero for a user who is at the venue', async () => {
    expect((await client.getDriveTime(pecan500, pecan500)).body).toEqual({ seconds: 0, distanceMeters: 0 });
  });

  test('gives each of many concurrent requests its own route', async () => {
    const destinations = Array.from({ length: 40 }, (_, index) => (index % 2 ? pecan500 : cedarWest));
    const expected = [];
    for (const destination of destinations) expected.push(await client.getDriveTime(blueHeron, destination));

    const results = await Promise.all(destinations.map((to) => client.getDriveTime(blueHeron, to)));

    expect(results).toEqual(expected);
  });

  test.each([
    ['a start outside the roads', outsideRoads, blueHeron],
    ['a destination outside the roads', blueHeron, outsideRoads],
    ['roads that are not joined', blueHeron, roundRockPecan100],
    ['another continent', blueHeron, { lat: 52.52, lng: 13.4 }],
    ['the poles', { lat: 90, lng: 180 }, { lat: -90, lng: -180 }],
  ])('answers no_route for %s', async (_, from, to) => {
    expect(await client.getDriveTime(from, to)).toMatchObject({ status: 404, body: { code: 'no_route' } });
  });

  test.each(['', ',', '30.2', '30.2,', '91,0', '0,181', 'north,west', '1,2,3'])(
    'refuses from=%j',
    async (from) => {
      expect(await readResult(client.sendGet('/drive-time', { from, to: '30.2,-97.7' }))).toEqual({
        status: 400,
        body: { code: 'invalid_request', message: expect.stringContaining('from') },
      });
    },
  );

  test('answers routing_unavailable without ROUTING_DATA_DIRECTORY', async () => {
    const instance = await startServerInstance(server.databaseUrl);
    onTestFinished(instance.stopServer);

    const result = await new TestClient(instance.url).getDriveTime(blueHeron, pecan500);

    expect(result).toMatchObject({ status: 503, body: { code: 'routing_unavailable' } });
  });
});

describe('GET /tiles/:z/:x/:y', () => {
  async function fetchTile(path: string): Promise<VectorTile> {
    return new VectorTile(new Pbf(await (await client.sendGet(path)).arrayBuffer()));
  }

  test('has the edges layer only', async () => {
    expect(Object.keys((await fetchTile(AUSTIN_TILE_PATH)).layers)).toEqual(['edges']);
  });

  test('gives a residential street road_class 6', async () => {
    const { layers } = await fetchTile(AUSTIN_TILE_PATH);

    expect(layers.edges?.feature(0).properties.road_class).toBe(6);
  });

  test('answers 204 where no street is imported', async () => {
    expect((await client.sendGet('/tiles/14/8000/5000')).status).toBe(204);
  });

  test.each(['6/14/26', '15/0/0', '7/128/0', '14/-1/0', '14/1.5/0'])('refuses %s', async (address) => {
    expect((await client.sendGet(`/tiles/${address}`)).status).toBe(400);
  });
});
