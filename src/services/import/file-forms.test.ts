import { strToU8 } from 'fflate';
import { beforeAll, describe, expect, test } from 'vitest';

import type { ImportKind } from '@/lib/import/kinds';
import type { Answers } from '@/lib/import/questions';
import { buildImportSetup, previewText } from '@test/import-factories';
import { createTestContext, type TestContext } from '@test/test-context';

import { pickImportFile } from './import-file';

// A preview writes nothing, so the tests share one install.
let context: TestContext;

beforeAll(async () => {
  context = await createTestContext();
});

async function previewRows(kind: ImportKind, text: string, answers?: Answers) {
  return (await previewText(context, kind, text, answers)).rows;
}

async function readValues(kind: ImportKind, text: string, answers?: Answers) {
  return (await previewRows(kind, text, answers)).map((row) => row.values);
}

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

describe('layout', () => {
  const CLEAN =
    'Date,Venue,Start,End,Pay\n2024-03-15,Café Olé,20:00,23:00,300\n2024-03-16,Harbor Hall,19:00,21:00,450\n';

  test('reads a clean file', async () => {
    expect(await readValues('gigs', CLEAN)).toMatchObject([
      {
        venueName: 'Café Olé',
        booking: { date: '2024-03-15', startTime: '20:00', endTime: '23:00', payCents: 30_000 },
      },
      { venueName: 'Harbor Hall' },
    ]);
  });

  test.each([
    ['semicolons', CLEAN.replaceAll(',', ';')],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['a byte order mark', `\uFEFF${CLEAN}`],
    ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
    ['CR', CLEAN.replaceAll('\n', '\r')],
    ['mixed line endings', CLEAN.replace('\n', '\r\n')],
    ['a title above the header', `My gigs, 2024\n\n${CLEAN.replaceAll(',', ';')}`],
    ['empty rows', CLEAN.replaceAll('\n', '\n\n,,,,\n')],
    ['a code fence around it', `\`\`\`csv\n${CLEAN}\`\`\``],
    ['full-width digits', CLEAN.replace('300', '３００')],
    ['padded cells', CLEAN.replaceAll(',', ' , ')],
    ['other header names', CLEAN.replace('Date,Venue,Start,End,Pay', 'date,Where,FROM,TO,Fee')],
    [
      'decorated headers',
      CLEAN.replace('Date,Venue,Start,End,Pay', 'Performance Date,venue_name,StartTime,End time,Fee ($)'),
    ],
    [
      'another column order',
      'Payment,TO,FROM,Where,Date\n300,23:00,20:00,Café Olé,2024-03-15\n450,21:00,19:00,Harbor Hall,2024-03-16',
    ],
  ])('reads a file with %s as the clean one', async (_, text) => {
    expect(await readValues('gigs', text)).toEqual(await readValues('gigs', CLEAN));
  });

  test('reads "Song" as the title', async () => {
    expect(await readValues('songs', 'ARTIST,Song\nOasis,Wonderwall')).toMatchObject([
      { title: 'Wonderwall', artist: 'Oasis' },
    ]);
  });

  test('reads N/A as an empty cell', async () => {
    expect(await readValues('gigs', buildGigsCsv('Start;Pay;Notes', 'N/A;n/a;N/A'))).toMatchObject([
      { booking: { startTime: null, payCents: 0, notes: '' } },
    ]);
  });

  test('keeps quoted line breaks and accents intact across chunks', async () => {
    const notes = Array.from({ length: 6_000 }, (_, index) => `é🎸 "${index}",\nsecond line`);
    const lines = notes.map((note) => `Misty,"${note.replaceAll('"', '""')}"`);

    const { rows } = await buildImportSetup('songs', ['Title,Notes', ...lines].join('\n'));

    expect(rows.slice(1)).toEqual(
      notes.map((note, index) => ({ rowNumber: index + 2, cells: ['Misty', note] })),
    );
  });

  test.each([
    ['2024-02-30,Harbor Hall,300', 'Date “2024-02-30” isn’t a real day, month and year.'],
    ['March 15,Harbor Hall,300', 'Date “March 15” isn’t a real day, month and year.'],
    ['2024-03-15,,300', 'The venue is missing.'],
    ['2024-03-15,Harbor Hall,80%', 'Pay “80%” isn’t an amount.'],
    ['2024-03-15,Harbor Hall,-300', 'Pay “-300” can’t be negative.'],
    ['2024-03-15,Harbor Hall,10000001', 'over the limit of 10,000,000'],
    [`2024-03-15,${'x'.repeat(201)},300`, '200 characters'],
    ['2024-03-15,Harbor Hall,1,250', 'more cells than the header'],
    ['Total,,750', 'This row is a total.'],
  ])('rejects row %# with its number and reason', async (line, reason) => {
    expect(
      await previewRows('gigs', `My gigs\n\nDate,Venue,Pay\n${line}\n2024-03-16,Café Olé,300`),
    ).toMatchObject([
      { rowNumber: 4, status: 'rejected', reason: expect.stringContaining(reason) },
      { rowNumber: 5, status: 'added' },
    ]);
  });
});

