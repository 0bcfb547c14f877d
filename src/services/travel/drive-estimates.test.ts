import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/calendar-date';
import { describeDeparture, formatAge } from '@/lib/travel/travel-text';
import { addBooking, reloadBooking } from '@test/factories';
import { NOW_MS, TIME_ZONE } from '@test/fakes/device';
import { buildErrorReply, type FakeServer, SERVER_FAILURES, startFakeServer } from '@test/fakes/server';
import { createTestContext, type TestContext } from '@test/test-context';
import { addPinnedBooking, changeVenue, setDriveReply } from '@test/travel-factories';

import type { BookingView } from '../bookings/booking-view';
import { syncReminders } from '../reminders/sync-reminders';
import { getDocumentFormatter } from '../settings';
import { getDriveStatus, refreshDriveEstimate } from './drive-estimates';
import { findPosition } from './position';
import { loadRouteDistanceMiles } from './route-distance';
import { refreshTravel, startTravelJob } from './travel-job';

const SALEM = { latitude: 44.943, longitude: -123.035 };

let server: FakeServer;
let context: TestContext;

beforeEach(async () => {
  server = await startFakeServer();
  setDriveReply(server);
  context = await createTestContext({ serverUrl: server.url });
  return server.stopServer;
});

describe('the drive estimate', () => {
  test('runs from the phone to the venue', async () => {
    await refreshDriveEstimate(context, (await addPinnedBooking(context)).venue);

    expect(server.requests).toMatchObject([
      { query: { from: '45.45000,-122.58000', to: '45.52300,-122.67600' } },
    ]);
  });

  test.each(SERVER_FAILURES)('is unavailable after the failure %s', async (failure) => {
    const { venue } = await addPinnedBooking(context);
    server.failure = failure;

    expect(await refreshDriveEstimate(context, venue)).toBe('unreachable');
    expect(await getDriveStatus(context, venue)).toEqual({ kind: 'noEstimate' });
  });

  test('is stored for a pin with full floating-point precision', async () => {
    const { venue } = await addPinnedBooking(context, {}, { latitude: 45 + 1 / 3, longitude: -122 - 2 / 3 });

    await refreshDriveEstimate(context, venue);

    expect((await getDriveStatus(context, venue)).kind).toBe('estimated');
  });

  test('rejects a negative duration', async () => {
    setDriveReply(server, -60);

    expect(await refreshDriveEstimate(context, (await addPinnedBooking(context)).venue)).toBe('unreachable');
  });

  test('reports a venue outside the server’s roads', async () => {
    server.setReply('GET /drive-time', buildErrorReply(404, 'no_route'));

    expect(await refreshDriveEstimate(context, (await addPinnedBooking(context)).venue)).toBe('notCovered');
  });

  test('is not requested while the phone’s location switch is off', async () => {
    const { venue } = await addPinnedBooking(context);
    context.ports.locator.isEnabled = false;

    expect(await refreshDriveEstimate(context, venue)).toBe('skipped');
    expect(await getDriveStatus(context, venue)).toEqual({ kind: 'locationOff' });
  });

  test('stops waiting for a position after 10 seconds', async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    context.ports.locator.getPosition = () => new Promise(() => undefined);

    const position = findPosition(context);
    vi.advanceTimersByTime(10_000);

    expect(await position).toBeNull();
  });

  test('is requested once for many commits', async () => {
    await addPinnedBooking(context);

    await Promise.all([refreshTravel(context), refreshTravel(context)]);
    await refreshTravel(context);

    expect(server.requests).toHaveLength(1);
  });

  test('is requested again on every foreground', async () => {
    const { venue } = await addPinnedBooking(context);
    await refreshTravel(context);
    setDriveReply(server, 3_000);

    startTravelJob(context).handleEvent('foregrounded');

    await expect
      .poll(() => getDriveStatus(context, venue))
      .toMatchObject({ estimate: { durationSeconds: 3_000 } });
  });
});

describe('a stored drive estimate, offline', () => {
  let booking: BookingView;

  beforeEach(async () => {
    booking = await addPinnedBooking(context);
    await refreshTravel(context);
    server.failure = 'timeout';
    context.ports.device.nowMs += HOUR_MS;
  });

  test('stays, with its age, while the phone has not moved', async () => {
    await refreshTravel(context);

    expect(await getDriveStatus(context, booking.venue)).toMatchObject({
      estimate: { estimatedAtMs: NOW_MS },
    });
  });

  test('is discarded once the phone is elsewhere', async () => {
    context.ports.locator.position = SALEM;

    await refreshTravel(context);

    expect(await getDriveStatus(context, booking.venue)).toEqual({ kind: 'noEstimate' });
  });

  test('expires after a day', async () => {
    context.ports.device.nowMs = NOW_MS + DAY_MS;

    expect(await getDriveStatus(context, booking.venue)).toEqual({ kind: 'noEstimate' });
  });

  test('does not apply to a moved pin', async () => {
    await changeVenue(context, booking.venueId, SALEM);

    const { venue } = await reloadBooking(context, booking);
    expect(await getDriveStatus(context, venue)).toEqual({ kind: 'noEstimate' });
  });
});

