import type { PasteInput } from './paste-form';
import { type ParsedSong, swapTitleAndArtist } from './song-line';
import { groupBy } from '../../collections';
import { buildSong, keyField, type SongSummary } from '../../songs/song';
import { normalizeText } from '../../text';

export interface PastedLine extends ParsedSong {
  id: string;
  sectionIndex: number;
  isFirstInSection: boolean;
}

export interface MatchedLine extends PastedLine {
  song: SongSummary;
  /** Whether the import has to create `song`. */
  isNew: boolean;
}

interface Candidate extends Pick<MatchedLine, 'song' | 'isNew'> {
  normalizedArtist: string;
}

export function listPastedLines({
  list,
  isArtistFirst,
}: Pick<PasteInput, 'list' | 'isArtistFirst'>): PastedLine[] {
  return list.sections.flatMap((section, sectionIndex) =>
    section.songs.map((song, songIndex) => ({
      ...(isArtistFirst ? swapTitleAndArtist(song) : song),
      id: `${sectionIndex}-${songIndex}`,
      sectionIndex,
      isFirstInSection: songIndex === 0,
    })),
  );
}

function buildPastedSong(id: string, { title, artist, durationSeconds, key }: PastedLine): SongSummary {
  return buildSong(id, {
    title,
    artist: artist ?? '',
    durationSeconds,
    key: keyField.safeParse(key).data ?? '',
  });
}

/** Of songs with one title, prefers the same artist. A missing artist, on either side, matches any. */
function findCandidate(candidates: Candidate[], normalizedArtist: string): Candidate | undefined {
  return (
    candidates.find((candidate) => candidate.normalizedArtist === normalizedArtist) ??
    candidates.find((candidate) => candidate.normalizedArtist === '' || normalizedArtist === '')
  );
}

/** Pairs each line with one of `librarySongs` or with a new song. Lines that repeat a new song share it. */
export function matchPastedLines(
  lines: PastedLine[],
  librarySongs: SongSummary[],
  createId: () => string,
): MatchedLine[] {
  const candidatesByTitle = groupBy<Candidate, string>(
    librarySongs.map((song) => ({ song, isNew: false, normalizedArtist: normalizeText(song.artist) })),
    ({ song }) => normalizeText(song.title),
  );

  return lines.map((line) => {
    const normalizedTitle = normalizeText(line.title);
    const normalizedArtist = normalizeText(line.artist ?? '');
    const candidates = candidatesByTitle.get(normalizedTitle) ?? [];
    let candidate = findCandidate(candidates, normalizedArtist);
    if (!candidate) {
      candidate = { song: buildPastedSong(createId(), line), isNew: true, normalizedArtist };
      candidatesByTitle.set(normalizedTitle, [...candidates, candidate]);
    }
    // A song without an artist stands for one artist only: a second artist's song is another song.
    candidate.normalizedArtist ||= normalizedArtist;
    if (candidate.isNew) candidate.song.artist ||= line.artist ?? '';
    return { ...line, song: candidate.song, isNew: candidate.isNew };
  });
}

/** Returns each new song once. */
export function listNewSongs(lines: MatchedLine[]): SongSummary[] {
  return [...new Map(lines.filter((line) => line.isNew).map(({ song }) => [song.id, song])).values()];
}
