import { strToU8 } from 'fflate';
import { beforeAll, describe, expect, test } from 'vitest';

import { buildImportSetup, previewRows, readValues } from '@test/import-factories';
import { createTestContext, type TestContext } from '@test/test-context';

import { pickImportFile } from './import-file';

// A preview writes nothing, so the tests share one install.
let context: TestContext;

beforeAll(async () => {
  context = await createTestContext();
});

describe('layout', () => {
  const CLEAN =
    'Date,Venue,Start,End,Pay\n2024-03-15,Café Olé,20:00,23:00,300\n2024-03-16,Harbor Hall,19:00,21:00,450\n';

  test('reads a clean file', async () => {
    expect(await readValues(context, 'gigs', CLEAN)).toMatchObject([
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
    expect(await readValues(context, 'gigs', text)).toEqual(await readValues(context, 'gigs', CLEAN));
  });

  test('reads "Song" as the title', async () => {
    expect(await readValues(context, 'songs', 'ARTIST,Song\nOasis,Wonderwall')).toMatchObject([
      { title: 'Wonderwall', artist: 'Oasis' },
    ]);
  });

  test('reads a list of one column, with a title above it and a comma in a name', async () => {
    expect(await readValues(context, 'songs', 'My songs\n\nTitle\nMisty\nGoodnight, Irene')).toMatchObject([
      { title: 'Misty' },
      { title: 'Goodnight, Irene' },
    ]);
  });

  test('does not take a column of payment methods as the pay', async () => {
    const { columns } = await buildImportSetup(
      'gigs',
      'Date,Venue,Payment,Amount\n2024-03-15,Harbor Hall,Check 1042,300',
    );

    expect(columns).toMatchObject({ method: 2, pay: 3 });
  });

  test('does not take the timestamp of a form response as the date', async () => {
    expect(
      await previewRows(
        context,
        'gigs',
        'Timestamp,Date of gig,Venue\n2024-01-02 10:15:00,2024-03-15,Harbor Hall',
      ),
    ).toMatchObject([{ date: '2024-03-15' }]);
  });

  test('does not take a ticket’s cost as the expenses of a gig', async () => {
    expect(await readValues(context, 'gigs', 'Date,Venue,Cost\n2024-03-15,Harbor Hall,$10')).toMatchObject([
      { entries: [] },
    ]);
  });

  test('does not take the location of a card terminal as the venue', async () => {
    expect(
      await readValues(context, 'money', 'Date,Income,Terminal Location\n2024-03-15,40,Online'),
    ).toMatchObject([{ venueName: '' }]);
  });

  test('reads a Cancelled column', async () => {
    expect(
      await readValues(
        context,
        'gigs',
        'Date,Venue,Cancelled\n2024-03-15,Harbor Hall,1\n2024-03-16,Harbor Hall,',
      ),
    ).toMatchObject([{ booking: { status: 'cancelled' } }, { booking: { status: 'completed' } }]);
  });

  test('keeps the first row of a file without a header as data', async () => {
    expect(await buildImportSetup('money', '15/03/2024,Deposit,300\n16/03/2024,Strings,-12')).toMatchObject({
      hasHeader: false,
      headerIndex: 0,
    });
  });

  test('reads N/A as an empty cell', async () => {
    expect(
      await readValues(context, 'gigs', 'Date,Venue,Start,Pay,Notes\n2024-03-15,Harbor Hall,N/A,n/a,N/A'),
    ).toMatchObject([{ booking: { startTime: null, payCents: 0, notes: '' } }]);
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
      await previewRows(context, 'gigs', `My gigs\n\nDate,Venue,Pay\n${line}\n2024-03-16,Café Olé,300`),
    ).toMatchObject([
      { rowNumber: 4, status: 'rejected', reason: expect.stringContaining(reason) },
      { rowNumber: 5, status: 'added' },
    ]);
  });
});

describe('statements and logs', () => {
  /** A money file of one dated row, with `cells` under the extra columns `headers`. */
  function buildRowCsv(headers: string, cells: string): string {
    return `Date,${headers}\n2024-03-15,${cells}`;
  }

  function readRowValues(headers: string, cells: string) {
    return readValues(context, 'money', buildRowCsv(headers, cells), { positiveAmounts: 'income' });
  }

  test.each([
    ['Amount,Withdrawals,Deposits', '-40,40,', [4_000]],
    ['Withdrawal,Deposit', ',300', [30_000]],
    ['Amount,Deposit', '300,100', [30_000]],
    ['Income,Tips,Total', '300,20,320', [30_000, 2_000]],
    ['Pay,Tips,Total', '300,20,320', [30_000, 2_000]],
    ['Gross Sales,Net Sales,Tip,Total Collected', '30,25,5,30', [2_500, 500]],
  ])('counts the money under %s once', async (headers, cells, amountsCents) => {
    expect(await readRowValues(headers, cells)).toMatchObject([
      { entries: amountsCents.map((amountCents) => ({ amountCents })) },
    ]);
  });

  test.each([
    ['Type', 'Instant Transfer'],
    ['Type', 'General Withdrawal'],
    ['Type', 'Add Funds'],
    ['Type', 'Credit Card Payment'],
    ['Status', 'TRANSFER SENT'],
    ['Category', 'Credit Card Payment'],
    ['Description', 'ONLINE PAYMENT - THANK YOU'],
    ['Description,Category', 'HARBOR BANK PYMT,Payment/Credit'],
  ])('rejects a row whose %s is %s as a transfer', async (headers, cells) => {
    expect(
      await previewRows(context, 'money', buildRowCsv(`${headers},Amount`, `${cells},-50`)),
    ).toMatchObject([{ status: 'rejected', reason: expect.stringContaining('your own accounts') }]);
  });

  test.each(['Transfer', 'Cash in'])('reads the type %s as income', async (type) => {
    expect(await readRowValues('Type,Amount', `${type},300`)).toMatchObject([
      { entries: [{ kind: 'income' }] },
    ]);
  });

  test('rejects the type Transfer in a column that also has expenses', async () => {
    const text = 'Date,Type,Amount\n2024-03-15,(*) Transfer,50\n2024-03-15,(-) Expense,20';

    expect(await previewRows(context, 'money', text)).toMatchObject([
      { status: 'rejected' },
      { amountCents: -2_000 },
    ]);
  });

  test('finds a date column with an unknown header by its values', async () => {
    expect(await previewRows(context, 'money', 'Id,Created,Income\n45001,2024-03-15 13:12,25')).toMatchObject(
      [{ date: '2024-03-15' }],
    );
  });

  test('rejects a declined payment', async () => {
    expect(await previewRows(context, 'money', buildRowCsv('Status,Amount', 'Declined,-50'))).toMatchObject([
      { reason: 'Status “Declined” means that no money moved.' },
    ]);
  });

  test.each([
    ['Type,Amount', 'Return,25'],
    ['Description,Category,Debit,Credit', 'Eastside Music,Payment/Credit,,25'],
  ])('reads a refund under %s as a negative expense', async (headers, cells) => {
    expect(await readRowValues(headers, cells)).toMatchObject([
      { entries: [{ kind: 'expense', amountCents: -2_500 }] },
    ]);
  });

  test.each(['Payment,Me,Jo,- $5', 'Payment,Jo,Me,+ $5', 'Charge,Jo,Me,- $5', 'Charge,Me,Jo,+ $5'])(
    'names the other person of %s',
    async (cells) => {
      expect(
        await readRowValues('Type,From,To,Amount,Funding Source,Destination', `${cells},Visa,`),
      ).toMatchObject([{ entries: [{ vendor: 'Jo' }] }]);
    },
  );

  test('takes a distance from two odometer readings', async () => {
    expect(await readRowValues('Start mileage,End mileage', '8100,8142.5')).toMatchObject([
      { entries: [{ distanceMiles: 42.5 }] },
    ]);
  });

  test('rejects an odometer that runs backwards', async () => {
    expect(
      await previewRows(context, 'money', buildRowCsv('Start odometer,End odometer', '8100,8000')),
    ).toMatchObject([{ reason: expect.stringContaining('above the start') }]);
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
