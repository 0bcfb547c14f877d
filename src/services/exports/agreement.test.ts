import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getYear, getYearRange, shiftDate } from '@/lib/calendar-date';
import { sumAmountCents, sumBy } from '@/lib/collections';
import { EXPENSE_CATEGORIES, MONEY_ENTRY_KINDS } from '@/lib/money-entry';
import { PAYMENT_METHODS } from '@/lib/payment';
import { formatTaxLineNumber, TAX_LINES } from '@/lib/taxes/schedule-c';
import { listUsedLines } from '@/lib/taxes/tax-summary';
import { addBand, addBooking, addBookingPayment, addEntry, getBandFields } from '@test/factories';
import { exportCsvRows, exportReportText, payFirstCut } from '@test/tax-factories';
import { createTestContext, type TestContext } from '@test/test-context';

import { setBookingStatus } from '../bookings/booking-status';
import { getContractorSummary } from '../taxes/contractors';
import { getTaxYear } from '../taxes/tax-year';

const RUN_OPTIONS = { seed: 20_270_415, numRuns: 30 };

/** Dates reach a month into the years before and after `year`. */
function createBooksArbitrary(year: number) {
  const date = fc.integer({ min: -30, max: 395 }).map((dayCount) => shiftDate(`${year}-01-01`, dayCount));
  const amountCents = fc.integer({ min: 1, max: 500_000 });
  const payments = fc.array(fc.record({ date, amountCents, method: fc.constantFrom(...PAYMENT_METHODS) }), {
    maxLength: 3,
  });
  const gig = fc.record({
    date,
    payCents: amountCents,
    payments,
    cutPayments: payments,
    refundDate: fc.option(date, { freq: 2 }),
    isCancelled: fc.boolean(),
  });
  const entry = fc.record({
    kind: fc.constantFrom('expense', 'expense', ...MONEY_ENTRY_KINDS),
    date,
    amountCents,
    isRefund: fc.constantFrom(false, false, false, true),
    category: fc.oneof(fc.constantFrom('meals', 'fuel'), fc.constantFrom(...EXPENSE_CATEGORIES)),
    distance: fc.integer({ min: 1, max: 40_000 }).map((hundredths) => hundredths / 100),
    vendor: fc.string(),
    isBandIncome: fc.boolean(),
  });
  return fc.record({
    year: fc.constant(year),
    commissionBasisPoints: fc.integer({ min: 0, max: 2_500 }),
    gigs: fc.array(gig, { minLength: 1, maxLength: 5 }),
    entries: fc.array(entry, { minLength: 5, maxLength: 30, size: 'max' }),
  });
}

const booksArbitrary = fc.noBias(fc.integer({ min: 2020, max: 2028 }).chain(createBooksArbitrary));
type Books = typeof booksArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function storeBooks(books: Books): Promise<TestContext> {
  const context = await createTestContext({
    settings: { defaultCommissionBasisPoints: books.commissionBasisPoints },
  });
  const band = await addBand(context, { isSplitEvenly: true });
  for (const { date, payCents, payments, cutPayments, refundDate, isCancelled } of books.gigs) {
    const booking = await addBooking(context, { ...getBandFields(band), date, payCents });
    for (const payment of payments) await addBookingPayment(context, booking, payment);
    for (const payment of cutPayments) await payFirstCut(context, booking, payment);
    if (refundDate && payments[0]) {
      await addBookingPayment(context, booking, { date: refundDate, amountCents: -payments[0].amountCents });
    }
    if (isCancelled) await setBookingStatus(context, booking.id, 'cancelled');
  }
  for (const { isBandIncome, ...entry } of books.entries) {
    await addEntry(context, { ...entry, bandId: isBandIncome && entry.kind === 'income' ? band.id : null });
  }
  return context;
}

/** Reads "-12.50" and "−$1,012.50". */
function parseCents(text = ''): number {
  return Number(text.replace('−', '-').replace(/[$,.]/g, ''));
}

function omitZeroLines(entries: (readonly [string, number])[]): Record<string, number> {
  return Object.fromEntries(entries.filter(([, amountCents]) => amountCents !== 0));
}

async function readScreenLines(context: TestContext, year: number) {
  const lines = listUsedLines(await getTaxYear(context, year));
  return omitZeroLines(lines.map((line) => [formatTaxLineNumber(line.id), line.amountCents]));
}

/** Adds up the two files as a tax preparer would in a spreadsheet. */
async function readCsvLines(context: TestContext, year: number) {
  const books = await exportCsvRows(context, 'books', getYearRange(year));
  const trips = await exportCsvRows(context, 'mileage', getYearRange(year));

  function calculateLineCents(lineNumber: string): number {
    const costCents = sumBy(books, (row) => (row['Schedule C'] === lineNumber ? -parseCents(row.Amount) : 0));
    if (lineNumber === 'Line 1') return -costCents;
    if (lineNumber === 'Line 9') return costCents + sumBy(trips, (row) => parseCents(row.Deduction));
    return lineNumber === 'Line 24b' ? Math.sign(costCents) * Math.ceil(Math.abs(costCents) / 2) : costCents;
  }
  const lineNumbers = TAX_LINES.map((line) => formatTaxLineNumber(line.id));
  return omitZeroLines(lineNumbers.map((lineNumber) => [lineNumber, calculateLineCents(lineNumber)]));
}

/** A row of the summary table ends with its figure. */
function readReportLines(reportText: string) {
  const tableText = /Schedule C summary.*?Net profit:/.exec(reportText)?.[0] ?? '';
  const rows = [...tableText.matchAll(/(Line \d+[ab]?|Part V) .*?(\S+) (?=Line|Part|Net profit)/g)];
  return omitZeroLines(rows.map(([, lineNumber = '', amount]) => [lineNumber, parseCents(amount)]));
}

function assertOverRandomYears(checkBooks: (context: TestContext, books: Books) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(booksArbitrary, async (books) => checkBooks(await storeBooks(books), books)),
    RUN_OPTIONS,
  );
}

test('the tax year and the CSV files agree on every line and on the net profit', () =>
  assertOverRandomYears(async (context, { year }) => {
    const csvLines = await readCsvLines(context, year);
    const csvProfitCents = sumBy(Object.entries(csvLines), ([line, cents]) =>
      line === 'Line 1' ? cents : -cents,
    );

    expect(csvLines).toEqual(await readScreenLines(context, year));
    expect(csvProfitCents).toBe((await getTaxYear(context, year)).netProfitCents);
  }));

test('the tax year and the PDF report agree on every line and on the net profit', () =>
  assertOverRandomYears(async (context, { year }) => {
    const reportText = await exportReportText(context, getYearRange(year));

    expect(readReportLines(reportText)).toEqual(await readScreenLines(context, year));
    expect(parseCents(/Net profit (\S+)/.exec(reportText)?.[1])).toBe(
      (await getTaxYear(context, year)).netProfitCents,
    );
  }));

test('the 1099 summary adds up to the cut payments of its year', () =>
  assertOverRandomYears(async (context, { year, gigs }) => {
    const payments = gigs
      .flatMap((gig) => gig.cutPayments)
      .filter((payment) => getYear(payment.date) === year);

    const { contractors } = await getContractorSummary(context, year);

    expect(sumBy(contractors, (contractor) => contractor.paidCents)).toBe(sumAmountCents(payments));
  }));
