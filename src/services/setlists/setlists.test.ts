import { describe, expect, test } from 'vitest';

import { HOUR_MS } from '@/lib/calendar-date';
import { FIRST_PAGE } from '@/lib/page';
import { calculateTotals, formatTotals, getEntries, type Setlist } from '@/lib/setlists/setlist';
import { buildSetlistText } from '@/lib/setlists/setlist-documents';
import { compareWithSlot } from '@/lib/setlists/slot-fit';
import { DEFAULT_SONG_FILTER } from '@/lib/songs/song-filter';
import { resolveStageIndex } from '@/lib/stage/stage';
import { TierError } from '@/lib/tiers';
import { addBooking } from '@test/factories';
import { addPastedSetlist, addSetlist, addSong, buildPasteInput, loadOutline } from '@test/setlist-factories';
import { createTestContext } from '@test/test-context';

import { getBookingSetlist, setBookingSetlist } from './booking-setlists';
import { importPastedList } from './paste-import';
import { createSetlist, deleteSetlist, duplicateSetlist, listSetlists } from './setlists';
import { printSetlist } from './share-setlist';
import { shareBookingWithBand } from '../bookings/tell-band';
import { getSongCount } from '../songs/songs';
import { getResumableEntry, saveLastStageEntry } from '../stage/stage';

function listSongs(setlist: Setlist) {
  return getEntries(setlist.sections).map((entry) => entry.song);
}

describe('paste import', () => {
  test('matches a song despite case, accents and apostrophe style', async () => {
    const context = await createTestContext();
    const { id } = await addSong(context, { title: "Don't Stop", artist: 'Beyoncé' });

    expect(listSongs(await addPastedSetlist(context, 'DON’T STOP - beyonce'))).toMatchObject([{ id }]);
  });

  test('creates another song for the same title by another artist', async () => {
    const context = await createTestContext();
    await addSong(context, { title: 'Hurt', artist: 'Nine Inch Nails' });

    expect(listSongs(await addPastedSetlist(context, 'Hurt - Johnny Cash'))).toMatchObject([
      { artist: 'Johnny Cash' },
    ]);
  });

  test('matches a line without an artist by its title', async () => {
    const context = await createTestContext();
    const { id } = await addSong(context, { title: 'Jolene', artist: 'Dolly Parton' });

    expect(listSongs(await addPastedSetlist(context, 'Jolene'))).toMatchObject([{ id }]);
  });

  test('matches a library song without an artist to one artist only', async () => {
    const context = await createTestContext();
    const { id } = await addSong(context, { title: 'Hello' });

    const setlist = await addPastedSetlist(context, 'Hello - Adele\nHello - Lionel Richie');

    expect(listSongs(setlist)).toMatchObject([{ id }, { artist: 'Lionel Richie' }]);
  });

  test('creates a repeated song once', async () => {
    const context = await createTestContext();

    await addPastedSetlist(context, 'Shout\nTequila\nshout');

    expect(await getSongCount(context, DEFAULT_SONG_FILTER)).toBe(2);
  });

  test('gives the tuning to new songs only', async () => {
    const context = await createTestContext();
    await addSong(context, { title: 'Misty' });

    const setlist = await addPastedSetlist(context, 'Misty\nShout', { tuning: 'Drop D' });

    expect(listSongs(setlist)).toMatchObject([{ tuning: '' }, { tuning: 'Drop D' }]);
  });

  test('reads "Artist - Title" when the switch is on', async () => {
    const setlist = await addPastedSetlist(await createTestContext(), 'Toto - Africa\nShout', {
      isArtistFirst: true,
    });

    expect(listSongs(setlist)).toMatchObject([
      { title: 'Africa', artist: 'Toto' },
      { title: 'Shout', artist: '' },
    ]);
  });

  test('numbers the sections that have no heading', async () => {
    const context = await createTestContext();

    const setlist = await addPastedSetlist(context, 'Misty\nBreak\nShout');

    expect(await loadOutline(context, setlist)).toEqual(['Set 1: Misty', 'Set 2: Shout']);
  });

  test('creates no song when the free tier refuses the setlist', async () => {
    const context = await createTestContext({ tier: 'free' });

    await expect(addPastedSetlist(context, 'Misty')).rejects.toThrow(TierError);

    expect(await getSongCount(context, DEFAULT_SONG_FILTER)).toBe(0);
  });

  test('adds songs to the library on the free tier', async () => {
    const context = await createTestContext({ tier: 'free' });

    await importPastedList(context, buildPasteInput('Misty\nShout', { destination: 'library' }));

    expect(await getSongCount(context, DEFAULT_SONG_FILTER)).toBe(2);
  });
});

