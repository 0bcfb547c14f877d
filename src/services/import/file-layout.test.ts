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
