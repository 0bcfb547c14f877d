import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { sumAmountCents } from '@/lib/collections';
import { MAX_AMOUNT_CENTS } from '@/lib/money';
import { FIRST_PAGE } from '@/lib/page';
import {
  addBand,
  addBandBooking,
  addBooking,
  addBookingPayment,
  addEntry,
  changeBooking,
  getBandFields,
  reloadBooking,
} from '@test/factories';
import { TODAY } from '@test/fakes/device';
import { createTestContext, restartApp, type TestContext } from '@test/test-context';

import { saveBand } from '../bands';
import { getBookingDraft } from './booking-draft';
import { listMonthBookings, listUpcomingBookings } from './booking-lists';
import { setBookingStatus } from './booking-status';
import { setDefaultCommission } from './default-commission';
import { applyDeviceTimeZone } from './time-zones';
import { setManualPin } from '../map/venue-locations';
import { markCutsPaid } from '../money/mark-paid';

const TEN_PERCENT_COMMISSION = { settings: { defaultCommissionBasisPoints: 1_000 } };

describe('cuts', () => {
  test('cuts and take add up to pay plus tips, for any lineup', async () => {
    const context = await createTestContext();
    const band = await addBand(context);
    const amountCents = fc.integer({ min: 1, max: MAX_AMOUNT_CENTS });
    const cutTerms = band.members.map(({ personId }) =>
      fc.record({
        personId: fc.constant(personId),
        shareBasisPoints: fc.nat(5_000),
        amountCents,
        isManual: fc.boolean(),
      }),
    );
    const fields = fc.record({
      payCents: amountCents,
      isSplitEvenly: fc.boolean(),
      lineup: fc.tuple(...cutTerms),
    });

    const property = fc.asyncProperty(fields, amountCents, async (input, tipsCents) => {
      const { id } = await addBooking(context, { ...input, type: 'band' });
      await addEntry(context, { kind: 'tip', bookingId: id, amountCents: tipsCents });
      const { cuts, totals } = await reloadBooking(context, { id });

      expect(sumAmountCents(cuts) + totals.takeCents).toBe(input.payCents + tipsCents);
    });
    await fc.assert(property, { seed: 1, numRuns: 150 });
  });

  test('the user keeps the odd cent of an even split', async () => {
    const booking = await addBandBooking(await createTestContext(), {
      payCents: 10_000,
      isSplitEvenly: true,
    });

    expect(booking.totals.takeCents).toBe(3_334);
  });

  test('editing a band changes no existing booking', async () => {
    const context = await createTestContext();
    const band = await addBand(context);
    const booking = await addBooking(context, getBandFields(band));

    await saveBand(context, { ...band, members: band.members.slice(1) });

    expect((await reloadBooking(context, booking)).cuts).toEqual(booking.cuts);
  });

  test('booking again brings the band at its current percentages', async () => {
    const context = await createTestContext();
    const band = await addBand(context);
    const booking = await addBooking(context, getBandFields(band));
    await saveBand(context, {
      ...band,
      members: band.members.map((member) => ({ ...member, shareBasisPoints: 3_000 })),
    });

    const draft = await getBookingDraft(context, { sourceBookingId: booking.id });

    expect(draft?.values.lineup).toMatchObject([{ shareBasisPoints: '30' }, { shareBasisPoints: '30' }]);
  });

  test('a cut that has payments survives a change to solo', async () => {
    const context = await createTestContext();
    const booking = await addBandBooking(context);
    await markCutsPaid(context, [booking.cuts[0]!.id], { date: TODAY, method: 'cash' });

    const { cuts } = await changeBooking(context, booking, { type: 'solo', lineup: [] });

    expect(cuts).toMatchObject([{ personName: 'Dana Reyes', payments: [{ amountCents: 10_000 }] }]);
  });
});

