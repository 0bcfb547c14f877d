import { act, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';

import type { Setlist } from '@/lib/setlists/setlist';
import { deleteSetlist } from '@/services/setlists/setlists';
import { addBooking } from '@test/factories';
import { addPastedSetlist, addSong, loadOutline } from '@test/setlist-factories';
import { createTestContext } from '@test/test-context';

import { advanceTime, expectLabel, expectText, renderApp, tapControl, typeText } from './render-app';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

function countWakeLocks(): number {
  return (
    jest.mocked(activateKeepAwakeAsync).mock.calls.length - jest.mocked(deactivateKeepAwake).mock.calls.length
  );
}

async function renderWithSetlist(getPath = (setlist: Setlist) => `/setlists/${setlist.id}`) {
  const context = await createTestContext();
  const setlist = await addPastedSetlist(context, 'Misty 4:00\nCaravan 5:00\nShout\nEncore\nTequila', {
    name: 'Friday night',
  });
  await addSong(context, { title: 'Shenandoah' });
  await renderApp(context, getPath(setlist));
  return { context, setlist };
}

/** Pastes the list on the free tier, and buys Premium when Create setlist opens Upgrade. */
async function pasteAndBuyPremium(list: string) {
  const context = await createTestContext({ tier: 'free' });
  await context.ports.clipboard.writeText(list);
  await renderApp(context, '/setlists/paste');
  for (const name of ['Paste from clipboard', 'Preview', 'Create setlist', 'Get Premium', 'Create setlist'])
    await tapControl(name);
}

async function listSongLabels(): Promise<string[]> {
  const rows = await screen.findAllByRole('button', { name: /^Song [A-C]/ });
  return rows.map((row) => row.props.accessibilityLabel);
}

describe('setlists', () => {
  test('a pasted list becomes a setlist, with a blank artist where it names none', async () => {
    await pasteAndBuyPremium('1. Song A - Artist X\n- Song B');

    await expectLabel(/^Set 1, 2 songs/);
    expect(await listSongLabels()).toEqual(['Song A, Artist X', 'Song B']);
  });

  test('Undo returns a removed song to its position', async () => {
    await pasteAndBuyPremium('Song A\nSong B\nSong C');
    await tapControl('Song B');
    await tapControl('Remove from setlist');
    expect(await listSongLabels()).toEqual(['Song A', 'Song C']);
    await advanceTime(4_500);

    await tapControl('Undo');

    expect(await listSongLabels()).toEqual(['Song A', 'Song B', 'Song C']);
  });

  test('Undo is gone after 5 seconds', async () => {
    await renderWithSetlist();
    await tapControl('Shout');
    await tapControl('Move down');
    await expectText('Moved to song 1 of Encore');

    await advanceTime(5_000);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('a suggestion and a new title are added to the chosen section', async () => {
    const { context, setlist } = await renderWithSetlist();

    await typeText('Add a song', 'shenendo');
    fireEvent.press(await screen.findByRole('radio', { name: 'Encore' }));
    await tapControl('Shenandoah');
    await typeText('Add a song', 'Airport bit');
    await tapControl('Create “Airport bit”');

    expect(await loadOutline(context, setlist)).toContain('Encore: Tequila, Shenandoah, Airport bit');
  });

  test('selected songs move to another section', async () => {
    const { context, setlist } = await renderWithSetlist();

    for (const name of ['More', 'Select songs', 'Shout', 'Misty', 'Move to section', 'Encore'])
      await tapControl(name);

    expect(await loadOutline(context, setlist)).toEqual(['Set 1: Caravan', 'Encore: Tequila, Misty, Shout']);
  });

  test('songs selected in the library are added to a setlist', async () => {
    const { context, setlist } = await renderWithSetlist(() => '/setlists?view=songs');

    for (const name of ['Select', 'Shenandoah', 'Misty', 'Add to setlist', 'Friday night', 'Encore'])
      await tapControl(name);

    expect(await loadOutline(context, setlist)).toContain('Encore: Tequila, Shenandoah, Misty');
  });

  test('deleting a song names its setlists', async () => {
    await renderWithSetlist(() => '/setlists?view=songs');

    await tapControl('Misty');
    await tapControl('Delete');

    await expectText(/removed from “Friday night”/);
  });

  test('"Songs only" opens the library with the pasted songs, on the free tier', async () => {
    await renderApp(await createTestContext({ tier: 'free' }), '/setlists/paste');

    await typeText('Your list', 'Misty\nShout');
    await tapControl('Preview');
    await tapControl('Songs only');

    await expectText('2 songs');
  });

  test('an unchecked line skips no other song after the text is edited', async () => {
    await renderApp(await createTestContext(), '/setlists/paste');
    await typeText('Your list', 'Sound guy is Jo\nMisty');
    for (const name of ['Preview', /^Sound guy/, 'Edit text']) await tapControl(name);

    await typeText('Your list', 'Misty\nShout');
    for (const name of ['Preview', 'Songs only']) await tapControl(name);

    await expectText('2 songs');
  });

  test('the gig sheet compares an attached setlist with the slot', async () => {
    const context = await createTestContext();
    await addPastedSetlist(context, 'Jam 3:10:00', { name: 'Friday night' });
    await renderApp(context, `/bookings/${(await addBooking(context)).id}`);

    for (const name of ['Setlist', 'Choose a setlist', 'Friday night']) await tapControl(name);

    await expectText('10 min over the 3 hr slot');
  });
});

describe('stage mode', () => {
  test('keeps the screen awake exactly while it is the visible screen', async () => {
    await renderWithSetlist();
    const steps = [
      () => tapControl('Stage'),
      () => tapControl('Turn on and start'),
      () => act(async () => router.push('/settings')),
      () => tapControl('Back'),
      () => tapControl('Leave stage mode'),
    ];

    const wakeLockCounts = [];
    for (const runStep of steps) {
      await runStep();
      wakeLockCounts.push(countWakeLocks());
    }

    expect(wakeLockCounts).toEqual([0, 1, 0, 1, 0]);
  });

  test('says so when the setlist is deleted meanwhile', async () => {
    const { context, setlist } = await renderWithSetlist(({ id }) => `/setlists/stage?setlistId=${id}`);
    await expectText('Misty');

    await act(() => deleteSetlist(context, setlist.id));

    await expectText('This setlist is gone');
  });
});

if (Platform.OS === 'android') {
  describe('Android Back', () => {
    const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    test('closes stage mode on the second press, not the first', async () => {
      await renderWithSetlist(({ id }) => `/setlists/stage?setlistId=${id}`);
      await expectText('Misty');

      await pressBack();
      expect(screen).toHavePathname('/setlists/stage');

      await pressBack();
      expect(screen).toHavePathname('/');
    });

    test('closes a sheet, and leaves the selection beneath it', async () => {
      await renderWithSetlist();
      for (const name of ['More', 'Select songs', 'Misty', 'Move to section']) await tapControl(name);
      await expectText('Move to which section?');

      await pressBack();

      expect(screen.queryByText('Move to which section?')).toBeNull();
      await expectText('1 selected');
    });
  });
}
