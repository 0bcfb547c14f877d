import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { moveItem } from '@/lib/collections';
import { applyDrop, buildEditorRows } from '@/lib/setlists/editor-rows';
import {
  getAdjacentPosition,
  moveEntries,
  moveSection,
  removeEntries,
  removeSection,
  type SectionEdit,
} from '@/lib/setlists/section-edits';
import { getEntries, type SetlistSection } from '@/lib/setlists/setlist';
import { buildSong } from '@/lib/songs/song';
import { addPastedSetlist, addSetlist, addSong, loadOutline, reloadSetlist } from '@test/setlist-factories';
import { createTestContext } from '@test/test-context';

import {
  addSongsToSection,
  createSongInSection,
  editSetlist,
  setSectionCollapsed,
  undoSetlistChange,
} from './edit-setlist';
import { deleteSongs, getSong } from '../songs/songs';

const SEED = 20_270_611;
const REPEATING_LIST = 'Set 1\nA\nB\nA\nSet 2\nC\nA\nD\nB\nSet 3\nEncore\nE';

/** "1ab 2cd" gives the sections 1 and 2 with the entries a to d. */
function buildSections(notation: string, collapsedId?: string): SetlistSection[] {
  return notation.split(' ').map(([id, ...entryIds]) => ({
    id: id!,
    name: id!,
    isCollapsed: id === collapsedId,
    entries: entryIds.map((entryId) => ({ id: entryId, song: buildSong(entryId, { title: entryId }) })),
  }));
}

function formatSections(sections: SetlistSection[]): string {
  return sections.map(({ id, entries }) => id + entries.map((entry) => entry.id).join('')).join(' ');
}

function pickId(records: { id: string }[], index: number): string {
  return records[index % records.length]?.id ?? 'missing';
}

function listSortedEntries(sections: SetlistSection[]) {
  return getEntries(sections).sort((first, second) => first.id.localeCompare(second.id));
}

type EditBuilder = (first: number, second: number) => SectionEdit;

const MOVE_BUILDERS: Record<string, EditBuilder> = {
  dragRow: (first, second) => (sections) => {
    const rowId = pickId(buildEditorRows(sections), first);
    const rowIds = buildEditorRows(sections, rowId).map((row) => row.id);
    return applyDrop(sections, rowId, moveItem(rowIds, rowIds.indexOf(rowId), second % rowIds.length));
  },
  stepEntry: (first, second) => (sections) => {
    const entryId = pickId(getEntries(sections), first);
    const position = getAdjacentPosition(sections, entryId, second % 2 === 0 ? 1 : -1);
    return position ? moveEntries(sections, [entryId], position) : sections;
  },
  moveSelection: (first, second) => (sections) => {
    const entryIds = [first, second].map((index) => pickId(getEntries(sections), index));
    return moveEntries(sections, entryIds, {
      sectionId: pickId([...sections, { id: 'missing' }], first + second),
    });
  },
  moveSection: (first, second) => (sections) => moveSection(sections, pickId(sections, first), second - 1),
};

const REMOVAL_BUILDERS: Record<string, EditBuilder> = {
  removeEntry: (first) => (sections) => removeEntries(sections, [pickId(getEntries(sections), first)]),
  removeSection: (first) => (sections) => removeSection(sections, pickId(sections, first)),
};

function generateEdits(builders: Record<string, EditBuilder>) {
  const edit = fc.tuple(fc.constantFrom(...Object.values(builders)), fc.nat(30), fc.nat(30));
  return fc.array(
    edit.map(([buildEdit, first, second]) => buildEdit(first, second)),
    { minLength: 1, maxLength: 12 },
  );
}

describe('properties', () => {
  test('no sequence of moves loses or duplicates an entry', async () => {
    const context = await createTestContext();
    const property = fc.asyncProperty(
      generateEdits(MOVE_BUILDERS),
      fc.nat(3),
      async (edits, collapsedIndex) => {
        const setlist = await addPastedSetlist(context, REPEATING_LIST);
        await setSectionCollapsed(context, pickId(setlist.sections, collapsedIndex), true);

        for (const edit of edits) await editSetlist(context, setlist.id, edit);

        const { sections } = await reloadSetlist(context, setlist);
        expect(listSortedEntries(sections)).toEqual(listSortedEntries(setlist.sections));
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: 100 });
  }, 60_000);

  test('undo restores the state before each move or removal', async () => {
    const context = await createTestContext();
    const property = fc.asyncProperty(
      generateEdits({ ...MOVE_BUILDERS, ...REMOVAL_BUILDERS }),
      async (edits) => {
        const setlist = await addPastedSetlist(context, REPEATING_LIST);
        for (const edit of edits.slice(1)) await editSetlist(context, setlist.id, edit);
        const { sections } = await reloadSetlist(context, setlist);

        await undoSetlistChange(context, await editSetlist(context, setlist.id, edits[0]!));

        expect((await reloadSetlist(context, setlist)).sections).toEqual(sections);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: 100 });
  }, 60_000);
});

