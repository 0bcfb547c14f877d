import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { upsertVenues } from '@/db/venues';
import { DAY_MS, MINUTE_MS } from '@/lib/calendar-date';
import { describePin } from '@/lib/map/pin-state';
import { listPins } from '@/lib/map/pins';
import { buildVenue, getVenueDestination, UNKNOWN_LOCATION, type Venue } from '@/lib/venue';
import { addBooking, addVenue, buildVenueInput, reloadBooking } from '@test/factories';
import { AUSTIN, AUSTIN_MATCH } from '@test/fakes/geocoding';
import { buildErrorReply, type FakeServer, SERVER_FAILURES, startInProcessServer } from '@test/fakes/server';
import { createTestContext, type TestContext } from '@test/test-context';

import type { AppJob } from '../app-job';
import { deleteVenue, editVenue, getVenue } from '../venues';
import { startGeocodingJob } from './geocoding-job';
import { listMapVenues, setManualPin, revertVenueLocation } from './venue-locations';

const ADDRESS = '100 Pecan St, Austin';
const DENVER = { latitude: 39.7392, longitude: -104.9903 };
const NOT_FOUND_REPLY = buildErrorReply(404, 'address_not_found');

let server: FakeServer;
let context: TestContext;
let job: AppJob;

beforeEach(async () => {
  server = startInProcessServer();
  server.setReply('GET /geocode', { json: AUSTIN_MATCH });
  context = await createTestContext({ serverUrl: server.url });
  vi.useFakeTimers();
  job = startGeocodingJob(context);
  const { handleEvent } = job;
  context.database.addCommitListener(() => handleEvent('recordsCommitted'));
});

afterEach(async () => {
  job.stopJob();
  vi.useRealTimers();
  await server.stopServer();
});

async function reloadVenueAfter({ id }: Venue, durationMs = 1_000): Promise<Venue> {
  await vi.advanceTimersByTimeAsync(durationMs);
  return (await getVenue(context, id))!;
}

async function addVenueAndWait(address = ADDRESS): Promise<Venue> {
  return reloadVenueAfter(await addVenue(context, { address }));
}

function changeAddress({ id }: Venue, address: string) {
  return editVenue(context, id, buildVenueInput({ address }));
}

/** `ADDRESS` matches after 5 seconds. No other address matches. */
function delayMatch() {
  server.setReply('GET /geocode', async ({ query }) => {
    if (query.q !== ADDRESS) return NOT_FOUND_REPLY;
    await new Promise((resolve) => setTimeout(resolve, 5_000));
    return { json: AUSTIN_MATCH };
  });
}

describe('geocoding', () => {
  test('gives a saved venue its pin, precision and time zone', async () => {
    expect(await addVenueAndWait()).toMatchObject({
      ...AUSTIN,
      pinPrecision: 'address',
      timeZone: 'America/Chicago',
    });
  });

  test('sends no request for a venue without an address', async () => {
    await addVenueAndWait('');

    expect(server.requests).toEqual([]);
  });

  test('sends a changed address', async () => {
    await reloadVenueAfter(await changeAddress(await addVenueAndWait(), 'Round Rock, TX'));

    expect(server.requests.map(({ query }) => query.q)).toEqual([ADDRESS, 'Round Rock, TX']);
  });

  test('discards the match of an address that changed during its request', async () => {
    delayMatch();
    const venue = await changeAddress(await addVenueAndWait(), 'Nowhere');

    expect(await reloadVenueAfter(venue, MINUTE_MS)).toMatchObject({ address: 'Nowhere', latitude: null });
  });

  test('does not recreate a venue that was deleted during its request', async () => {
    delayMatch();
    const venue = await addVenueAndWait();

    await deleteVenue(context, venue.id);

    expect(await reloadVenueAfter(venue, MINUTE_MS)).toBeNull();
  });

  test('keeps the pin of a match whose time zone the phone does not know', async () => {
    server.setReply('GET /geocode', { json: { ...AUSTIN_MATCH, timeZone: 'America/New_Zone' } });

    expect(await addVenueAndWait()).toMatchObject({ ...AUSTIN, timeZone: null });
  });

  test.each([
    [29, 1],
    [30, 2],
  ])('%i days after a 404, has sent the address %i times', async (dayCount, expectedCount) => {
    server.setReply('GET /geocode', NOT_FOUND_REPLY);
    const venue = await addVenueAndWait();

    context.ports.device.nowMs += dayCount * DAY_MS;
    job.handleEvent('foregrounded');
    await reloadVenueAfter(venue, 5 * MINUTE_MS);

    expect(server.requests).toHaveLength(expectedCount);
  });
});