describe('commission', () => {
  test('is subtracted once', async () => {
    const context = await createTestContext(TEN_PERCENT_COMMISSION);
    const band = await addBand(context, { shareBasisPoints: 3_000 });

    const { totals } = await addBooking(context, { ...getBandFields(band), payCents: 100_000 });

    expect(totals).toMatchObject({ cutsCents: 60_000, takeCents: 40_000, profitCents: 30_000 });
  });

  test('has an entry that follows the pay and the date', async () => {
    const context = await createTestContext(TEN_PERCENT_COMMISSION);

    const { entries } = await changeBooking(context, await addBooking(context), {
      payCents: 70_000,
      date: '2027-08-01',
    });

    expect(entries).toMatchObject([
      { kind: 'expense', amountCents: 7_000, date: '2027-08-01', isAutomatic: true },
    ]);
  });

  test('has no entry at 0%', async () => {
    const context = await createTestContext(TEN_PERCENT_COMMISSION);

    const { entries } = await changeBooking(context, await addBooking(context), {
      commissionOverrideBasisPoints: 0,
    });

    expect(entries).toEqual([]);
  });

  test.each([
    { name: 'an open booking', status: 'booked', commissionOverrideBasisPoints: null, expectedCents: 10_000 },
    {
      name: 'a booking with an override',
      status: 'booked',
      commissionOverrideBasisPoints: 1_500,
      expectedCents: 7_500,
    },
    {
      name: 'a completed booking',
      status: 'completed',
      commissionOverrideBasisPoints: null,
      expectedCents: 5_000,
    },
  ] as const)(
    'of $name is $expectedCents after the default rises to 20%',
    async ({ status, commissionOverrideBasisPoints, expectedCents }) => {
      const context = await createTestContext(TEN_PERCENT_COMMISSION);
      const booking = await addBooking(context, { commissionOverrideBasisPoints });
      await setBookingStatus(context, booking.id, status);

      await setDefaultCommission(context, 2_000);

      expect((await reloadBooking(context, booking)).entries).toMatchObject([{ amountCents: expectedCents }]);
    },
  );
});

describe('cancelling', () => {
  async function addCancelledBooking() {
    const context = await createTestContext(TEN_PERCENT_COMMISSION);
    const booking = await addBandBooking(context);
    await addBookingPayment(context, booking, { amountCents: 15_000 });
    const openBooking = await reloadBooking(context, booking);
    await setBookingStatus(context, booking.id, 'cancelled');
    return { context, openBooking, cancelledBooking: await reloadBooking(context, booking) };
  }

  test('leaves nothing owed either way', async () => {
    const { cancelledBooking } = await addCancelledBooking();

    expect(cancelledBooking.totals).toMatchObject({ balanceCents: 0, owedToBandCents: 0 });
  });

  test('applies commission to what was received', async () => {
    const { cancelledBooking } = await addCancelledBooking();

    expect(cancelledBooking.entries).toMatchObject([{ amountCents: 1_500 }]);
  });

  test('is reversed by un-cancelling', async () => {
    const { context, openBooking } = await addCancelledBooking();

    await setBookingStatus(context, openBooking.id, 'booked');

    expect(await reloadBooking(context, openBooking)).toEqual(openBooking);
  });
});

test.each([
  ['00:30', 1],
  ['12:00', 0],
])('at %s on Saturday, a Friday 9:00 PM–1:00 AM booking leaves %i upcoming', async (time, expectedCount) => {
  const context = await createTestContext();
  await addBooking(context, { date: '2027-06-11', startTime: '21:00', endTime: '01:00' });

  context.ports.device.nowMs = Date.parse(`2027-06-12T${time}-07:00`);

  expect(await listUpcomingBookings(context, 15, FIRST_PAGE)).toHaveLength(expectedCount);
});

describe('after the phone moves to another time zone', () => {
  async function moveToChicago(context: TestContext, booking: { id: string }) {
    context.ports.device.timeZone = 'America/Chicago';
    await applyDeviceTimeZone(context);
    return reloadBooking(context, booking);
  }

  test('tomorrow’s booking at a venue without a zone starts at its wall-clock time there', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context, { date: '2027-06-12', startTime: '20:00' });

    expect((await moveToChicago(context, booking)).startsAtMs).toBe(Date.parse('2027-06-12T20:00-05:00'));
  });

  test('a later booking keeps the zone that it was booked in', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context, { date: '2027-06-19' });

    expect((await moveToChicago(context, booking)).timeZone).toBe('America/Los_Angeles');
  });

  test('a booking keeps the zone of its venue', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context);
    await setManualPin(context, booking.venueId, { latitude: 40.73, longitude: -73.99 });

    expect((await moveToChicago(context, booking)).timeZone).toBe('America/New_York');
  });

  test('a past booking keeps its zone', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context, { date: '2027-06-04' });

    expect(await moveToChicago(context, booking)).toEqual(booking);
  });
});

test('a failure while writing the cuts rolls the booking back', async () => {
  const context = await createTestContext();
  context.ports.sqlite.failingPattern = /^insert into "cuts"/;

  await expect(addBandBooking(context)).rejects.toThrow();

  expect(await listMonthBookings(context, '2027-06')).toEqual([]);
});

test('a booking is unchanged after a restart', async () => {
  const context = await createTestContext();
  const booking = await addBandBooking(context, { title: `O'Brien’s "50%" 🎉` });

  expect(await reloadBooking(await restartApp(context), booking)).toEqual(booking);
});
