import { describe, expect, test } from 'vitest';

import type { ExpenseCategory } from '@/lib/money-entry';
import { mileageRateFormSchema } from '@/lib/taxes/mileage-rate-form';
import { listUsedLines } from '@/lib/taxes/tax-summary';
import { TierError } from '@/lib/tiers';
import { addBand, addBandBooking, addBooking, addBookingPayment, addEntry } from '@test/factories';
import { payFirstCut } from '@test/tax-factories';
import { createTestContext, type TestContext } from '@test/test-context';

import { loadLedger } from './ledger';
import { deleteMileageRate, saveMileageRate } from './mileage-rates';
import { getTaxLineDetail, getTaxYear } from './tax-year';
import { setBookingStatus } from '../bookings/booking-status';

const TEN_PERCENT_COMMISSION = { settings: { defaultCommissionBasisPoints: 1_000 } };

async function getCentsByLine(context: TestContext, year = 2027) {
  const lines = listUsedLines(await getTaxYear(context, year));
  return Object.fromEntries(lines.map((line) => [line.id, line.amountCents]));
}

function addTrip(context: TestContext, date: string, distance = 100) {
  return addEntry(context, { kind: 'mileage', date, distance, destination: 'Salem', note: 'Gig' });
}

describe('receipts', () => {
  test('a deposit and its balance fall in the years in which they were paid', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context, { payCents: 200_000 });
    await addBookingPayment(context, booking, { date: '2026-11-15', amountCents: 50_000 });
    await addBookingPayment(context, booking, { date: '2027-06-19', amountCents: 150_000 });

    expect(await getCentsByLine(context, 2026)).toEqual({ 1: 50_000 });
    expect(await getCentsByLine(context, 2027)).toEqual({ 1: 150_000 });
  });

  test('January 1 and December 31 belong to the year, and the days beside them do not', async () => {
    const context = await createTestContext();
    for (const date of ['2026-12-31', '2027-01-01', '2027-12-31', '2028-01-01']) {
      await addEntry(context, { kind: 'tip', date, amountCents: 100 });
    }

    expect(await getCentsByLine(context)).toEqual({ 1: 200 });
  });

  test('band income counts the user’s share', async () => {
    const context = await createTestContext();
    const band = await addBand(context, { shareBasisPoints: 2_500 });
    await addEntry(context, { kind: 'income', bandId: band.id, amountCents: 100_000 });

    expect(await getCentsByLine(context)).toEqual({ 1: 50_000 });
  });

  test('an unpaid gig adds neither pay, cuts nor commission', async () => {
    const context = await createTestContext(TEN_PERCENT_COMMISSION);
    await addBandBooking(context, { date: '2027-05-01' });

    expect(await getCentsByLine(context)).toEqual({});
  });

  test('a cancelled gig keeps what was received, and the commission on it', async () => {
    const context = await createTestContext(TEN_PERCENT_COMMISSION);
    const booking = await addBooking(context);
    await addBookingPayment(context, booking, { amountCents: 20_000 });
    await setBookingStatus(context, booking.id, 'cancelled');

    expect(await getCentsByLine(context)).toEqual({ 1: 20_000, 10: 2_000 });
  });
});

describe('commission', () => {
  test('a $1,000 fee at 10% deducts $100 once', async () => {
    const context = await createTestContext(TEN_PERCENT_COMMISSION);
    await addBookingPayment(context, await addBooking(context, { payCents: 100_000 }));

    expect(await getTaxYear(context, 2027)).toMatchObject({ expensesCents: 10_000, netProfitCents: 90_000 });
  });

  test('the commission on a deposit falls in the deposit’s year', async () => {
    const context = await createTestContext(TEN_PERCENT_COMMISSION);
    const booking = await addBooking(context, { payCents: 200_000 });
    await addBookingPayment(context, booking, { date: '2026-11-15', amountCents: 50_000 });

    expect(await getCentsByLine(context, 2026)).toEqual({ 1: 50_000, 10: 5_000 });
  });

  test('a refund reverses its payment’s commission, half cent included', async () => {
    const context = await createTestContext(TEN_PERCENT_COMMISSION);
    const booking = await addBooking(context);
    await addBookingPayment(context, booking, { amountCents: 10_005 });
    await addBookingPayment(context, booking, { amountCents: -10_005 });

    expect(await getCentsByLine(context)).toEqual({ 1: 0, 10: 0 });
  });
});

