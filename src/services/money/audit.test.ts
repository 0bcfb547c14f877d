import { describe, expect, test } from 'vitest';

import { CASH_GROUPS, sumGroupCents } from '@/lib/books/audit';
import { shiftMonth } from '@/lib/calendar-date';
import { generateDataSet } from '@dev/sample-data';
import { addBandBooking, addBooking, addBookingPayment, addEntry } from '@test/factories';
import { TODAY } from '@test/fakes/device';
import { createTestContext, type TestContext } from '@test/test-context';

import { getMonthlyAudit, listMonthTotals } from './audit';
import { markCutsPaid } from './mark-paid';
import { getVenueEarnings } from './venue-earnings';
import { setBookingStatus } from '../bookings/booking-status';

const PAST_DATE = '2027-06-04';

/** An independent statement of "made", for a past month in which cancelled gigs have no payments. */
async function queryMadeCents({ database }: TestContext, month: string) {
  const sql = `select
    (select total(pay_cents) from bookings where status != 'cancelled' and date like ?1)
    - (select total(amount_cents) from cuts join bookings b on b.id = booking_id where status != 'cancelled' and date like ?1)
    + (select total(iif(kind = 'expense', -amount_cents, amount_cents)) from money_entries where date like ?1)`;
  const rows = await database.runExclusive((connection) => connection.executeSql(sql, [`${month}%`]));
  return rows[0]?.[0];
}

describe('the monthly audit', () => {
  test.each([11, 12, 13])(
    'has lines that add up to its total in every month of random year %i',
    async (seed) => {
      const context = await createTestContext();
      await generateDataSet(context, 'sample', seed);

      for (let index = 1; index <= 12; index++) {
        const month = shiftMonth('2027-06', -index);
        const { lines, madeCents } = await getMonthlyAudit(context, month);
        const expected = await queryMadeCents(context, month);

        expect([sumGroupCents(lines, CASH_GROUPS), madeCents]).toEqual([expected, expected]);
      }
    },
  );

  test('agrees with the six-month chart', async () => {
    const context = await createTestContext();
    await generateDataSet(context, 'sample');

    for (const { month, ...totals } of await listMonthTotals(context, '2027-06')) {
      expect(await getMonthlyAudit(context, month)).toMatchObject(totals);
    }
  });

  test('keeps the mileage deduction out of what was made', async () => {
    const context = await createTestContext();
    await addEntry(context, { kind: 'mileage', distance: 100 });

    expect(await getMonthlyAudit(context, '2027-06')).toMatchObject({
      madeCents: 0,
      lines: [{ amountCents: -7_600 }],
    });
  });

  test('lists a later gig as still to come, counting neither its pay nor its commission', async () => {
    const context = await createTestContext();
    await addBooking(context, { commissionOverrideBasisPoints: 1_000 });

    expect(await getMonthlyAudit(context, '2027-06')).toMatchObject({
      madeCents: 0,
      upcomingBookings: [{ totals: { profitCents: 45_000 } }],
    });
  });

  test('counts a cancelled gig as what was received minus what was paid out', async () => {
    const context = await createTestContext();
    const booking = await addBandBooking(context);
    await addBookingPayment(context, booking, { amountCents: 15_000 });
    await markCutsPaid(context, [booking.cuts[0]!.id], { date: TODAY, method: 'cash' });

    await setBookingStatus(context, booking.id, 'cancelled');

    expect((await getMonthlyAudit(context, '2027-06')).madeCents).toBe(5_000);
  });

  test('counts a linked entry on its own date', async () => {
    const context = await createTestContext();
    const { id } = await addBooking(context);

    await addEntry(context, { bookingId: id, date: '2027-05-20', amountCents: 2_500 });

    expect((await getMonthlyAudit(context, '2027-05')).madeCents).toBe(-2_500);
  });
});

describe('the check list', () => {
  test('names a played gig that is unpaid and has no miles', async () => {
    const context = await createTestContext();
    await addBooking(context, { date: PAST_DATE });

    expect((await getMonthlyAudit(context, '2027-06')).checks).toMatchObject([
      { kind: 'unpaidBooking' },
      { kind: 'missingMiles' },
    ]);
  });

  test('accepts one trip for two shows at a venue on one day', async () => {
    const context = await createTestContext();
    const { id, venueId } = await addBooking(context, { date: PAST_DATE, payCents: 0 });
    await addBooking(context, { date: PAST_DATE, payCents: 0, venueId, startTime: '22:00' });
    await addEntry(context, { kind: 'mileage', bookingId: id, distance: 12 });

    expect((await getMonthlyAudit(context, '2027-06')).checks).toEqual([]);
  });

  test('names an expense without a receipt', async () => {
    const context = await createTestContext();
    await addEntry(context);

    expect((await getMonthlyAudit(context, '2027-06')).checks).toMatchObject([{ kind: 'missingReceipt' }]);
  });

  test('names the second of two equal entries', async () => {
    const context = await createTestContext();
    await addEntry(context, { kind: 'income', vendor: 'Merch' });
    await addEntry(context, { kind: 'income', vendor: 'merch' });

    expect((await getMonthlyAudit(context, '2027-06')).checks).toMatchObject([{ kind: 'duplicate' }]);
  });
});

test('a venue’s profit per hour runs from arrival to end, over the gigs that have times', async () => {
  const context = await createTestContext();
  const timed = await addBooking(context, {
    arrivalTime: '18:00',
    startTime: '20:00',
    endTime: '23:00',
    payCents: 50_000,
  });
  const untimed = await addBooking(context, {
    venueId: timed.venueId,
    startTime: null,
    endTime: null,
    payCents: 90_000,
  });
  for (const { id } of [timed, untimed]) await setBookingStatus(context, id, 'completed');

  expect(await getVenueEarnings(context, timed.venueId)).toEqual({
    bookingCount: 2,
    profitCents: 140_000,
    hourlyProfitCents: 10_000,
  });
});
