import Papa from 'papaparse';

import { UserError } from '../errors';
import { yieldToEventLoop } from './slices';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const MAX_ROW_COUNT = 50_000;
const CHUNK_LENGTH = 64 * 1024;

/** The header and the delimiter are looked for in this many rows. */
export const SAMPLE_ROW_COUNT = 40;
export const DELIMITERS = [',', ';', '\t', '|'];

/** NUL occurs in UTF-16 and binary files. U+FFFD is what an earlier, wrong conversion left behind. */
const GARBLED_TEXT = /[\0\uFFFD]/;
/** Surrounds a table that was copied from a chat. */
const CODE_FENCE = /^```\w*$/;
const NOT_UTF8_MESSAGE =
  'This isn’t a UTF-8 CSV file. In Excel, choose Save As, then “CSV UTF-8”. In Google Sheets or Numbers, download or export it as CSV.';

export interface CsvRow {
  /** The number that a spreadsheet displays for the row. */
  rowNumber: number;
  cells: string[];
}

export function assertFileSize(sizeBytes: number) {
  if (sizeBytes > MAX_FILE_BYTES)
    throw new UserError('This file is over 10 MB. Split it into smaller files.');
}

export function assertRowCount(rowCount: number) {
  if (rowCount > MAX_ROW_COUNT)
    throw new UserError('This file has over 50,000 rows. Split it into smaller files.');
}

/** Returns the text without its byte order mark, and with "\n" for every line ending. */
export async function decodeCsvText(bytes: Uint8Array): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  try {
    // On a phone, TextDecoder is written in JavaScript, so one call on a large file would freeze the screen.
    for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
      if (offset > 0) await yieldToEventLoop();
      text += decoder.decode(bytes.subarray(offset, offset + CHUNK_LENGTH), { stream: true });
    }
    text += decoder.decode();
  } catch {
    throw new UserError(NOT_UTF8_MESSAGE);
  }
  if (GARBLED_TEXT.test(text)) throw new UserError(NOT_UTF8_MESSAGE);
  return text.replace(/\r\n?/g, '\n');
}

/** Trims the cells and leaves out the empty rows. */
function buildRows(records: string[][], firstRowNumber: number): CsvRow[] {
  return records
    .map((cells, index) => ({ rowNumber: firstRowNumber + index, cells: cells.map((cell) => cell.trim()) }))
    .filter((row) => row.cells.some((cell) => cell !== '' && !CODE_FENCE.test(cell)));
}

export function parseSampleRows(text: string, delimiter: string): CsvRow[] {
  const config = { delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT } as const;
  return buildRows(Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), config).data, 1);
}

/** A stray quote joins the rows after it into one cell, so the whole file is refused. */
function assertBalancedQuotes({ data, errors }: Papa.ParseResult<string[]>, firstRowNumber: number) {
  // An error past the last record belongs to a row that the chunk cut off, which is parsed again.
  const rowIndex = errors.find(({ row = Infinity }) => row < data.length)?.row;
  if (rowIndex === undefined) return;
  throw new UserError(
    `Row ${firstRowNumber + rowIndex} has a stray quotation mark ("). Remove it, or save the file again from your spreadsheet.`,
  );
}

export function parseCsvRows(text: string, delimiter: string): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let nextRowNumber = 1;

  async function addChunk(result: Papa.ParseResult<string[]>) {
    assertBalancedQuotes(result, nextRowNumber);
    buildRows(result.data, nextRowNumber).forEach((row) => rows.push(row));
    nextRowNumber += result.data.length;
    assertRowCount(rows.length - SAMPLE_ROW_COUNT);
    if (text.length > CHUNK_LENGTH) await yieldToEventLoop();
  }
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        addChunk(result).then(() => parser.resume(), reject);
      },
      complete: () => resolve(rows),
    });
  });
}
