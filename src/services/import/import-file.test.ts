import { beforeEach, describe, expect, test } from 'vitest';

import { selectAllContacts } from '@/db/import';
import { IMPORT_KINDS } from '@/lib/import/kinds';
import { addBooking, addVenue } from '@test/factories';
import {
  buildImportSetup,
  dumpRecords,
  FUTURE_GIG,
  importFixture,
  importText,
  loadBookings,
  loadVenues,
  PAST_GIG,
  previewText,
} from '@test/import-factories';
import { createTestContext, type TestContext } from '@test/test-context';

import { importFile } from './import-file';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('duplicates', () => {
  test.each(IMPORT_KINDS)('importing %s twice changes nothing', async (kind) => {
    const { rowCounts } = await importFixture(context, kind);
    const records = await dumpRecords(context);

    expect((await importFixture(context, kind)).rowCounts).toEqual({
      added: 0,
      updated: 0,
      duplicate: rowCounts.added,
      rejected: 0,
    });
    expect(await dumpRecords(context)).toEqual(records);
  });

  test('identical rows are each real, and each is added only once', async () => {
    const addedCounts = [];
    for (const rowCount of [2, 2, 3]) {
      const summary = await importText(
        context,
        'money',
        `Date,Category,Amount${'\n2024-03-15,Parking,5'.repeat(rowCount)}`,
      );
      addedCounts.push(summary.addedCounts.moneyEntries);
    }

    expect(addedCounts).toEqual([2, 0, 1]);
  });

  test('a second show on the day of a stored gig is new', async () => {
    await addBooking(context, { date: '2027-06-19', startTime: '20:00' });

    const { rows } = await previewText(
      context,
      'gigs',
      'Date,Venue,Start\n2027-06-19,Lantern Room,2pm\n2027-06-19,Lantern Room,8pm',
    );

    expect(rows.map((row) => row.status)).toEqual(['added', 'duplicate']);
  });

  test('income that is the pay of a paid gig is not counted again', async () => {
    await importText(context, 'gigs', PAST_GIG, { pastGigs: 'paid' });

    const { rows } = await previewText(context, 'money', 'Date,Payer,Income\n2024-03-15,Harbor Hall,400');

    expect(rows).toMatchObject([{ status: 'duplicate' }]);
  });
});

describe('venues', () => {
  test('one venue spelt in two cases is added once', async () => {
    await importText(context, 'gigs', 'Date,Venue\n2024-03-15,Harbor Hall\n2024-03-16,HARBOR HALL');

    expect(await loadVenues(context)).toMatchObject([{ name: 'Harbor Hall' }]);
  });

  test('two rows for one venue add both contacts', async () => {
    await importText(context, 'venues', 'Venue,Contact\nHarbor Hall,Jo\nharbor hall,Wes');

    const [{ id: venueId } = { id: '' }] = await loadVenues(context);
    expect(await context.database.runQuery(selectAllContacts)).toMatchObject([
      { name: 'Jo', venueId },
      { name: 'Wes', venueId },
    ]);
  });

  test('venues of one name in two towns stay apart', async () => {
    await importText(context, 'venues', 'Venue,City\nElks Lodge,Salem\nElks Lodge,Bend');

    expect(await loadVenues(context)).toHaveLength(2);
  });

  test('a stored venue gains what it lacks and keeps what it has', async () => {
    await addVenue(context, { name: 'Harbor Hall', typicalPayCents: 50_000 });

    await importText(context, 'venues', 'Venue,City,Fee\nHarbor Hall,Astoria,300');

    expect(await loadVenues(context)).toMatchObject([{ address: 'Astoria', typicalPayCents: 50_000 }]);
  });

  test('a remark in place of a value moves to the notes', async () => {
    await importText(context, 'venues', 'Venue,Pay,Email\nHarbor Hall,door split,web form');

    expect(await loadVenues(context)).toMatchObject([{ notes: 'Typical pay: door split\nE-mail: web form' }]);
  });

  test.each([
    ['potential', PAST_GIG, 'completed'],
    ['completed', FUTURE_GIG, 'booked'],
    ['booked', PAST_GIG, 'booked'],
  ] as const)('a %s venue that imports %j is %s', async (status, text, expectedStatus) => {
    await addVenue(context, { name: 'Harbor Hall', status });

    await importText(context, 'gigs', text, { pastGigs: 'paid' });

    expect(await loadVenues(context)).toMatchObject([{ status: expectedStatus }]);
  });
});

