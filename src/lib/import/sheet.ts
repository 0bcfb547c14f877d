import type { DateRange } from '../calendar-date';
import type { DistanceUnit } from '../locale';
import { getCellValue } from './cells';
import type { CsvRow } from './csv-file';
import type { FieldId } from './fields';
import type { Answers, ImportQuestion, QuestionId } from './questions';
import { getDataRows, getHeaderCells, type ImportSetup } from './setup';
import { processInSlices } from './slices';
import { detectDateOrder } from './values/dates';
import { detectDecimalMark } from './values/numbers';
import { detect24HourClock } from './values/times';

const DATE_FIELD_IDS: FieldId[] = ['date', 'paidDate', 'bookingDate', 'lastOutreachDate'];
const TIME_FIELD_IDS: FieldId[] = ['arrivalTime', 'startTime', 'endTime'];
const NUMBER_FIELD_IDS: FieldId[] = [
  'amount',
  'moneyIn',
  'moneyOut',
  'bookingExpenses',
  'tips',
  'pay',
  'received',
  'commission',
  'typicalPay',
  'distance',
];

/** What the rows of one file share while they are read. */
export interface Sheet {
  setup: ImportSetup;
  rows: CsvRow[];
  /** The unit of a distance whose column names none. */
  distanceUnit: DistanceUnit;
  /** The answers that the file's own values prove, so that the user is not asked. */
  provenAnswers: Answers;
  /** Filled by the rows that meet an ambiguous value. */
  questions: Map<QuestionId, ImportQuestion>;
  /** Spans the dates that have been read so far. */
  dateRange: DateRange | null;
}

export function getCell({ setup }: Sheet, row: CsvRow, fieldId: FieldId): string {
  const columnIndex = setup.columns[fieldId];
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

export function getHeader(sheet: Sheet, fieldId: FieldId): string {
  return getHeaderCells(sheet.setup)[sheet.setup.columns[fieldId] ?? -1] ?? '';
}

export function hasColumn({ setup }: Sheet, fieldId: FieldId): boolean {
  return setup.columns[fieldId] !== undefined;
}

/** Returns the one format that the cells of `fieldIds` prove. None, or two in conflict, prove nothing. */
async function detectFormat<Format>(
  sheet: Sheet,
  fieldIds: FieldId[],
  detectCellFormat: (text: string) => Format | null,
) {
  const formatsByCell = new Map<string, Format | null>();
  for (const fieldId of fieldIds.filter((id) => hasColumn(sheet, id))) {
    await processInSlices(sheet.rows, (rows) => {
      for (const cell of rows.map((row) => getCell(sheet, row, fieldId))) {
        if (!formatsByCell.has(cell)) formatsByCell.set(cell, detectCellFormat(getCellValue(cell)));
      }
    });
  }
  const [format, conflictingFormat] = [...new Set(formatsByCell.values())].filter((other) => other !== null);
  return conflictingFormat ? undefined : format;
}

export async function createSheet(setup: ImportSetup, distanceUnit: DistanceUnit): Promise<Sheet> {
  const sheet: Sheet = {
    setup,
    rows: getDataRows(setup),
    distanceUnit,
    provenAnswers: {},
    questions: new Map(),
    dateRange: null,
  };
  sheet.provenAnswers = {
    dateOrder: await detectFormat(sheet, DATE_FIELD_IDS, detectDateOrder),
    decimalMark: await detectFormat(sheet, NUMBER_FIELD_IDS, detectDecimalMark),
    plainTimes: await detectFormat(sheet, TIME_FIELD_IDS, detect24HourClock),
  };
  return sheet;
}