describe('the leave-now alert', () => {
  async function findAlert() {
    await syncReminders(context);
    return (await context.ports.notifier.listReminders()).find((reminder) => reminder.kind === 'leaveNow');
  }

  test('fires at the arrival minus the drive, rounded up to the minute', async () => {
    await addPinnedBooking(context);
    setDriveReply(server, 1_201);

    await refreshTravel(context);

    expect(await findAlert()).toMatchObject({
      firesAtMs: Date.parse('2027-06-11T18:09-07:00'),
      body: '21 min without traffic · arrive 6:30 PM',
    });
  });

  test('is absent for a gig more than 24 hours away', async () => {
    const { venue } = await addPinnedBooking(context, { date: '2027-06-12' });

    await refreshDriveEstimate(context, venue);

    expect(await findAlert()).toBeUndefined();
  });

  test('is absent when the phone is at the venue', async () => {
    await addPinnedBooking(context);
    setDriveReply(server, 30, 120);

    await refreshTravel(context);

    expect(await findAlert()).toBeUndefined();
  });

  test('is withdrawn when location is turned off', async () => {
    await addPinnedBooking(context);
    await refreshTravel(context);
    await syncReminders(context);

    context.ports.locator.permission.status = 'denied';

    expect(await findAlert()).toBeUndefined();
  });
});

describe('the leave-by text', () => {
  test.each([
    ['in the same zone', TIME_ZONE, 21, '6:09 PM'],
    ['on the phone’s clock when the venue is elsewhere', 'America/Denver', 90, '4:00 PM your time'],
    ['with its weekday when it is on an earlier day', TIME_ZONE, 20 * 60, 'Fri 10:30 PM'],
  ])('gives the time %s', async (_, timeZone, minuteCount, expectedText) => {
    const booking = await addPinnedBooking(context, { date: '2027-06-12' }, { timeZone });
    const estimate = { durationSeconds: minuteCount * 60, distanceMeters: 50_000, estimatedAtMs: NOW_MS };

    const departure = describeDeparture(
      booking,
      estimate,
      { nowMs: NOW_MS, timeZone: TIME_ZONE },
      getDocumentFormatter(context),
    );

    expect(departure).toEqual({ kind: 'later', timeText: expectedText });
  });

  test.each([
    [-MINUTE_MS, 'just now'],
    [59 * MINUTE_MS, '59 min ago'],
    [3.5 * HOUR_MS, '3 hr ago'],
    [2 * DAY_MS, '2 days ago'],
  ])('gives an age of %i ms as "%s"', (ageMs, expectedText) => {
    expect(formatAge(NOW_MS - ageMs, NOW_MS)).toBe(expectedText);
  });
});

describe('the route distance, for an arrival at 6:30 PM on June 19', () => {
  async function estimateAt({ venue }: BookingView, dayAndTime: string, distanceMiles: number) {
    context.ports.device.nowMs = Date.parse(`2027-06-${dayAndTime}-07:00`);
    setDriveReply(server, Math.round(distanceMiles * 90), Math.round(distanceMiles * 1_609.344));
    await refreshDriveEstimate(context, venue);
  }

  function getRouteMiles({ venueId }: BookingView) {
    return context.database.runQuery((db) => loadRouteDistanceMiles(db, venueId));
  }

  test.each([
    ['ignores an estimate from the parking lot', ['19T09:00', 12], ['19T18:25', 0.1], 12],
    ['ignores an estimate from halfway', ['12T09:00', 12], ['19T18:15', 6], 12],
    ['ignores an estimate from halfway on an early start', ['19T08:00', 12], ['19T11:00', 6], 12],
    ['replaces an estimate from last night’s gig', ['18T23:00', 80], ['19T09:00', 12], 12],
    ['takes a longer drive on the day', ['12T09:00', 12], ['19T16:00', 40], 40],
  ] as const)('%s', async (_, [firstTime, firstMiles], [secondTime, secondMiles], expectedMiles) => {
    const booking = await addPinnedBooking(context, { date: '2027-06-19' });

    await estimateAt(booking, firstTime, firstMiles);
    await estimateAt(booking, secondTime, secondMiles);

    expect(await getRouteMiles(booking)).toBeCloseTo(expectedMiles);
  });

  test('is unknown when the only estimate is from the parking lot', async () => {
    const booking = await addPinnedBooking(context, { date: '2027-06-19' });

    await estimateAt(booking, '19T18:25', 0.1);

    expect(await getRouteMiles(booking)).toBeNull();
  });

  test('ignores an estimate for next week’s gig that is taken on the way home', async () => {
    const booking = await addPinnedBooking(context, { date: '2027-06-19' });
    await addBooking(context, { venueId: booking.venueId, date: '2027-06-26' });

    await estimateAt(booking, '19T09:00', 12);
    await estimateAt(booking, '19T23:45', 3);

    expect(await getRouteMiles(booking)).toBeCloseTo(12);
  });
});
