import { UserError } from './errors';
import { MAX_NAME_LENGTH, optionalNameField } from './fields';
import { parseHeading } from './setlists/paste/headings';
import { removeListMarkers } from './setlists/paste/list-markers';
import { clearFrontMatter, markUnderlinedHeadings, removeLinks } from './setlists/paste/markdown';
import { type ParsedSong, parseSongLine, swapTitleAndArtist } from './setlists/paste/song-line';
import {
  flattenQuotedCells,
  parseTableHeader,
  parseTableRow,
  type TableColumns,
} from './setlists/paste/table';

interface ParsedSection {
  /** Null for songs that follow no heading. */
  name: string | null;
  songs: ParsedSong[];
}

export interface ParsedSetlist {
  sections: ParsedSection[];
}

interface Line {
  lineNumber: number;
  text: string;
  /** Set for a row under a table's header row. */
  columns?: TableColumns;
}

interface LineGroup {
  name: string | null;
  lines: Line[];
}

const MAX_LINE_COUNT = 1_000;
const MAX_LINE_LENGTH = 1_000;
/** Up to this many lines above a table's header row are its caption, not songs. */
const MAX_CAPTION_LINE_COUNT = 3;

const LINE_ENDING = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** Control, zero-width and direction characters. The joiners U+200C and U+200D are part of spelling. */
const INVISIBLE_CHARACTERS =
  /(?!\t)\p{Cc}|[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffc]/gu;
/** A ruler or a row of leader dots, of which three characters are kept. */
const LONG_SYMBOL_RUN = /([\p{Pd}=_*~.─━═])\1{3,}/gu;
const EXPORT_COMMENT = /^# [^:]+: /;
const RULE_OR_CODE_FENCE = /^```|^[\s\p{Pd}=_*~#.•·─━═|:]*$/u;
const TITLE_LABEL = /^#?(?:title|song|track)$/i;
const ARTIST_LABEL = /^#?artist$/i;

function createLengthError(lineNumber: number): UserError {
  return new UserError(
    `Line ${lineNumber} is too long. Put one song on each line, and keep each name to ${MAX_NAME_LENGTH} characters.`,
  );
}

function assertNameLength(name: string | null, { lineNumber }: Line) {
  if (!optionalNameField.safeParse(name ?? '').success) throw createLengthError(lineNumber);
}

/** Keeps tabs, because they separate cells. */
function cleanLine(text: string): string {
  return removeLinks(text)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[^\S\t]+/g, ' ')
    .replace(LONG_SYMBOL_RUN, '$1$1$1')
    .normalize('NFC');
}

function splitLines(text: string): Line[] {
  const lineTexts = flattenQuotedCells(text).split(LINE_ENDING);
  const lines = markUnderlinedHeadings(clearFrontMatter(lineTexts))
    .map((lineText, index) => ({ lineNumber: index + 1, text: lineText }))
    .filter((line) => line.text.trim() !== '');
  if (lines.length === 0) throw new UserError('The list is empty. Paste or type one song on each line.');
  if (lines.length > MAX_LINE_COUNT) {
    const [lineCount, limit] = [lines.length, MAX_LINE_COUNT].map((count) => count.toLocaleString('en-US'));
    throw new UserError(`That’s ${lineCount} lines. Paste up to ${limit} at a time.`);
  }
  const longLine = lines.find((line) => line.text.length > MAX_LINE_LENGTH);
  if (longLine) throw createLengthError(longLine.lineNumber);
  return lines
    .map((line) => ({ ...line, text: cleanLine(line.text) }))
    .filter((line) => !RULE_OR_CODE_FENCE.test(line.text));
}

/** Removes comments such as "# Exported: 2024-06-13" above a table. Elsewhere they are Markdown headings. */
function removeExportComments(lines: Line[]): Line[] {
  const headerIndex = lines.findIndex((line) => !EXPORT_COMMENT.test(line.text));
  return parseTableHeader(lines[headerIndex]?.text ?? '') ? lines.slice(headerIndex) : lines;
}

function groupLinesByHeading(lines: Line[]): LineGroup[] {
  let group: LineGroup = { name: null, lines: [] };
  const groups = [group];
  let columns: TableColumns | undefined;
  for (const line of lines) {
    const headerColumns = parseTableHeader(line.text);
    const heading = parseHeading(line.text.trim());
    if (headerColumns) {
      if (!columns && group.lines.length <= MAX_CAPTION_LINE_COUNT) group.lines = [];
      columns = headerColumns;
    } else if (heading) {
      group = { name: heading.name, lines: (heading.songTexts ?? []).map((text) => ({ ...line, text })) };
      groups.push(group);
    } else {
      group.lines.push(columns && line.text.includes(columns.delimiter) ? { ...line, columns } : line);
    }
  }
  return groups;
}

function parseSongs(lines: Line[], unmarkedTexts: string[]): ParsedSong[] {
  return lines.flatMap((line, index) => {
    const song = line.columns
      ? parseTableRow(line.text, line.columns)
      : parseSongLine(unmarkedTexts[index] ?? '');
    assertNameLength(song.title, line);
    assertNameLength(song.artist, line);
    return song.title === '' ? [] : [song];
  });
}

function isLegend({ title, artist }: ParsedSong): boolean {
  return TITLE_LABEL.test(title) && ARTIST_LABEL.test(artist ?? '');
}

/** A line that reads "Title - Artist" or "Artist - Title" is no song. It gives the order of the other lines. */
function applyLegend(sections: ParsedSection[]): ParsedSection[] {
  const isArtistFirst = sections.some(({ songs }) => songs.map(swapTitleAndArtist).some(isLegend));
  return sections.map(({ name, songs }) => ({
    name,
    songs: (isArtistFirst ? songs.map(swapTitleAndArtist) : songs).filter((song) => !isLegend(song)),
  }));
}

/** Parses a list with one song on each line. Throws a `UserError` when `text` has no song or exceeds a limit. */
export function parseSetlistText(text: string): ParsedSetlist {
  const groups = groupLinesByHeading(removeExportComments(splitLines(text)));
  const unmarkedTexts = removeListMarkers(groups.map(({ lines }) => lines.map((line) => line.text.trim())));
  const sections = applyLegend(
    groups.map(({ name, lines }, index) => ({ name, songs: parseSongs(lines, unmarkedTexts[index] ?? []) })),
  ).filter((section) => section.name !== null || section.songs.length > 0);
  if (sections.every((section) => section.songs.length === 0))
    throw new UserError('There are no song titles here. Put one song on each line.');
  return { sections };
}
