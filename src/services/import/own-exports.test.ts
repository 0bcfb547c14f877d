import { beforeEach, expect, test } from 'vitest';

import { selectBookingDetails } from '@/db/booking-details';
import { type DateRange, getYearRange } from '@/lib/calendar-date';
import { addBandBooking, addBooking, addBookingPayment, addEntry } from '@test/factories';
import { buildImportSetup, dumpRecords, importText } from '@test/import-factories';
import { exportCsvRows, payFirstCut } from '@test/tax-factories';
import { createTestContext, type TestContext } from '@test/test-context';

import { undoLastImport } from './undo-import';
import { type CsvKind, shareCsvExport } from '../exports/csv-exports';

const ALL_YEARS = { startDate: '2026-01-01', endDate: '2027-12-31' };
const CSV_KINDS: CsvKind[] = ['gigs', 'books', 'mileage'];
/** The install that exports, and the one that imports. */
let source: TestContext;
let target: TestContext;

beforeEach(async () => {
  target = await createTestContext();
  source = await createTestContext({ settings: { defaultCommissionBasisPoints: 1_000 } });
  const wedding = await addBandBooking(source, {
    date: '2027-05-01',
    title: '=Pike wedding',
    notes: '- black tie',
    payCents: 200_000,
  });
  const { id: bookingId, venueId } = wedding;
  await addBookingPayment(source, wedding, { date: '2026-11-20', amountCents: 50_000, method: 'check' });
  await addBookingPayment(source, wedding, { amountCents: 150_000, method: 'transfer' });
  await payFirstCut(source, wedding);
  await addEntry(source, { kind: 'tip', bookingId, amountCents: 8_000 });
  await addEntry(source, { kind: 'mileage', bookingId, distance: 62.5, destination: 'Salem', note: 'Gig' });
  await addEntry(source, { vendor: '@Eastside', note: '+2 sets of strings' });
  await addEntry(source, { vendor: 'Eastside', amountCents: 500, isRefund: true });

  for (const [startTime, payCents] of [
    ['14:00', 20_000],
    ['20:00', 30_000],
  ] as const)
    await addBookingPayment(
      source,
      await addBooking(source, { venueId, date: '2027-04-10', startTime, payCents }),
    );
  const upcoming = await addBooking(source, {
    venueId,
    date: '2027-09-04',
    commissionOverrideBasisPoints: 50,
  });
  await addBookingPayment(source, upcoming, { date: '2027-06-01', amountCents: 20_000, method: 'app' });
  await addBookingPayment(source, upcoming, { date: '2027-06-02', amountCents: -5_000, method: 'app' });
});

async function importExport(kind: CsvKind, range: DateRange = ALL_YEARS) {
  await shareCsvExport(source, kind, range);
  return importText(
    target,
    kind === 'gigs' ? 'gigs' : 'money',
    source.ports.documents.sharedCsvs.at(-1)!.text,
  );
}

async function exportSortedRows(install: TestContext, kind: CsvKind, headers?: string[]) {
  return (await exportCsvRows(install, kind, ALL_YEARS)).map((row) => JSON.stringify(row, headers)).sort();
}

/** A cut that was never paid is in no export, so the columns that depend on cuts are left out. */
async function exportEverything(install: TestContext) {
  const gigHeaders = [
    'Date',
    'Venue',
    'Title',
    'Start',
    'End',
    'Lineup',
    'Pay',
    'Received',
    'Tips',
    'Commission',
    'Miles',
    'Notes',
  ];
  return [
    await exportSortedRows(install, 'gigs', gigHeaders),
    await exportSortedRows(install, 'books'),
    await exportSortedRows(install, 'mileage'),
  ];
}

test.each<CsvKind[]>([
  ['gigs', 'books', 'mileage'],
  ['books', 'gigs', 'mileage'],
  ['mileage', 'books', 'gigs'],
  ['mileage', 'gigs', 'books'],
])('%s, %s and %s rebuild the same books', async (...kinds) => {
  for (const kind of kinds) await importExport(kind);

  expect(await exportEverything(target)).toEqual(await exportEverything(source));
});

test('the books of two years, with the gigs between them, rebuild the same books', async () => {
  await importExport('books', getYearRange(2026));
  await importExport('gigs');
  await importExport('books', getYearRange(2027));

  expect(await exportSortedRows(target, 'books')).toEqual(await exportSortedRows(source, 'books'));
});

test('the books alone keep their pay and commission', async () => {
  await importExport('books');

  expect(await exportSortedRows(target, 'books')).toEqual(await exportSortedRows(source, 'books'));
});

test.each(CSV_KINDS)('the %s export adds nothing to the install that wrote it', async (kind) => {
  target = source;

  expect((await importExport(kind)).rowCounts).toMatchObject({ added: 0, updated: 0, rejected: 0 });
});

test.each<CsvKind[]>([
  ['gigs', 'books'],
  ['books', 'gigs'],
])('after %s, an import of %s can be undone', async (firstKind, secondKind) => {
  await importExport(firstKind);
  const records = await dumpRecords(target);
  await importExport(secondKind);

  await undoLastImport(target);

  expect(await dumpRecords(target)).toEqual(records);
});

test('the formula guard is removed from text', async () => {
  await importExport('gigs');

  expect(await target.database.runQuery((db) => selectBookingDetails(db, undefined))).toContainEqual(
    expect.objectContaining({ title: '=Pike wedding', notes: '- black tie' }),
  );
});

test('a gigs export that is chosen as money is read as gigs', async () => {
  await shareCsvExport(source, 'gigs', ALL_YEARS);

  expect(await buildImportSetup('money', source.ports.documents.sharedCsvs[0]!.text)).toMatchObject({
    kind: 'gigs',
  });
});
