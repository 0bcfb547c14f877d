import { describe, expect, test } from 'vitest';

import { getMonthRange, getYearRange } from '@/lib/calendar-date';
import { changeRangeBound, getInitialPeriod } from '@/lib/exports/period';
import { TierError } from '@/lib/tiers';
import { addBandBooking, addBooking, addBookingPayment, addEntry } from '@test/factories';
import { TODAY } from '@test/fakes/device';
import { exportCsvRows, exportReportText, payFirstCut } from '@test/tax-factories';
import { createTestContext } from '@test/test-context';

import { shareCsvExport } from './csv-exports';
import { shareReport } from './report-export';

const YEAR = getYearRange(2027);
const TEN_PERCENT_COMMISSION = { settings: { defaultCommissionBasisPoints: 1_000 } };

describe('CSV text', () => {
  async function exportVendor(vendor: string) {
    const context = await createTestContext();
    await addEntry(context, { vendor });
    return (await exportCsvRows(context, 'books', YEAR))[0]?.Name;
  }

  test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', '=1\n+1', '-1.00\n=1', '＝1', "'=1"])(
    'the text %j gets a leading apostrophe',
    async (text) => {
      expect(await exportVendor(text)).toBe(`'${text}`);
    },
  );

  test('quotes, commas, line breaks and accents are kept', async () => {
    const vendor = 'Café "Olé", 酒場\nSecond line';

    expect(await exportVendor(vendor)).toBe(vendor);
  });

  test('a negative amount stays a number', async () => {
    const context = await createTestContext();
    await addEntry(context, { amountCents: 123_450 });

    await shareCsvExport(context, 'books', YEAR);

    expect(context.ports.documents.sharedCsvs[0]?.text).toContain(',-1234.50,');
  });

  test('the file starts with the byte order mark that Excel needs', async () => {
    const context = await createTestContext();

    await shareCsvExport(context, 'books', YEAR);

    expect(context.ports.documents.sharedCsvs[0]?.text).toMatch(/^\uFEFFDate,/);
  });
});

describe('CSV contents', () => {
  test('the books list a gig’s pay, commission and cut payment once each', async () => {
    const context = await createTestContext(TEN_PERCENT_COMMISSION);
    const booking = await addBandBooking(context);
    await addBookingPayment(context, booking);
    await payFirstCut(context, booking);

    expect(await exportCsvRows(context, 'books', YEAR)).toMatchObject([
      { Type: 'Gig pay', Name: 'The Lantern Room', Amount: '500.00', 'Schedule C': 'Line 1' },
      { Type: 'Gig commission', Amount: '-50.00', 'Schedule C': 'Line 10' },
      { Type: 'Bandmate payment', Name: 'Dana Reyes', Amount: '-100.00', 'Schedule C': 'Line 11' },
    ]);
  });

  test('a month’s fuel is not deducted when another month of its year has mileage', async () => {
    const context = await createTestContext();
    await addEntry(context, { kind: 'mileage', date: '2027-01-05', distance: 10 });
    await addEntry(context, { category: 'fuel', date: '2027-06-01' });

    expect(await exportCsvRows(context, 'books', getMonthRange('2027-06'))).toMatchObject([
      { 'Schedule C': 'Not deducted' },
    ]);
  });

  test('a gig’s row has the figures of its gig sheet', async () => {
    const context = await createTestContext(TEN_PERCENT_COMMISSION);
    const booking = await addBandBooking(context, { payCents: 100_000 });
    await addBookingPayment(context, booking, { amountCents: 25_000 });

    expect(await exportCsvRows(context, 'gigs', YEAR)).toMatchObject([
      { Pay: '1000.00', Balance: '750.00', 'Your take': '600.00', Commission: '100.00', Profit: '500.00' },
    ]);
  });

  test('a trip’s row has its date, destination, purpose, miles and deduction', async () => {
    const context = await createTestContext();
    await addEntry(context, { kind: 'mileage', distance: 12.5, destination: 'Salem', note: 'Rehearsal' });

    expect(await exportCsvRows(context, 'mileage', YEAR)).toMatchObject([
      { Date: TODAY, Destination: 'Salem', Purpose: 'Rehearsal', Miles: '12.5', Deduction: '9.50' },
    ]);
  });
});

describe('PDF report', () => {
  test('a name is text, not markup', async () => {
    const context = await createTestContext();
    await addEntry(context, { vendor: '<img src=x> & Sons' });

    expect(await exportReportText(context, YEAR)).toContain('<img src=x> & Sons');
  });

  test('privacy mode does not mask it', async () => {
    const context = await createTestContext({ settings: { isPrivacyModeOn: true } });
    await addEntry(context, { amountCents: 2_500 });

    expect(await exportReportText(context, YEAR)).toContain('Total expenses $25.00');
  });

  test('it says when a year has no mileage rate', async () => {
    const context = await createTestContext();
    await addEntry(context, { kind: 'mileage', distance: 10 });

    expect(await exportReportText(context, YEAR)).toContain('No mileage rate is set for 2027');
  });

  test('it says when a past gig is unpaid', async () => {
    const context = await createTestContext();
    await addBooking(context, { date: '2027-05-01' });

    expect(await exportReportText(context, YEAR)).toContain('1 past gig has an open balance');
  });
});

describe('periods', () => {
  test.each([
    [YEAR, 'Showtally books 2027.csv'],
    [getMonthRange('2027-02'), 'Showtally books February 2027.csv'],
    [{ startDate: '2026-12-01', endDate: '2027-01-15' }, 'Showtally books Dec 1 2026 to Jan 15 2027.csv'],
  ])('the file of %j is named %s', async (range, expectedName) => {
    const context = await createTestContext();

    await shareCsvExport(context, 'books', range);

    expect(context.ports.documents.sharedCsvs[0]?.fileName).toBe(expectedName);
  });

  test('invalid route parameters give the current year', () => {
    expect(getInitialPeriod({ month: '2027-13', year: 'soon' }, TODAY)).toEqual({
      unit: 'year',
      range: YEAR,
    });
  });

  test('a start after the end moves the end too', () => {
    expect(changeRangeBound(YEAR, 'startDate', '2028-03-01').endDate).toBe('2028-03-01');
  });
});

test('exports need Premium', async () => {
  const context = await createTestContext({ tier: 'free' });

  await expect(shareCsvExport(context, 'books', YEAR)).rejects.toThrow(TierError);
  await expect(shareReport(context, YEAR)).rejects.toThrow(TierError);
});
