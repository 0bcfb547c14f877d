import { normalizeText } from '../text';
import { getCellValue } from './cells';
import type { CsvRow } from './csv-file';
import { type ColumnMap, type FieldId, IMPORT_FIELDS } from './fields';

const MAX_HEADER_LENGTH = 60;
const UNIT_SUFFIX = / (in )?(usd|eur|gbp|cad|aud|ms|milliseconds|secs?|seconds|mins?|minutes|km|mi)$/;

/** "StartTime", "start_time", "Time of start" and "Start time (local)" all give "start time". */
export function normalizeHeader(header: string): string {
  const words = header.slice(0, MAX_HEADER_LENGTH).replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2');
  return normalizeText(words)
    .replace(/\([^%]*?\)|\[.*?\]/g, '')
    .replace('%', ' %')
    .replace(/[^\p{L}\d%]+/gu, ' ')
    .trim()
    .replace(UNIT_SUFFIX, '')
    .replace(/^(date|time|name|type) of (?:the )?(.+)$/, '$2 $1');
}

function hasFittingValues(fieldId: FieldId, columnIndex: number, sampleRows: CsvRow[]): boolean {
  const { valuePattern } = IMPORT_FIELDS[fieldId];
  if (!valuePattern) return true;
  const values = sampleRows.map((row) => getCellValue(row.cells[columnIndex])).filter(Boolean);
  return values.length === 0 || values.some((value) => valuePattern.test(value));
}

const HEADER_RULES: ((header: string, knownHeader: string) => boolean)[] = [
  (header, knownHeader) => header === knownHeader,
  // "Performance date". Short words such as "to" and "name" end too many unrelated headers.
  (header, knownHeader) =>
    header.endsWith(` ${knownHeader}`) &&
    !/^(in|out|to|by|from|name|time|type|rate|day|source|location)$/.test(knownHeader),
];

/** Leaves out a column whose money another matched column already holds, so that none counts twice. */
function removeOverlappingColumn(columns: ColumnMap, headers: string[]): ColumnMap {
  const { amount, moneyIn, moneyOut } = columns;
  if (amount === undefined || moneyIn === undefined) return columns;
  const [amountHeader = '', moneyInHeader = '', moneyOutHeader = ''] = [amount, moneyIn, moneyOut].map(
    (index) => headers[index ?? -1],
  );
  const isAdvancePayment = moneyInHeader.endsWith('deposit') && !moneyOutHeader.includes('withdrawal');
  if (isAdvancePayment) return assignColumn(columns, moneyIn, null);

  const isNetAmount = amountHeader === 'total' || (moneyOut !== undefined && amountHeader.endsWith('amount'));
  return isNetAmount ? assignColumn(columns, amount, null) : columns;
}

/** Gives each of `fieldIds` the best column that is still free. Exact headers are assigned first. */
export function matchColumns(fieldIds: FieldId[], headerCells: string[], sampleRows: CsvRow[]): ColumnMap {
  const freeHeaders = headerCells.map(normalizeHeader);
  const columns: ColumnMap = {};

  for (const isMatch of HEADER_RULES) {
    for (const fieldId of fieldIds.filter((id) => columns[id] === undefined)) {
      const columnIndex = IMPORT_FIELDS[fieldId].headers
        .map((knownHeader) =>
          freeHeaders.findIndex(
            (header, index) => isMatch(header, knownHeader) && hasFittingValues(fieldId, index, sampleRows),
          ),
        )
        .find((index) => index >= 0);
      if (columnIndex === undefined) continue;
      columns[fieldId] = columnIndex;
      freeHeaders[columnIndex] = '';
    }
  }
  return removeOverlappingColumn(columns, headerCells.map(normalizeHeader));
}

export function findColumnField(columns: ColumnMap, columnIndex: number): FieldId | undefined {
  return (Object.keys(columns) as FieldId[]).find((fieldId) => columns[fieldId] === columnIndex);
}

/** Moves `fieldId` to the column, in place of the column's current field. Null leaves the column out. */
export function assignColumn(columns: ColumnMap, columnIndex: number, fieldId: FieldId | null): ColumnMap {
  const otherColumns = Object.fromEntries(
    Object.entries(columns).filter(([, index]) => index !== columnIndex),
  );
  return fieldId ? { ...otherColumns, [fieldId]: columnIndex } : otherColumns;
}
