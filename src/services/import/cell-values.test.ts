import { beforeAll, describe, expect, test } from 'vitest';

import { previewRows, previewText, readValues } from '@test/import-factories';
import { createTestContext, type TestContext } from '@test/test-context';

// A preview writes nothing, so the tests share one install.
let context: TestContext;

beforeAll(async () => {
  context = await createTestContext();
});

/** A file with one gig per cell, under the extra column `header`. */
function buildGigsCsv(header: string, ...cells: string[]): string {
  return [`Date;Venue;${header}`, ...cells.map((cell) => `2024-03-15;Harbor Hall;${cell}`)].join('\n');
}

function buildDatesCsv(...cells: string[]): string {
  return ['Date;Venue', ...cells.map((cell) => `${cell};Harbor Hall`)].join('\n');
}

function buildMoneyCsv(header: string, ...cells: string[]): string {
  return [`Date;${header}`, ...cells.map((cell) => `2024-03-15;${cell}`)].join('\n');
}

describe('dates', () => {
  test.each([
    ['18/04/2026', '2026-04-18'],
    ['4.22.23', '2023-04-22'],
    ['3/3/99', '1999-03-03'],
    ['1 January 2024', '2024-01-01'],
    ['2024-11-15T20:00', '2024-11-15'],
    ['2024-11-15T23:30:00-08:00', '2024-11-15'],
    ['Friday, March 15th, 2024', '2024-03-15'],
    ['15-Sept-24', '2024-09-15'],
    ['2024/3/5', '2024-03-05'],
    ['45366', '2024-03-15'],
  ])('reads %s', async (cell, date) => {
    expect(await previewRows(context, 'gigs', buildDatesCsv(cell))).toMatchObject([{ date }]);
  });

  test.each([
    ['18/04/2026', '2026-02-09'],
    ['4/18/2026', '2026-09-02'],
  ])('%s decides how 9/2/2026 in its column is read', async (otherCell, date) => {
    expect(await previewRows(context, 'gigs', buildDatesCsv('9/2/2026', otherCell))).toMatchObject([
      { date },
      {},
    ]);
  });

  test.each([[['9/2/2026']], [['9/2/2026', '18/4/2026', '4/18/2026']]])(
    'asks for the order of %j',
    async (cells) => {
      expect(await previewText(context, 'gigs', buildDatesCsv(...cells))).toMatchObject({
        questions: [{ id: 'dateOrder', rowNumber: 2, cellText: '9/2/2026', answer: null }],
        rows: [],
      });
    },
  );

  test.each([
    ['monthFirst', '2026-09-02'],
    ['dayFirst', '2026-02-09'],
  ] as const)('the answer %s reads 9/2/2026 as %s', async (dateOrder, date) => {
    expect(await previewRows(context, 'gigs', buildDatesCsv('9/2/2026'), { dateOrder })).toMatchObject([
      { date },
    ]);
  });

  test.each([
    ['2024-11-15T20:00', '20:00'],
    ['2024-11-15T10:00', '10:00'],
    ['2024-11-15T20:00-05:00', '20:00'],
    ['11/15/2024 8:30 PM', '20:30'],
    ['2024-11-15 00:00:00', null],
  ])('takes the start time of %s as %s', async (cell, startTime) => {
    expect(await readValues(context, 'gigs', buildDatesCsv(cell))).toMatchObject([
      { booking: { startTime, endTime: null } },
    ]);
  });
});

describe('times', () => {
  test.each([
    ['8:00pm', '20:00', null],
    ['04:30 PM', '16:30', null],
    ['12:15 a.m.', '00:15', null],
    ['14:30 - 19:00', '14:30', '19:00'],
    ['8-11pm', '20:00', '23:00'],
    ['11–2pm', '11:00', '14:00'],
    ['9pm to midnight', '21:00', '00:00'],
    ['9:00-1:00', '21:00', '01:00'],
    ['9pm till late', '21:00', null],
    ['8pm EST', '20:00', null],
    ['20h30', '20:30', null],
  ])('reads %s', async (cell, startTime, endTime) => {
    expect(await readValues(context, 'gigs', buildGigsCsv('Time', cell))).toMatchObject([
      { booking: { startTime, endTime } },
    ]);
  });

  test('a 24-hour time elsewhere in the file keeps 9:30 in the morning', async () => {
    expect(await previewRows(context, 'gigs', buildGigsCsv('Time', '9:30', '20:00'))).toMatchObject([
      { startTime: '09:30' },
      {},
    ]);
  });
});

