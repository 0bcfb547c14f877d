import { screen } from '@testing-library/react-native';

import { addEntry, addVenue } from '@test/factories';
import { addPastedSetlist } from '@test/setlist-factories';
import { createTestContext, type TestContext } from '@test/test-context';

import { expectLabel, expectText, renderApp, tapControl, typeText } from './render-app';

describe('search', () => {
  test('"Song A" lists the song and its setlists', async () => {
    const context = await createTestContext();
    await addPastedSetlist(context, '1. Song A - Artist X\n- Song B', { name: 'Friday night' });
    await renderApp(context, '/venues');

    await tapControl('Search');
    await typeText('Search', 'Song A');

    await expectLabel('Song A, Artist X');
    await expectLabel('Friday night, Has “Song A”');
  });

  test('a result of a misspelled query opens its record', async () => {
    const context = await createTestContext();
    const venue = await addVenue(context);
    await renderApp(context, '/search');

    await typeText('Search', 'lantren');
    await tapControl(/^The Lantern Room/);

    expect(screen).toHavePathname(`/venues/${venue.id}`);
  });

  test('a search whose result was opened is offered again', async () => {
    const context = await createTestContext();
    await addVenue(context);
    await renderApp(context, '/search');
    await typeText('Search', 'lantern');
    await tapControl(/^The Lantern Room/);
    await tapControl('Back');
    await tapControl('Clear search');

    await tapControl('lantern');

    await expectLabel(/^The Lantern Room/);
  });

  test('privacy mode masks the amount of a result', async () => {
    const context = await createTestContext({ settings: { isPrivacyModeOn: true } });
    await addEntry(context, { vendor: 'Eastside Music', amountCents: 3_248 });
    await renderApp(context, '/search');

    await typeText('Search', 'eastside');

    await expectLabel(/^Eastside Music.*••••$/);
    expect(screen.queryByText(/32\.48/)).toBeNull();
  });
});

describe('import', () => {
  async function chooseFile(context: TestContext, kindLabel: string, contents: string | Uint8Array) {
    context.ports.filePicker.contents = contents;
    await renderApp(context, '/import');
    await tapControl(kindLabel);
  }

  test('gigs are imported after both questions are answered', async () => {
    await chooseFile(await createTestContext(), 'Gigs', 'Date,Where,Fee\n9/2/2026,Harbor Hall,$400');

    await tapControl('Day first');
    await tapControl('Yes, all paid');
    await expectText(/Feb 9, 2026/);
    await tapControl('Import 1 row');

    await expectText('Imported today');
    await expectText('1 gig, 1 venue and 1 gig payment');
  });

  test('a rejected row is listed with its number and reason', async () => {
    await chooseFile(await createTestContext(), 'Songs', 'Song,Length\nMisty,3:50\nCaravan,long');

    await tapControl('Problems 1');

    await expectText(/^Row 3/);
    await expectText('Length “long” isn’t a length like 3:50.');
  });

  test('a column that no header matched can be assigned', async () => {
    await chooseFile(await createTestContext(), 'Songs', 'Lied,Artist\nMisty,Erroll Garner');

    await tapControl('Choose a column for the title');
    await tapControl('Lied: Left out');
    await tapControl('Title');
    await tapControl('Done');

    await expectLabel('Import 1 row');
  });

  test('a file beyond the free limit opens Upgrade', async () => {
    await chooseFile(await createTestContext({ tier: 'free' }), 'Venues', 'Venue\nA\nB\nC\nD\nE\nF');

    await tapControl('Import 6 rows');

    expect(screen).toHavePathnameWithParams('/upgrade?feature=venues');
  });

  test('a file that is not UTF-8 gets instructions for saving it', async () => {
    await chooseFile(await createTestContext(), 'Venues', Uint8Array.from([0x43, 0x61, 0x66, 0xe9, 0x0a]));

    await expectText(/choose Save As, then “CSV UTF-8”/);
  });

  test('Undo removes the import', async () => {
    await chooseFile(await createTestContext(), 'Venues', 'Venue\nHarbor Hall');
    await tapControl('Import 1 row');

    await tapControl('Undo');
    await tapControl('Undo import');

    await expectText('Import undone.');
    await expectText('Bring your spreadsheets');
  });
});