describe('refused files', () => {
  test.each([
    ['Windows-1252', strToU8('Title\nCafé', true), 'CSV UTF-8'],
    ['UTF-16', Buffer.from('Title\nMisty', 'utf16le'), 'CSV UTF-8'],
    ['no text', '\n,,\n', 'empty'],
    ['an unclosed quote', 'Title\nMisty\n"Caravan\nSummertime', 'Row 3'],
    ['over 10 MB', new Uint8Array(10 * 1024 * 1024 + 1), '10 MB'],
    ['over 50,000 rows', `Title\n${'Misty\n'.repeat(50_001)}`, '50,000 rows'],
  ])('refuses %s', async (_, contents, message) => {
    context.ports.filePicker.contents = contents;

    await expect(pickImportFile(context, 'songs')).rejects.toThrow(message);
    expect(context.ports.filePicker.copyCount).toBe(0);
  });

  test('accepts exactly 50,000 rows', async () => {
    expect((await buildImportSetup('songs', `Title\n${'Misty\n'.repeat(50_000)}`)).rows).toHaveLength(50_001);
  });
});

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
    expect(await previewRows('gigs', buildDatesCsv(cell))).toMatchObject([{ date }]);
  });

  test.each([
    ['18/04/2026', '2026-02-09'],
    ['4/18/2026', '2026-09-02'],
  ])('%s decides how 9/2/2026 in its column is read', async (otherCell, date) => {
    expect(await previewRows('gigs', buildDatesCsv('9/2/2026', otherCell))).toMatchObject([{ date }, {}]);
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
    expect(await previewRows('gigs', buildDatesCsv('9/2/2026'), { dateOrder })).toMatchObject([{ date }]);
  });

  test.each([
    ['2024-11-15T20:00', '20:00'],
    ['2024-11-15T10:00', '10:00'],
    ['11/15/2024 8:30 PM', '20:30'],
    ['2024-11-15 00:00:00', null],
  ])('takes the start time of %s as %s', async (cell, startTime) => {
    expect(await readValues('gigs', buildDatesCsv(cell))).toMatchObject([{ booking: { startTime } }]);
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
    ['20h30', '20:30', null],
  ])('reads %s', async (cell, startTime, endTime) => {
    expect(await readValues('gigs', buildGigsCsv('Time', cell))).toMatchObject([
      { booking: { startTime, endTime } },
    ]);
  });

  test('a 24-hour time elsewhere in the file keeps 9:30 in the morning', async () => {
    expect(await previewRows('gigs', buildGigsCsv('Time', '9:30', '20:00'))).toMatchObject([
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
      await previewRows('money', buildMoneyCsv('Amount', cell), { positiveAmounts: 'income' }),
    ).toMatchObject([{ amountCents }]);
  });

  test('a decimal comma elsewhere in the file makes 1.250 thousands', async () => {
    expect(await previewRows('gigs', buildGigsCsv('Pay', '1.250', '99,50'))).toMatchObject([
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
    ['Type;Amount', ['Debit;-20', 'Debit;-30', 'Expense;5']],
    ['Category;Amount', ['Gas;20', 'Strings;30', 'Gear;(5)']],
    ['Income;Expense', [';20', ';30', ';-5']],
  ])('reads %s with %j as two expenses and a refund', async (header, cells) => {
    expect(await readValues('money', buildMoneyCsv(header, ...cells))).toMatchObject(
      [2_000, 3_000, -500].map((amountCents) => ({ entries: [{ kind: 'expense', amountCents }] })),
    );
  });

  test('converts a column of kilometers to miles', async () => {
    expect(await previewRows('money', buildMoneyCsv('Distance (km)', '100'))).toMatchObject([
      { distanceMiles: expect.closeTo(62.14) },
    ]);
  });

  test.each([
    ['Commission', '15%'],
    ['Commission %', '15'],
    ['Commission', '0.15'],
    ['Commission', '$60'],
  ])('reads %s of %s on a $400 gig as 15 percent', async (header, cell) => {
    expect(await readValues('gigs', buildGigsCsv(`Pay;${header}`, `400;${cell}`))).toMatchObject([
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
  expect(await readValues('songs', `Song;${header}\nMisty;${cell}`)).toMatchObject([
    { durationSeconds: 230 },
  ]);
});