describe('amounts', () => {
  test.each([
    ['$1,234.56', 123_456],
    ['(50.00)', -5_000],
    ['-110.7 €', -11_070],
    ['1.355,90€', 135_590],
    ['1,250', 125_000],
    ['USD 1 250,50', 125_050],
    ['-$5', -500],
    ['12.50-', -1_250],
    ['110.69999999', 11_070],
  ])('reads %s', async (cell, amountCents) => {
    expect(
      await previewRows(context, 'money', buildMoneyCsv('Amount', cell), { positiveAmounts: 'income' }),
    ).toMatchObject([{ amountCents }]);
  });

  test('a decimal comma elsewhere in the file makes 1.250 thousands', async () => {
    expect(await previewRows(context, 'gigs', buildGigsCsv('Pay', '1.250', '99,50'))).toMatchObject([
      { amountCents: 125_000 },
      {},
    ]);
  });

  test('asks what 1.250 means when nothing else shows it', async () => {
    expect(await previewText(context, 'gigs', buildGigsCsv('Pay;Paid', '1.250;yes'))).toMatchObject({
      questions: [{ id: 'decimalMark', answer: null }],
      rows: [],
    });
  });

  test('asks whether unsigned amounts without a type are income or expenses', async () => {
    expect(await previewText(context, 'money', buildMoneyCsv('Amount', '20'))).toMatchObject({
      questions: [{ id: 'positiveAmounts', answer: null }],
    });
  });

  test.each([
    ['Type;Amount', ['Expense;20', 'Expense;30', 'Expense;-5']],
    ['Type;Amount', ['Debit;-20', 'DEBIT.;-30', 'Expense;5']],
    ['Category;Amount', ['Gas;20', 'Strings;30', 'Gear;(5)']],
    ['Income;Expense', [';20', ';30', ';-5']],
  ])('reads %s with %j as two expenses and a refund', async (header, cells) => {
    expect(await readValues(context, 'money', buildMoneyCsv(header, ...cells))).toMatchObject(
      [2_000, 3_000, -500].map((amountCents) => ({ entries: [{ kind: 'expense', amountCents }] })),
    );
  });

  test('a category does not reverse the signs of a bank statement', async () => {
    expect(
      await previewRows(context, 'money', buildMoneyCsv('Category;Amount', 'Gas;-40', 'Gear;300')),
    ).toMatchObject([{ amountCents: -4_000 }, { amountCents: 30_000 }]);
  });

  test('converts a column of kilometers to miles', async () => {
    expect(await previewRows(context, 'money', buildMoneyCsv('Distance (km)', '100'))).toMatchObject([
      { distanceMiles: expect.closeTo(62.14) },
    ]);
  });

  test.each([
    ['Commission', '15%'],
    ['Commission %', '15'],
    ['Commission', '0.15'],
    ['Commission', '$60'],
  ])('reads %s of %s on a $400 gig as 15 percent', async (header, cell) => {
    expect(await readValues(context, 'gigs', buildGigsCsv(`Pay;${header}`, `400;${cell}`))).toMatchObject([
      { booking: { commissionBasisPoints: 1_500 } },
    ]);
  });
});

test.each([
  ['Length', '3:50'],
  ['Length', '00:03:50'],
  ['Length', '3:50:00'],
  ['Length', '3m 50s'],
  ['Length', '230'],
  ['Duration', '230120'],
  ['Duration (ms)', '230120'],
  ['duration_ms', '229,800'],
])('reads a %s of %s as 230 seconds', async (header, cell) => {
  expect(await readValues(context, 'songs', `Song;${header}\nMisty;${cell}`)).toMatchObject([
    { durationSeconds: 230 },
  ]);
});