describe('gigs', () => {
  test('past gigs are not imported until the user says whether they were paid', async () => {
    await expect(importText(context, 'gigs', PAST_GIG)).rejects.toThrow('Answer the questions');
  });

  test.each([
    ['paid', [{ date: '2024-03-15', amountCents: 40_000 }]],
    ['unpaid', []],
  ] as const)('a past gig answered %s is completed, with the payments %j', async (pastGigs, payments) => {
    await importText(context, 'gigs', PAST_GIG, { pastGigs });

    expect(await loadBookings(context)).toMatchObject([{ status: 'completed', payments }]);
  });

  test('a future gig is booked and unpaid', async () => {
    await importText(context, 'gigs', FUTURE_GIG, { pastGigs: 'paid' });

    expect(await loadBookings(context)).toMatchObject([{ status: 'booked', payments: [] }]);
  });

  test.each([
    ['Yes', [{ amountCents: 40_000 }]],
    ['150', [{ amountCents: 15_000 }]],
    ['Venmo', [{ amountCents: 40_000, method: 'app' }]],
    ['2025-01-20', [{ amountCents: 40_000, date: '2025-01-20' }]],
    ['no', []],
    ['', []],
  ])('a Paid cell of "%s" needs no question', async (cell, payments) => {
    await importText(context, 'gigs', `Date,Venue,Pay,Paid\n2024-03-15,Harbor Hall,400,${cell}`);

    expect(await loadBookings(context)).toMatchObject([{ payments }]);
  });

  test('a gig takes the commission of its row, else none', async () => {
    context = await createTestContext({ settings: { defaultCommissionBasisPoints: 1_000 } });

    await importText(
      context,
      'gigs',
      'Date,Venue,Pay,Commission\n2028-03-15,Harbor Hall,400,15%\n2028-03-16,Harbor Hall,400,',
    );

    expect(await loadBookings(context)).toMatchObject([
      { entries: [{ isAutomatic: true, amountCents: 6_000 }] },
      { entries: [], hasCommissionOverride: true },
    ]);
  });
});

describe('the transaction', () => {
  test.each([
    ['venues', 'venues', 'Venue\nA\nB\nC\nD\nE\nF'],
    ['venues', 'gigs', `Date,Venue${[...'ABCDEF'].map((name) => `\n2024-03-15,${name}`).join('')}`],
    ['moneyEntries', 'money', `Date,Expense${'\n2024-03-15,5'.repeat(6)}`],
    ['mileageEntries', 'money', `Date,Miles${'\n2024-03-15,5'.repeat(11)}`],
  ] as const)('beyond the free limit on %s, a %s file imports nothing', async (feature, kind, text) => {
    context = await createTestContext({ tier: 'free' });

    await expect(importText(context, kind, text)).rejects.toMatchObject({ feature });
    expect((await dumpRecords(context)).flat()).toEqual([]);
  });

  test('a failed write leaves nothing behind', async () => {
    context.ports.sqlite.failingPattern = /insert into "booking_payments"/;

    await expect(importFixture(context, 'gigs')).rejects.toThrow();
    expect((await dumpRecords(context)).flat()).toEqual([]);
  });

  test('progress rises in steps to 1', async () => {
    const titles = Array.from({ length: 500 }, (_, index) => `Opus ${index}`);
    const fractions: number[] = [];

    await importFile(context, await buildImportSetup('songs', ['Title', ...titles].join('\n')), (fraction) =>
      fractions.push(fraction),
    );

    expect(fractions.length).toBeGreaterThan(3);
    expect(fractions).toEqual([...fractions.slice(0, -1).sort((first, second) => first - second), 1]);
  });
});
