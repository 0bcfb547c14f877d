import { beforeAll, describe, expect, test } from 'vitest';

import { startRegionServer } from './region-server';
import { TestClient } from './test-client';
import { TEST_POINTS } from './test-region';
import { calculateDistanceKm } from '../../server/src/coordinates';

let client: TestClient;

beforeAll(async () => {
  const server = await startRegionServer();
  client = new TestClient(server.url);
  return server.stopServer;
});

test('returns the point, address, precision and time zone', async () => {
  expect((await client.geocode('100 Pecan Street, Austin, TX 78701')).body).toEqual({
    ...TEST_POINTS.blueHeron,
    formattedAddress: '100 Pecan Street, Austin, TX 78701',
    matchPrecision: 'address',
    timeZone: 'America/Chicago',
  });
});

describe('addresses', () => {
  test.each([
    ['abbreviated', '100 Pecan St., Austin, TX'],
    ['in lower case without commas', '100 pecan st austin tx'],
    ['without a street type', '100 Pecan, Austin'],
    ['on several lines', 'The Blue Heron\n100 Pecan St\nAustin, Texas 78701-1234\nUSA'],
    ['with a suite', '100 Pecan St, Suite 200, Austin'],
    ['after an unknown name that has a number', 'Club 54, 100 Pecan St, Austin'],
    ['with a typo in the street', '100 Peacn St, Austin'],
    ['with a typo in the street type', '100 Pecan Stret, Austin'],
    ['with a typo in the town', '100 Pecan St, Austn, TX'],
    ['with the ZIP code of another town', '100 Pecan St, Austin, TX 78664'],
    ['with a ZIP code and no town', '100 Pecan St 78701'],
  ])('finds an address typed %s', async (_, text) => {
    expect((await client.geocode(text)).body).toMatchObject({
      ...TEST_POINTS.blueHeron,
      matchPrecision: 'address',
    });
  });

  test.each([
    ['a building at the center of its outline', '713 Congress Ave, Austin', TEST_POINTS.majesticTheatre],
    ['the street with the typed direction', '713 S Congress Ave, Austin', TEST_POINTS.southCongress713],
    ['one of several house numbers', '22 E Sixth St, Austin', TEST_POINTS.cafe],
    ['the same address in another town', '100 Pecan St, Round Rock', TEST_POINTS.roundRockPecan100],
    ['a unique address without its town', '500 Pecan St', TEST_POINTS.pecan500],
  ])('finds %s', async (_, text, point) => {
    expect((await client.geocode(text)).body).toMatchObject({ ...point, matchPrecision: 'address' });
  });

  test('takes the nearest house number for an unknown one', async () => {
    const { body } = await client.geocode('480 Pecan St, Austin');

    expect(body).toMatchObject({ ...TEST_POINTS.pecan500, matchPrecision: 'street' });
  });

  test('shows no ZIP code for an address that has none in the data', async () => {
    const { body } = await client.geocode('500 Pecan St, Austin');

    expect(body.formattedAddress).toBe('500 Pecan Street, Austin, TX');
  });
});

describe('named places', () => {
  test.each([
    ['blue heron', TEST_POINTS.blueHeron],
    ['Blue Heron bar, Austin', TEST_POINTS.blueHeron],
    ['Majestic Theater Austin TX', TEST_POINTS.majesticTheatre],
    ['cafe omalley, austin', TEST_POINTS.cafe],
    ['Waterlo Amphitheater', TEST_POINTS.amphitheater],
  ])('finds %j', async (text, point) => {
    expect((await client.geocode(text)).body).toMatchObject({ ...point, matchPrecision: 'place' });
  });

  test('does not choose between two places with one name', async () => {
    expect((await client.geocode('Taco Depot, Austin')).body.matchPrecision).toBe('town');
  });
});

describe('outside the imported data', () => {
  test('prefers the postal town to a larger namesake in its state', async () => {
    const town = await client.geocode('Troy, PA');
    const zipCenter = await client.geocode('16947');

    expect(calculateDistanceKm(town.body, zipCenter.body)).toBeLessThan(10);
  });

  test.each([
    ['10014', 'New York, NY 10014', 'postcode', 'America/New_York'],
    ['100 W Houston 10012', 'New York, NY 10012', 'postcode', 'America/New_York'],
    ['100 Pecan St, Dallas, TX 78701', 'Dallas, TX', 'town', 'America/Chicago'],
    ['Houston', 'Houston, TX', 'town', 'America/Chicago'],
    ['Portland Oregon', 'Portland, OR', 'town', 'America/Los_Angeles'],
    ['370 Queen St W, Toronto, ON M5V 2A2', 'Toronto, Canada', 'town', 'America/Toronto'],
  ])('places %j at the center of %s', async (text, formattedAddress, matchPrecision, timeZone) => {
    expect((await client.geocode(text)).body).toMatchObject({ formattedAddress, matchPrecision, timeZone });
  });

  test.each([
    ['870 Market St San Francisco CA', 'San Francisco, CA'],
    ['790 Osseo Ln Houston TX', 'Houston, TX'],
    ['12 Worth Chicago IL', 'Chicago, IL'],
    ['12 Elm St, Nrth Chicago, IL', 'North Chicago, IL'],
    ['12 Elm St, Frot Worth', 'Fort Worth, TX'],
    ['1600 Pennsylvania Ave NW Washington DC', 'Washington, DC'],
    ['Torstraße 5, 10119 Berlin, Germany', 'Berlin, Germany'],
    ['Berlin, Germany 10119', 'Berlin, Germany'],
    ['Atlanta, Georgia 30303', 'Atlanta, GA 30303'],
    ['12 Main St, Port Washington 11050', 'Port Washington, NY 11050'],
    ['San Juan, PR', 'San Juan, Puerto Rico'],
  ])('reads the town of %j as %s', async (text, formattedAddress) => {
    expect((await client.geocode(text)).body).toMatchObject({ formattedAddress });
  });
});

test.each([
  ['an imported address in an unknown town', '500 Pecan St, Nowhereville'],
  ['an imported address in another state', '500 Pecan St, Ohio'],
  ['an address that two towns have', '100 Pecan St'],
  ['a town that several states have', 'Springfield'],
  ['a name that ends with a town', 'Cafe Berlin'],
  ['a state', 'Texas'],
  ['SQL', "'; DROP TABLE places; --"],
  ['text search operators', 'pecan:* | !heron & (a\\'],
  ['a NUL character', 'a\0b'],
  ['no letters', '🎸 ???'],
])('answers address_not_found for %s', async (_, text) => {
  expect(await client.geocode(text)).toMatchObject({ status: 404, body: { code: 'address_not_found' } });
});

test.each([
  ['a blank query', ' '],
  ['301 characters', 'a'.repeat(301)],
])('refuses %s', async (_, text) => {
  expect(await client.geocode(text)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('1 to 300 characters') },
  });
});
