import type { Db } from '@/db/database';
import { selectSongsByTitles, upsertSongs } from '@/db/songs';
import { UserError } from '@/lib/errors';
import type { PasteInput } from '@/lib/setlists/paste/paste-form';
import {
  listNewSongs,
  listPastedLines,
  type MatchedLine,
  matchPastedLines,
  type PastedLine,
} from '@/lib/setlists/paste/song-matching';
import { getNextSetName } from '@/lib/setlists/setlist-form';
import { buildSong } from '@/lib/songs/song';

import type { ServiceContext } from '../context';
import { suggestSetlistName } from './booking-setlists';
import { writeNewSetlist } from './setlists';

export interface PasteResult {
  /** Null when the destination was the library. */
  setlistId: string | null;
  newSongCount: number;
}

async function loadMatches({ ports }: ServiceContext, db: Db, lines: PastedLine[]): Promise<MatchedLine[]> {
  const librarySongs = await selectSongsByTitles(
    db,
    lines.map((line) => line.title),
  );
  return matchPastedLines(lines, librarySongs, ports.device.createId);
}

/** A section without a heading takes the first unused set number. */
function buildSectionDrafts({ sections }: PasteInput['list'], lines: MatchedLine[]) {
  const usedNames = sections.flatMap((section) => section.name ?? []);
  return sections
    .map((section, sectionIndex) => {
      const name = section.name ?? getNextSetName(usedNames);
      usedNames.push(name);
      return {
        name,
        isNamed: section.name !== null,
        songs: lines.filter((line) => line.sectionIndex === sectionIndex).map(({ song }) => song),
      };
    })
    .filter(({ isNamed, songs }) => isNamed || songs.length > 0);
}

export function previewPastedList(
  context: ServiceContext,
  input: Pick<PasteInput, 'list' | 'isArtistFirst'>,
) {
  return context.database.runQuery((db) => loadMatches(context, db, listPastedLines(input)));
}

/** Creates the new songs and the setlist in one transaction. */
export async function importPastedList(
  context: ServiceContext,
  input: PasteInput,
  bookingId?: string,
): Promise<PasteResult> {
  const pastedLines = listPastedLines(input).filter((line) => !input.skippedLineIds.includes(line.id));
  if (pastedLines.length === 0) throw new UserError('Check at least one song.');
  const name = input.name || input.list.listName || (await suggestSetlistName(context, bookingId));

  return context.database.runTransaction(async (db) => {
    const lines = await loadMatches(context, db, pastedLines);
    const newSongs = listNewSongs(lines).map((song) => buildSong(song.id, { ...song, tuning: input.tuning }));
    await upsertSongs(db, newSongs);
    if (input.destination === 'library') return { setlistId: null, newSongCount: newSongs.length };

    const sections = buildSectionDrafts(input.list, lines);
    const setlist = await writeNewSetlist(context, db, { name, sections, bookingId });
    return { setlistId: setlist.id, newSongCount: newSongs.length };
  });
}