describe('setlists', () => {
  test('creating one needs Premium', async () => {
    const context = await createTestContext({ tier: 'free' });

    await expect(createSetlist(context, { name: 'Friday', template: 'oneSet' })).rejects.toThrow(TierError);
  });

  test('a duplicate outlives its source', async () => {
    const context = await createTestContext();
    const source = await addPastedSetlist(context, 'Misty\nEncore\nShout');
    const copy = await duplicateSetlist(context, source.id);

    await deleteSetlist(context, source.id);

    expect(await loadOutline(context, copy)).toEqual(['Set 1: Misty', 'Encore: Shout']);
  });

  test('the totals count the songs that have no duration', async () => {
    const { sections } = await addPastedSetlist(await createTestContext(), 'Misty 3:45\nJam 1:02:00\nShout');

    expect(formatTotals(calculateTotals(getEntries(sections)))).toBe('3 songs · 1 hr 6 min · 1 untimed');
  });

  test('shared text pastes into the same setlist on another phone', async () => {
    const list = 'Slow ones:\n1979 - Smashing Pumpkins (Eb) 4:26\n9 to 5\nEncore\nShout';
    const text = buildSetlistText(
      await addPastedSetlist(await createTestContext(), list, { name: 'Friday night' }),
    );

    expect(buildSetlistText(await addPastedSetlist(await createTestContext(), text))).toBe(
      'Friday night:\n\nSlow ones:\n1. 1979 - Smashing Pumpkins (key of Eb) 4:26\n2. 9 to 5\n\nEncore:\n1. Shout',
    );
  });

  test('the printed page holds a title with markup as text', async () => {
    const context = await createTestContext();

    await printSetlist(
      context,
      await addSetlist(context, { songs: [await addSong(context, { title: '<b>Hi' })] }),
    );

    expect(context.ports.documents.printedPages[0]).toContain('&#60;b&#62;Hi');
  });
});

describe('a gig’s setlist', () => {
  test('is included in Tell band', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context);
    await importPastedList(context, buildPasteInput('Misty\nShout'), booking.id);

    await shareBookingWithBand(context, booking);

    expect(context.ports.externalApps.sharedTexts[0]).toContain('Set 1:\n1. Misty\n2. Shout');
  });

  test('is listed with its next gig', async () => {
    const context = await createTestContext();
    const setlist = await addSetlist(context);
    for (const date of ['2027-05-01', '2027-08-01', '2027-07-01'])
      await setBookingSetlist(context, (await addBooking(context, { date })).id, setlist.id);

    expect(await listSetlists(context, '', FIRST_PAGE)).toMatchObject([
      { nextBooking: { date: '2027-07-01' } },
    ]);
  });

  test('is detached when it is deleted', async () => {
    const context = await createTestContext();
    const [booking, setlist] = [await addBooking(context), await addSetlist(context)];
    await setBookingSetlist(context, booking.id, setlist.id);

    await deleteSetlist(context, setlist.id);

    expect(await getBookingSetlist(context, booking.id)).toBeNull();
  });

  test.each([
    [9_000, '01:00', '30 min under the 3 hr slot'],
    [10_810, '01:00', 'Fills the 3 hr slot'],
    [11_400, '01:00', '10 min over the 3 hr slot'],
    [11_400, null, undefined],
  ])('of %i seconds, from 10 PM to %s, is %j', async (durationSeconds, endTime, description) => {
    const booking = await addBooking(await createTestContext(), { startTime: '22:00', endTime });

    expect(compareWithSlot(durationSeconds, booking)?.description).toBe(description);
  });
});

describe('stage mode', () => {
  test.each([
    ['follows its song after a reorder', 'bca', 0],
    ['takes the next song when its own is removed', 'ac', 1],
    ['takes the last song when the list ends before it', 'a', 0],
  ])('the position %s', (_, entryIds, expected) => {
    expect(
      resolveStageIndex(
        [...entryIds].map((id) => ({ id })),
        { entryId: 'b', index: 1 },
      ),
    ).toBe(expected);
  });

  test.each([
    [1, 'Caravan'],
    [24, undefined],
  ])('the song to resume at after %i hours is %s', async (hourCount, title) => {
    const context = await createTestContext();
    const setlist = await addPastedSetlist(context, 'Misty\nCaravan\nShout');
    await saveLastStageEntry(context, getEntries(setlist.sections)[1]!.id);

    context.ports.device.nowMs += hourCount * HOUR_MS;

    expect((await getResumableEntry(context, setlist))?.song.title).toBe(title);
  });
});
