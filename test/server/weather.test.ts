import { afterEach, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { MOCK_WEATHER, OpenMeteoMock } from './open-meteo-mock';
import { readResult, TestClient } from './test-client';
import { queryDatabase } from './test-database';
import { startServerInstance, startTestServer, type TestServer } from './test-server';

const NOW = '2027-03-05T17:10:00Z';
const SHOW = { lat: '30.26715', lng: '-97.74306', at: '2027-03-05T20:00:00Z' };

const openMeteo = new OpenMeteoMock();
let server: TestServer;

function getWeather(overrides: Partial<typeof SHOW> = {}, { url } = server) {
  return readResult(new TestClient(url).sendGet('/weather', { ...SHOW, ...overrides }));
}

beforeAll(async () => {
  server = await startTestServer({ FORECAST_URL: await openMeteo.startServer() });
  return () => Promise.all([server.stopServer(), openMeteo.stopServer()]);
});
beforeEach(async () => {
  vi.setSystemTime(NOW);
  openMeteo.reset();
  await queryDatabase(server.databaseUrl, 'DELETE FROM forecasts');
});
afterEach(() => vi.useRealTimers());

test('reads the temperature at showtime, and the rain chance of the hour that follows', async () => {
  openMeteo.getHourValues = (hourIndex) => ({ tempF: 60.4 + hourIndex, rainChance: hourIndex });

  expect(await getWeather()).toEqual({ status: 200, body: { tempF: 63, rainChance: 4 } });
});

test('applies the offset of "at"', async () => {
  openMeteo.getHourValues = (hourIndex) => ({ tempF: hourIndex, rainChance: 0 });

  expect((await getWeather({ at: '2027-03-05T20:00:00-06:00' })).body.tempF).toBe(9);
});

test('asks Open-Meteo for Fahrenheit at a coordinate rounded to 0.1°', async () => {
  await getWeather();

  expect(openMeteo.requests).toMatchObject([
    { latitude: '30.3', longitude: '-97.7', temperature_unit: 'fahrenheit' },
  ]);
});

test('answers another day at a nearby point from the cache', async () => {
  await getWeather();

  const { body } = await getWeather({ lat: '30.31', at: '2027-03-20T20:00:00Z' });

  expect(body).toEqual(MOCK_WEATHER);
  expect(openMeteo.requests).toHaveLength(1);
});

test('replaces a forecast that is over an hour old', async () => {
  await getWeather();
  await queryDatabase(server.databaseUrl, `UPDATE forecasts SET fetched_at = now() - interval '61 minutes'`);
  openMeteo.getHourValues = () => ({ tempF: 40, rainChance: 90 });

  expect((await getWeather()).body).toEqual({ tempF: 40, rainChance: 90 });
});

test.each(['2027-03-04T20:00:00Z', '2027-03-22T20:00:00Z'])(
  'answers forecast_out_of_range for %s',
  async (at) => {
    expect(await getWeather({ at })).toMatchObject({ status: 404, body: { code: 'forecast_out_of_range' } });
  },
);

test.each([
  { tempF: null, rainChance: 20 },
  { tempF: 71, rainChance: null },
])('answers forecast_unavailable for %j', async (values) => {
  openMeteo.getHourValues = () => values;

  expect(await getWeather()).toMatchObject({ status: 503, body: { code: 'forecast_unavailable' } });
});

test.each([
  { statusCode: 429, body: '{"error":true,"reason":"Too many requests"}' },
  { statusCode: 200, body: 'Unexpected error while streaming data' },
  { statusCode: 200, body: '{"hourly":{}}' },
])('answers forecast_unavailable when Open-Meteo sends %j', async (failure) => {
  openMeteo.failure = failure;

  expect(await getWeather()).toMatchObject({ status: 503, body: { code: 'forecast_unavailable' } });
});

test('does not cache a failure', async () => {
  openMeteo.failure = { statusCode: 503, body: '' };
  await getWeather();
  openMeteo.reset();

  expect((await getWeather()).body).toEqual(MOCK_WEATHER);
});

test('answers forecast_unavailable without FORECAST_URL', async () => {
  const instance = await startServerInstance(server.databaseUrl);
  onTestFinished(instance.stopServer);

  expect(await getWeather({}, instance)).toMatchObject({
    status: 503,
    body: { code: 'forecast_unavailable' },
  });
});

test.each([
  ['lat', ''],
  ['lat', '90.1'],
  ['lng', 'west'],
  ['at', '2027-03-05T20:00:00'],
])('refuses %s=%j', async (name, value) => {
  expect(await getWeather({ [name]: value })).toEqual({
    status: 400,
    body: { code: 'invalid_request', message: expect.stringContaining(`/${name} must be`) },
  });
});