describe('a failed request', () => {
  test.each(SERVER_FAILURES)('(%s) is retried after a minute', async (failure) => {
    server.failure = failure;
    const venue = await addVenueAndWait();
    expect(venue).toMatchObject(UNKNOWN_LOCATION);

    server.failure = null;

    expect(await reloadVenueAfter(venue, MINUTE_MS)).toMatchObject(AUSTIN);
  });

  test('is retried at once on foreground', async () => {
    server.failure = 'timeout';
    const venue = await addVenueAndWait();

    server.failure = null;
    job.handleEvent('foregrounded');

    expect(await reloadVenueAfter(venue)).toMatchObject(AUSTIN);
  });

  test('is not retried on every write', async () => {
    server.setReply('GET /geocode', buildErrorReply(429, 'rate_limited'));

    await addVenueAndWait();
    await addVenueAndWait();

    expect(server.requests).toHaveLength(1);
  });

  test('includes one with coordinates out of range', async () => {
    server.setReply('GET /geocode', { json: { ...AUSTIN_MATCH, lat: 130 } });

    expect(await addVenueAndWait()).toMatchObject(UNKNOWN_LOCATION);
  });

  test('does not block the other addresses', async () => {
    server.failure = 'timeout';
    const venue = await addVenueAndWait();
    context.ports.device.nowMs += 1;
    await addVenueAndWait('Unprocessable');

    server.failure = null;
    server.setReply('GET /geocode', ({ query }) =>
      query.q === ADDRESS ? { json: AUSTIN_MATCH } : buildErrorReply(500, 'internal_error'),
    );

    expect(await reloadVenueAfter(venue, 5 * MINUTE_MS)).toMatchObject(AUSTIN);
  });
});

describe('1,000 imported venues', () => {
  beforeEach(async () => {
    const venues = Array.from({ length: 1_000 }, (_, index) =>
      buildVenue(`venue-${index}`, buildVenueInput({ address: `${index} Pecan St, Austin` }), 0),
    );
    await context.database.runTransaction((db) => upsertVenues(db, venues));
  });

  test('send at most 300 requests a minute', async () => {
    await vi.advanceTimersByTimeAsync(MINUTE_MS - 1);

    expect(server.requests.length).toBeLessThanOrEqual(300);
  });

  test('get their pins in 20 commits', async () => {
    const commitListener = vi.fn();
    context.database.addCommitListener(commitListener);

    await vi.advanceTimersByTimeAsync(4 * MINUTE_MS);

    expect(listPins(await listMapVenues(context))).toHaveLength(1_000);
    expect(commitListener).toHaveBeenCalledTimes(20);
  });
});

describe('a 7 PM gig that was booked before its venue was located', () => {
  async function addUnlocatedBooking() {
    const venue = await addVenue(context);
    return {
      venue,
      booking: await addBooking(context, { venueId: venue.id, date: '2027-06-19', startTime: '19:00' }),
    };
  }

  test('starts at 7 PM in the time zone of the address', async () => {
    const { venue, booking } = await addUnlocatedBooking();

    await reloadVenueAfter(await changeAddress(venue, ADDRESS));

    expect(await reloadBooking(context, booking)).toMatchObject({
      startTime: '19:00',
      timeZone: 'America/Chicago',
      startsAtMs: Date.parse('2027-06-19T19:00:00-05:00'),
    });
  });

  test('starts at 7 PM in the time zone of a manual pin', async () => {
    const { venue, booking } = await addUnlocatedBooking();

    await setManualPin(context, venue.id, DENVER);

    expect((await reloadBooking(context, booking)).startsAtMs).toBe(Date.parse('2027-06-19T19:00:00-06:00'));
  });

  test('returns to the phone’s time zone when a manual pin is undone', async () => {
    const { venue, booking } = await addUnlocatedBooking();
    await setManualPin(context, venue.id, DENVER);

    await revertVenueLocation(context, venue.id, UNKNOWN_LOCATION);

    expect((await reloadBooking(context, booking)).startsAtMs).toBe(booking.startsAtMs);
  });

  test('is unaffected by the location of another venue', async () => {
    const { booking } = await addUnlocatedBooking();

    await addVenueAndWait();

    expect((await reloadBooking(context, booking)).startsAtMs).toBe(booking.startsAtMs);
  });
});

describe('a manual pin', () => {
  async function addPinnedVenue(point = DENVER): Promise<Venue> {
    const venue = await addVenueAndWait();
    await setManualPin(context, venue.id, point);
    return reloadVenueAfter(venue, MINUTE_MS);
  }

  test('is not replaced by a request that was already running', async () => {
    delayMatch();

    expect(await addPinnedVenue()).toMatchObject(DENVER);
  });

  test('is the destination of directions', async () => {
    expect(getVenueDestination(await addPinnedVenue())).toBe('39.7392,-104.9903');
  });

  test('near the geocoded point keeps the server’s time zone', async () => {
    server.setReply('GET /geocode', { json: { ...AUSTIN_MATCH, timeZone: 'America/Denver' } });

    expect((await addPinnedVenue({ ...AUSTIN, latitude: 30.27 })).timeZone).toBe('America/Denver');
  });

  test('gives way to the address when it is removed', async () => {
    const venue = await addPinnedVenue();

    await revertVenueLocation(context, venue.id, UNKNOWN_LOCATION);

    expect(await reloadVenueAfter(venue)).toMatchObject(AUSTIN);
  });

  describe('after the address changes', () => {
    let venue: Venue;

    beforeEach(async () => {
      venue = await reloadVenueAfter(await changeAddress(await addPinnedVenue(), 'Round Rock, TX'));
    });

    test('is kept', () => {
      expect(venue).toMatchObject(DENVER);
    });

    test('needs review', () => {
      expect(describePin(venue).needsReview).toBe(true);
    });

    test('is no longer the destination of directions', () => {
      expect(getVenueDestination(venue)).toBe('Round Rock, TX');
    });
  });
});