describe('dropping a row', () => {
  test.each([
    ['an entry within its section', 'a', '1ba2cd3e', '1ba 2cd 3e'],
    ['an entry in another section', 'a', '1b2cad3e', '1b 2cad 3e'],
    ['an entry above a header', 'c', '1abc2d3e', '1abc 2d 3e'],
    ['an entry above the first header', 'e', 'e1ab2cd3', '1eab 2cd 3'],
    ['a section below the next one', '1', '2cd13e', '2cd 1ab 3e'],
    ['a section among the entries of a later one', '1', '2c1d3e', '2cd 1ab 3e'],
    ['a section among the entries of an earlier one', '3', '1a3b2cd', '3e 1ab 2cd'],
    ['the last section where it was', '3', '1ab2cd3', '1ab 2cd 3e'],
  ])('places %s', (_, droppedId, rowIds, expected) => {
    expect(formatSections(applyDrop(buildSections('1ab 2cd 3e'), droppedId, [...rowIds]))).toBe(expected);
  });

  test('appends an entry that is dropped under a collapsed section', () => {
    expect(formatSections(applyDrop(buildSections('1ab 2cd', '2'), 'a', [...'1b2a']))).toBe('1b 2cda');
  });
});

test.each([
  ['b', 1, { sectionId: '2', index: 0 }],
  ['c', -1, { sectionId: '1', index: 2 }],
  ['a', -1, null],
] as const)('the position of entry %s after a step of %i is %j', (entryId, step, expected) => {
  expect(getAdjacentPosition(buildSections('1ab 2cd'), entryId, step)).toEqual(expected);
});

test('removing the last of [A, B, A] leaves [A, B]', async () => {
  const context = await createTestContext();
  const setlist = await addPastedSetlist(context, 'A\nB\nA');

  await editSetlist(context, setlist.id, (sections) =>
    removeEntries(sections, [pickId(getEntries(sections), 2)]),
  );

  expect(await loadOutline(context, setlist)).toEqual(['Set 1: A, B']);
});

describe('adding songs', () => {
  async function setUpSection() {
    const context = await createTestContext();
    const song = await addSong(context, { title: 'Misty' });
    const setlist = await addSetlist(context, { songs: [song] });
    return { context, song, setlist, section: { setlistId: setlist.id, sectionId: setlist.sections[0]!.id } };
  }

  test('appends songs in the order in which they were chosen', async () => {
    const { context, song, setlist, section } = await setUpSection();
    const other = await addSong(context, { title: 'Shout' });

    await addSongsToSection(context, section, [other.id, song.id]);

    expect(await loadOutline(context, setlist)).toEqual(['Set 1: Misty, Shout, Misty']);
  });

  test('refuses a 1,001st song', async () => {
    const { context, song, section } = await setUpSection();

    await expect(addSongsToSection(context, section, Array(1_000).fill(song.id))).rejects.toThrow(
      'up to 1,000 songs',
    );
  });

  test('undoing Create deletes the new song from the library', async () => {
    const { context, section } = await setUpSection();
    const change = await createSongInSection(context, section, 'Mistty');

    await undoSetlistChange(context, change);

    expect(await getSong(context, change.createdSongId!)).toBeNull();
  });

  test('undoing Create keeps a song that another setlist has taken since', async () => {
    const { context, section } = await setUpSection();
    const change = await createSongInSection(context, section, 'Shout');
    const otherSetlist = await addPastedSetlist(context, 'Shout');

    await undoSetlistChange(context, change);

    expect(await loadOutline(context, otherSetlist)).toEqual(['Set 1: Shout']);
  });

  test('undo leaves out a song that was deleted in the meantime', async () => {
    const { context, song, setlist, section } = await setUpSection();
    const change = await createSongInSection(context, section, 'Shout');
    await deleteSongs(context, [song.id]);

    await undoSetlistChange(context, change);

    expect(await loadOutline(context, setlist)).toEqual(['Set 1: ']);
  });

  test('undo keeps a section that was collapsed in the meantime collapsed', async () => {
    const { context, song, setlist, section } = await setUpSection();
    const change = await addSongsToSection(context, section, [song.id]);
    await setSectionCollapsed(context, section.sectionId, true);

    await undoSetlistChange(context, change);

    expect((await reloadSetlist(context, setlist)).sections).toMatchObject([{ isCollapsed: true }]);
  });
});
