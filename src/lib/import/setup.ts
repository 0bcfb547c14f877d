import { UserError } from '../errors';
import { getCellText } from './cells';
import { assignColumn, findColumnField, matchColumns, normalizeHeader } from './column-matching';
import {
  assertRowCount,
  type CsvRow,
  decodeCsvText,
  DELIMITERS,
  parseCsvRows,
  parseSampleRows,
  SAMPLE_ROW_COUNT,
} from './csv-file';
import { type ColumnMap, type FieldId, IMPORT_FIELDS } from './fields';
import { FIELD_IDS_BY_KIND, type ImportKind, listMissingFields } from './kinds';
import { type Answers, QUESTION_OPTIONS } from './questions';
import { parseDate } from './values/dates';

/** A file, and the user's choices about how to read it. */
export interface ImportSetup {
  fileName: string;
  kind: ImportKind;
  isOwnExport: boolean;
  /** Every row that is not empty, the header and the rows above it included. */
  rows: CsvRow[];
  /** The index in `rows` at which the table starts. */
  headerIndex: number;
  /** False when the table's first row is data. */
  hasHeader: boolean;
  columns: ColumnMap;
  answers: Answers;
}

const OWN_EXPORTS: { kind: ImportKind; headers: string[] }[] = [
  { kind: 'gigs', headers: ['received', 'bandmate cuts', 'your take'] },
  { kind: 'money', headers: ['schedule c', 'gig venue', 'before band split'] },
  { kind: 'money', headers: ['cents per mile', 'gig venue', 'round trip'] },
];

/** In our gigs export, these columns are sums of the rows that the other two exports hold. */
const SUMMED_FIELD_IDS: FieldId[] = ['tips', 'bookingExpenses', 'distance'];

/** In a file of one column, a title row looks like any other. */
const MAX_LIST_TITLE_ROWS = 2;

function hasSeveralCells(row: CsvRow): boolean {
  return row.cells.filter(Boolean).length > 1;
}

/**
 * The header is the row with the most known headers. A single one counts only where the table starts,
 * because a song further down can be called "Time".
 */
function findHeader(sampleRows: CsvRow[], kind: ImportKind) {
  const knownHeaders = new Set(FIELD_IDS_BY_KIND[kind].flatMap((fieldId) => IMPORT_FIELDS[fieldId].headers));
  const isTable = 2 * sampleRows.filter(hasSeveralCells).length >= sampleRows.length;
  const startIndex = isTable ? sampleRows.findIndex(hasSeveralCells) : 0;
  const matchCounts = sampleRows.map(({ cells }, index) => {
    const matchCount = new Set(cells.map(normalizeHeader).filter((header) => knownHeaders.has(header))).size;
    const isAtStart = isTable ? index === startIndex : index <= MAX_LIST_TITLE_ROWS;
    return matchCount > 1 || isAtStart ? matchCount : 0;
  });
  const matchCount = Math.max(0, ...matchCounts);
  return { isTable, matchCount, headerIndex: matchCount > 0 ? matchCounts.indexOf(matchCount) : startIndex };
}

/** Papa's own guess fails on a title row and on decimal commas, so the best header decides. */
function chooseDelimiter(text: string, kind: ImportKind): string {
  const trials = DELIMITERS.map((delimiter) => {
    const sampleRows = parseSampleRows(text, delimiter);
    const { isTable, matchCount, headerIndex } = findHeader(sampleRows, kind);
    const columnCount = sampleRows[headerIndex]?.cells.length;
    const alignedRowCount = sampleRows.filter((row) => row.cells.length === columnCount).length;
    return { delimiter, isTable, matchCount, alignedRowCount };
  });
  trials.sort(
    (first, second) =>
      second.matchCount - first.matchCount ||
      Number(second.isTable) - Number(first.isTable) ||
      second.alignedRowCount - first.alignedRowCount,
  );
  return trials[0]?.delimiter ?? ',';
}

/** A plain number is not counted, because it can be an amount or an id. */
function isDateCell(cell: string): boolean {
  if (!Number.isNaN(Number(cell))) return false;
  return QUESTION_OPTIONS.dateOrder.some((order) => parseDate(cell, () => order) !== null);
}

/** Money apps name their date column "Time" or "Created", so its values identify it. */
function addDateColumn(columns: ColumnMap, dataRows: CsvRow[]): ColumnMap {
  const columnIndex = dataRows[0]?.cells.findIndex(isDateCell) ?? -1;
  return columns.date === undefined && columnIndex >= 0
    ? assignColumn(columns, columnIndex, 'date')
    : columns;
}

/** Throws a `UserError` for a file that cannot be read. One of our own exports overrides `chosenKind`. */
export async function createImportSetup(
  chosenKind: ImportKind,
  fileName: string,
  bytes: Uint8Array,
): Promise<ImportSetup> {
  const text = await decodeCsvText(bytes);
  const rows = await parseCsvRows(text, chooseDelimiter(text, chosenKind));
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const { headerIndex } = findHeader(sampleRows, chosenKind);
  const headerCells = rows[headerIndex]?.cells;
  if (!headerCells) throw new UserError('This file is empty.');
  assertRowCount(rows.length - headerIndex - 1);

  const headers = headerCells.map(normalizeHeader);
  const ownExport = OWN_EXPORTS.find((format) => format.headers.every((header) => headers.includes(header)));
  const kind = ownExport?.kind ?? chosenKind;
  const fieldIds = FIELD_IDS_BY_KIND[kind].filter(
    (fieldId) => ownExport?.kind !== 'gigs' || !SUMMED_FIELD_IDS.includes(fieldId),
  );
  const dataRows = sampleRows.slice(headerIndex + 1);
  const matchedColumns = matchColumns(fieldIds, headerCells, dataRows);
  // Some banks export no header. Their first row has a date, which a header row does not.
  const hasHeader = listMissingFields(kind, matchedColumns).length === 0 || !headerCells.some(isDateCell);
  const columns = hasHeader ? matchedColumns : {};
  return {
    fileName,
    kind,
    isOwnExport: ownExport !== undefined,
    rows,
    headerIndex,
    hasHeader,
    columns: kind === 'money' ? addDateColumn(columns, dataRows) : columns,
    answers: {},
  };
}

export function getDataRows({ rows, headerIndex, hasHeader }: ImportSetup): CsvRow[] {
  return rows.slice(hasHeader ? headerIndex + 1 : headerIndex);
}

export function getHeaderCells({ rows, headerIndex, hasHeader }: ImportSetup): string[] {
  return hasHeader ? (rows[headerIndex]?.cells ?? []) : [];
}

export interface ImportColumn {
  index: number;
  header: string;
  sampleValues: string[];
  fieldId: FieldId | undefined;
}

/** Leaves out the columns that have neither a header nor a value in the first rows. */
export function listColumns(setup: ImportSetup): ImportColumn[] {
  const headerCells = getHeaderCells(setup);
  const sampleRows = getDataRows(setup).slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(headerCells.length, ...sampleRows.map((row) => row.cells.length));
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    header: headerCells[index] || `Column ${index + 1}`,
    sampleValues: [...new Set(sampleRows.map((row) => getCellText(row.cells[index])).filter(Boolean))].slice(
      0,
      3,
    ),
    fieldId: findColumnField(setup.columns, index),
  })).filter((column) => headerCells[column.index] || column.sampleValues.length > 0);
}
