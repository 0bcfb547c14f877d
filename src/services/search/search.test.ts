import { beforeEach, describe, expect, test } from 'vitest';

import { findExcerpt, splitByMatches } from '@/lib/search/highlight';
import { parseSearchTerms } from '@/lib/search/terms';
import { addBand, addBooking, addEntry, addVenue } from '@test/factories';
import { addInvoice } from '@test/invoice-factories';
import { addSetlist, addSong } from '@test/setlist-factories';
import { createTestContext, type TestContext } from '@test/test-context';

import { saveContact } from '../contacts';
import { saveRecentSearch, listRecentSearches } from './recent-searches';
import { listGroupResults, searchRecords } from './search';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function findResults(query: string) {
  const { groups } = await searchRecords(context, query);
  return groups.flatMap((group) => group.results);
}

async function findTitles(query: string): Promise<string[]> {
  return (await findResults(query)).map((result) => result.title);
}

async function addSongs(...titles: string[]) {
  for (const title of titles) await addSong(context, { title });
}

describe('records', () => {
  test.each(['copper', 'salem', 'alley'])('finds a venue by "%s"', async (query) => {
    await addVenue(context, { name: 'Copper Kettle', address: '418 Mill St, Salem', notes: 'Use the alley' });

    expect(await findTitles(query)).toEqual(['Copper Kettle']);
  });

  test('a contact leads to its venue', async () => {
    const venue = await addVenue(context);
    await saveContact(context, { venueId: venue.id, name: 'Jo Marsh', role: '', phone: '', email: '' });

    expect(await findResults('marsh')).toMatchObject([{ title: 'Jo Marsh', parentId: venue.id }]);
  });

  test.each([
    ['reyes', 'Dana Reyes'],
    ['owls', 'The Night Owls'],
  ])('"%s" finds %s', async (query, expectedTitle) => {
    await addBand(context);

    expect(await findTitles(query)).toEqual([expectedTitle]);
  });

  test.each(['wedding lantern', 'wedding lantren'])(
    'finds a gig by its title and venue: "%s"',
    async (query) => {
      await addBooking(context, { title: 'Pike wedding' });

      expect(await findTitles(query)).toEqual(['Pike wedding']);
    },
  );

  test('lists the gig nearest to today first', async () => {
    const { id: venueId } = await addVenue(context);
    for (const date of ['2025-01-10', '2027-06-12', '2028-01-01'])
      await addBooking(context, { venueId, date });

    const bookings = (await findResults('lantern')).filter((result) => result.type === 'booking');

    expect(bookings.map((booking) => booking.date)).toEqual(['2027-06-12', '2028-01-01', '2025-01-10']);
  });

  test.each([
    'eastside',
    'supplies',
    'strings',
    '32.48',
    '$32.48',
    '32',
    '32,4',
    'eastside 32.48',
    'eastsdie 32.48',
  ])('finds an expense by "%s"', async (query) => {
    await addEntry(context, { vendor: 'Eastside Music', note: 'Strings', amountCents: 3_248 });
    await addEntry(context, { vendor: 'Fret Doctor', category: 'repairs', amountCents: 13_248 });

    expect(await findTitles(query)).toEqual(['Eastside Music']);
  });

  test('finds an invoice by its number', async () => {
    const invoice = await addInvoice(context, await addBooking(context));

    expect(await findResults(invoice.number)).toMatchObject([{ type: 'invoice', id: invoice.id }]);
  });

  test('finds a song and only the setlists that hold it', async () => {
    await addSetlist(context, { name: 'Friday', songs: [await addSong(context, { title: 'Misty' })] });
    await addSetlist(context, { name: 'Brunch', songs: [await addSong(context, { title: 'Caravan' })] });

    expect(await findTitles('misty')).toEqual(['Misty', 'Friday']);
  });

  test('lists a setlist once when its name and its song both match', async () => {
    await addSetlist(context, { name: 'Misty set', songs: [await addSong(context, { title: 'Misty' })] });

    expect(await findTitles('misty')).toEqual(['Misty', 'Misty set']);
  });

  test('the pages of a group hold every result once', async () => {
    await addSongs('Blue 1', 'Blue 2', 'Blue 3');
    const terms = parseSearchTerms('blue');

    const pages = await Promise.all(
      [0, 2].map((offset) => listGroupResults(context, 'songs', terms, { offset, limit: 2 })),
    );

    expect(pages.flat().map((song) => song.title)).toEqual(['Blue 1', 'Blue 2', 'Blue 3']);
  });
});

describe('matching', () => {
  test.each(['DON’T CAFÉ', "don't cafe", 'cafe dont'])(
    'ignores case, accents and apostrophes: "%s"',
    async (query) => {
      await addSongs('Don’t Close the Café');

      expect(await searchRecords(context, query)).toMatchObject({
        isCorrected: false,
        groups: [{ id: 'songs' }],
      });
    },
  );

  test.each(['%', '_', '"', '\\', '*', '('])('treats %s as text', async (symbol) => {
    await addSongs(`Take ${symbol} Five`, 'Take Five');

    expect(await findTitles(symbol)).toEqual([`Take ${symbol} Five`]);
  });

  test.each(['Wonderwall', 'Misty'])('forgives each kind of typo at every position of %s', async (title) => {
    const word = title.toLowerCase();
    await addSongs(title, 'Waterfall');
    const queries = Array.from(word).flatMap((letter, index) => {
      const [before, after] = [word.slice(0, index), word.slice(index + 1)];
      return [
        `${before}x${letter}${after}`,
        before + after,
        `${before}x${after}`,
        before + after.charAt(0) + letter + after.slice(1),
      ];
    });

    for (const query of queries) expect(await findTitles(query), query).toEqual([title]);
  });

  test.each(['wondrw', 'porchlight', 'prch lihgt'])('corrects "%s"', async (query) => {
    await addSongs('Wonderwall', 'Porch Light');

    expect(await findTitles(query)).toHaveLength(1);
  });

  test('adds no corrections to a query that matches as typed', async () => {
    await addSongs('Misty', 'Musty');

    expect(await findTitles('misty')).toEqual(['Misty']);
  });

  test('does not correct a word to the middle of another', async () => {
    await addSongs('Huckleberry');

    expect(await findTitles('uber')).toEqual([]);
  });

  test('ranks the whole name, then the start of a word, then the inside of a word', async () => {
    await addSongs('Train', 'Purple Rain', 'Rain');

    expect(await findTitles('rain')).toEqual(['Rain', 'Purple Rain', 'Train']);
  });
});

describe('highlights', () => {
  test('marks the original characters of a normalized match', () => {
    expect(splitByMatches('🎸 O’Neill’s Café', parseSearchTerms('oneill cafe'))).toEqual([
      { text: '🎸 ', isMatch: false },
      { text: 'O’Neill', isMatch: true },
      { text: '’s ', isMatch: false },
      { text: 'Café', isMatch: true },
    ]);
  });

  test('quotes the passage of a note that holds the match', () => {
    const note = 'Ask for Jo at the bar when you arrive.\nLoad in through the alley door.';

    expect(findExcerpt('Copper Kettle', [note], parseSearchTerms('alley'))).toBe(
      '…Load in through the alley door.',
    );
  });
});

test('a repeated search moves to the front of the recent ones', async () => {
  for (const query of ['Misty', 'Salem', 'misty ']) await saveRecentSearch(context, query);

  expect(await listRecentSearches(context)).toEqual(['misty', 'Salem']);
});
