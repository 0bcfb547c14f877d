import Papa from 'papaparse';

import { type ParsedSong, unwrapName } from './song-line';
import { UserError } from '../../errors';
import { parseDurationSeconds } from '../../songs/duration';

/** The index of each field's cell, or -1. */
export interface TableColumns extends Record<'title' | 'artist' | 'duration' | 'key', number> {
  delimiter: string;
}

const DELIMITERS = ['\t', '|', ';', ','];
/** "Key (live)", "Artist Name(s)" and "G (capo 2)". */
const TRAILING_REMARK = / ?\([^()]*\)$/;
const QUOTED_CELL = /(^|[\t,;])("(?:[^"]|""){1,400}")(?=[\t,;]|$)/gm;

/** A spreadsheet quotes a cell that contains a line break or a tab. This replaces those with a space. */
export function flattenQuotedCells(text: string): string {
  return text.replace(
    QUOTED_CELL,
    (_, delimiter: string, cell: string) => delimiter + cell.replace(/\s+/g, ' '),
  );
}

/** `fastMode` leaves quotes alone, because copied cells such as `"Heroes" (live)` are not escaped. */
function splitCells(line: string, delimiter: string): string[] {
  const [cells = []] = Papa.parse<string[]>(line, { delimiter, fastMode: delimiter === '\t' }).data;
  return cells.map(unwrapName);
}

/** Returns null unless `line` is the header row of a table. */
export function parseTableHeader(line: string): TableColumns | null {
  const delimiter = DELIMITERS.find((character) => line.includes(character));
  if (!delimiter) return null;
  const cells = splitCells(line, delimiter);
  const findColumn = (pattern: RegExp) =>
    cells.findIndex((cell) => pattern.test(cell.replace(TRAILING_REMARK, '')));
  const indexes = {
    number: findColumn(/^(?:#|no\.|order|id)$/i),
    title: findColumn(/^(?:(?:song[ _]|track[ _])?(?:title|name)|songs?|track|tune)$/i),
    artist: findColumn(/^(?:(?:original )?artists?(?: name)?|band|by|composer|performer)$/i),
    // A remark such as "(ms)" names a unit that `parseDurationSeconds` does not read.
    duration: cells.findIndex((cell) => /^(?:duration|length|time|minutes)$/i.test(cell)),
    key: findColumn(/^key$/i),
  };
  if (Object.values(indexes).filter((index) => index >= 0).length < 2) return null;
  if (indexes.title < 0)
    throw new UserError('This table has no Title column. Name the column of songs “Title”.');
  return { ...indexes, delimiter };
}

export function parseTableRow(line: string, columns: TableColumns): ParsedSong {
  const cells = splitCells(line, columns.delimiter);
  const key = cells[columns.key]?.replace(TRAILING_REMARK, '');
  return {
    title: cells[columns.title] ?? '',
    artist: cells[columns.artist] || null,
    durationSeconds: parseDurationSeconds(cells[columns.duration] ?? ''),
    ...(key && { key }),
  };
}
