import { beforeAll, beforeEach, expect, test } from 'vitest';

import { DAY_MS } from '@/lib/calendar-date';
import { fetchDriveTime, fetchWeather } from '@/services/api/travel';
import { createTestContext, type TestContext } from '@test/test-context';

import { MOCK_WEATHER } from './open-meteo-mock';
import { type RegionServer, startRegionServer } from './region-server';
import { TEST_POINTS } from './test-region';

let server: RegionServer;
let context: TestContext;

beforeAll(async () => {
  server = await startRegionServer();
  return server.stopServer;
});

beforeEach(async () => {
  context = await createTestContext({ serverUrl: server.url });
});

function getTestCoordinates(name: keyof typeof TEST_POINTS) {
  return { latitude: TEST_POINTS[name].lat, longitude: TEST_POINTS[name].lng };
}

const VENUE = getTestCoordinates('pecan500');

test('the app reads the server’s drive time', async () => {
  expect(await fetchDriveTime(context, getTestCoordinates('blueHeron'), VENUE)).toEqual({
    distanceMeters: expect.closeTo(768, -1),
    seconds: expect.closeTo(70, -1),
  });
});

test('the app recognizes a position outside the server’s roads', async () => {
  await expect(fetchDriveTime(context, getTestCoordinates('outsideRoads'), VENUE)).rejects.toMatchObject({
    kind: 'notFound',
  });
});

test.each([
  ['now', 0],
  ['tomorrow', DAY_MS],
])('the app reads the server’s forecast for %s', async (_, delayMs) => {
  expect(await fetchWeather(context, VENUE, Date.now() + delayMs)).toEqual(MOCK_WEATHER);
});

test('the app recognizes a showtime beyond the server’s forecast', async () => {
  await expect(fetchWeather(context, VENUE, Date.now() + 17 * DAY_MS)).rejects.toMatchObject({
    kind: 'notFound',
  });
});