describe('deductions', () => {
  test.each<[ExpenseCategory, string]>([
    ['advertising', '8'],
    ['fuel', '9'],
    ['parking', '9'],
    ['commission', '10'],
    ['contractLabor', '11'],
    ['gear', '13'],
    ['insurance', '15'],
    ['professionalFees', '17'],
    ['office', '18'],
    ['equipmentRent', '20a'],
    ['spaceRent', '20b'],
    ['repairs', '21'],
    ['supplies', '22'],
    ['licenses', '23'],
    ['travel', '24a'],
    ['other', 'V'],
  ])('%s goes on line %s', async (category, lineId) => {
    const context = await createTestContext();
    await addEntry(context, { category, amountCents: 2_500 });

    expect(await getCentsByLine(context)).toEqual({ [lineId]: 2_500 });
  });

  test('contract labor is what bandmates were paid, in the year of the payment', async () => {
    const context = await createTestContext();
    const booking = await addBandBooking(context, { date: '2026-12-31' });
    await payFirstCut(context, booking, { date: '2027-01-02', amountCents: 4_000 });

    expect(await getCentsByLine(context)).toEqual({ 11: 4_000 });
  });

  test('meals deduct half of their total, rounded once', async () => {
    const context = await createTestContext();
    for (const amountCents of [1_001, 1_001, 1_001])
      await addEntry(context, { category: 'meals', amountCents });

    expect(await getCentsByLine(context)).toEqual({ '24b': 1_502 });
  });

  test('in a year with mileage, fuel is listed but only the miles and parking are deducted', async () => {
    const context = await createTestContext();
    await addTrip(context, '2025-03-01');
    await addEntry(context, { category: 'fuel', date: '2025-09-01', amountCents: 4_000 });
    await addEntry(context, { category: 'parking', date: '2025-09-02', amountCents: 500 });

    const line = await getTaxLineDetail(context, 2025, '9');

    expect(line?.records.map((record) => record.amountCents)).toEqual([500, 4_000, 7_000]);
    expect(line?.amountCents).toBe(7_500);
  });

  test('in a range across New Year, a December trip leaves January’s fuel deducted', async () => {
    const context = await createTestContext();
    await addTrip(context, '2026-12-31');
    await addEntry(context, { category: 'fuel', date: '2027-01-02' });
    const range = { startDate: '2026-12-01', endDate: '2027-01-31' };

    const ledger = await context.database.runQuery((db) => loadLedger(context, db, range));

    expect(ledger.map((record) => record.taxItem)).toEqual(['mileage', 'fuel']);
  });

  test('mileage in another year leaves fuel deducted', async () => {
    const context = await createTestContext();
    await addTrip(context, '2026-12-31');
    await addEntry(context, { category: 'fuel', amountCents: 4_000 });

    expect(await getCentsByLine(context)).toEqual({ 9: 4_000 });
  });
});

describe('mileage rates', () => {
  test.each([
    ['2020-05-01', 5_750],
    ['2021-05-01', 5_600],
    ['2022-06-30', 5_850],
    ['2022-07-01', 6_250],
    ['2023-05-01', 6_550],
    ['2024-05-01', 6_700],
    ['2025-05-01', 7_000],
    ['2026-06-30', 7_250],
    ['2026-07-01', 7_600],
    ['2027-05-01', 7_600],
  ])('100 miles on %s deduct %i cents', async (date, expectedCents) => {
    const context = await createTestContext();
    await addTrip(context, date);

    expect(await getCentsByLine(context, Number(date.slice(0, 4)))).toEqual({ 9: expectedCents });
  });

  test('a custom rate applies from its date', async () => {
    const context = await createTestContext();
    await addTrip(context, '2027-02-28');
    await addTrip(context, '2027-03-01');

    await saveMileageRate(context, { startDate: '2027-03-01', tenthCentsPerMile: 800 });

    expect(await getCentsByLine(context)).toEqual({ 9: 7_600 + 8_000 });
  });

  test('moving a custom rate leaves none on its previous date', async () => {
    const context = await createTestContext();
    const movedRate = { startDate: '2027-01-01', tenthCentsPerMile: 800 };
    await saveMileageRate(context, { ...movedRate, startDate: '2027-03-01' });

    await saveMileageRate(context, movedRate, '2027-03-01');

    expect(context.settingsStore.getState().customMileageRates).toEqual([movedRate]);
  });

  test('removing a custom rate restores the standard one', async () => {
    const context = await createTestContext();
    await addTrip(context, '2025-03-01');
    await saveMileageRate(context, { startDate: '2025-01-01', tenthCentsPerMile: 100 });

    await deleteMileageRate(context, '2025-01-01');

    expect(await getCentsByLine(context, 2025)).toEqual({ 9: 7_000 });
  });

  test.each(['', '0', '0.70', '72.55', '-5', '501', 'abc'])('the rate "%s" is refused', (text) => {
    const result = mileageRateFormSchema.safeParse({ startDate: '2027-01-01', tenthCentsPerMile: text });

    expect(result.error?.issues[0]?.message).toBe('Enter cents from 1 to 500, like 76 or 72.5.');
  });
});

describe('unsettled gigs', () => {
  test('past gigs with an open balance or unpaid cuts are listed, newest first', async () => {
    const context = await createTestContext();
    const unpaid = await addBooking(context, { date: '2026-12-20' });
    const owingBand = await addBandBooking(context, { date: '2027-05-01' });
    await addBookingPayment(context, owingBand);

    const { unsettledBookings } = await getTaxYear(context, 2027);

    expect(unsettledBookings.map((booking) => booking.id)).toEqual([owingBand.id, unpaid.id]);
  });

  test('paid, cancelled and upcoming gigs are not listed', async () => {
    const context = await createTestContext();
    await addBookingPayment(context, await addBooking(context, { date: '2027-05-01' }));
    await setBookingStatus(context, (await addBooking(context, { date: '2027-05-02' })).id, 'cancelled');
    await addBooking(context, { date: '2027-07-01' });

    expect((await getTaxYear(context, 2027)).unsettledCount).toBe(0);
  });

  test('a gig of a later year is not listed', async () => {
    const context = await createTestContext();
    await addBooking(context, { date: '2027-05-01' });

    expect((await getTaxYear(context, 2026)).unsettledCount).toBe(0);
  });
});

test('the tax year needs Premium', async () => {
  await expect(getTaxYear(await createTestContext({ tier: 'free' }), 2027)).rejects.toThrow(TierError);
});
