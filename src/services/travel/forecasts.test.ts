import { beforeEach, describe, expect, test } from 'vitest';

import { HOUR_MS } from '@/lib/calendar-date';
import { changeBooking } from '@test/factories';
import { NOW_MS } from '@test/fakes/device';
import { type FakeServer, SERVER_FAILURES, startFakeServer } from '@test/fakes/server';
import { createTestContext, type TestContext } from '@test/test-context';
import { addPinnedBooking, setWeatherReply } from '@test/travel-factories';

import { getStoredForecast, refreshForecast } from './forecasts';
import { refreshTravel } from './travel-job';

let server: FakeServer;
let context: TestContext;

beforeEach(async () => {
  server = await startFakeServer();
  setWeatherReply(server);
  context = await createTestContext({ serverUrl: server.url });
  return server.stopServer;
});

describe('the forecast', () => {
  function addOutdoorBooking(overrides: Parameters<typeof addPinnedBooking>[1] = {}) {
    return addPinnedBooking(context, {
      date: '2027-06-12',
      outdoorOverride: true,
      reminderKinds: [],
      ...overrides,
    });
  }

  test.each([
    ['the start of the show', {}, '2027-06-13T03:00:00.000Z'],
    [
      'the afternoon of a gig without times',
      { arrivalTime: null, startTime: null },
      '2027-06-12T22:00:00.000Z',
    ],
    [
      'the current hour of a show that has started',
      { date: '2027-06-11', arrivalTime: null, startTime: '10:00' },
      '2027-06-11T19:00:00.000Z',
    ],
    [
      'a show just within 16 days',
      { date: '2027-06-27', arrivalTime: null, startTime: '11:00' },
      '2027-06-27T18:00:00.000Z',
    ],
  ])('is requested for %s', async (_, times, expectedInstant) => {
    await addOutdoorBooking(times);

    await refreshTravel(context);

    expect(server.requests).toMatchObject([
      { query: { lat: '45.523', lng: '-122.676', at: expectedInstant } },
    ]);
  });

  test.each([
    ['an indoor gig', { outdoorOverride: false }],
    ['a gig beyond 16 days', { date: '2027-06-27' }],
  ])('is not requested for %s', async (_, overrides) => {
    expect(await refreshForecast(context, await addOutdoorBooking(overrides))).toBe('skipped');
  });

  test.each(SERVER_FAILURES)('stays, with its age, after the failure %s', async (failure) => {
    const booking = await addOutdoorBooking();
    await refreshTravel(context);
    context.ports.device.nowMs += HOUR_MS;
    server.failure = failure;

    expect(await refreshForecast(context, booking)).toBe('unreachable');
    expect(await getStoredForecast(context, booking)).toMatchObject({
      temperatureFahrenheit: 71,
      rainChancePercent: 20,
      fetchedAtMs: NOW_MS,
    });
  });

  test('does not apply once the gig has moved to another day', async () => {
    const booking = await addOutdoorBooking();
    await refreshTravel(context);

    const movedBooking = await changeBooking(context, booking, { date: '2027-06-13' });

    expect(await getStoredForecast(context, movedBooking)).toBeNull();
  });
});
