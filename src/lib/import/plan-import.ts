import type { DateRange } from '../calendar-date';
import { joinParts } from '../text';
import { RowError } from './cells';
import type { CsvRow } from './csv-file';
import { listMissingFields } from './kinds';
import { createBookingPlanner } from './plan/booking-planner';
import { countAddedRecords, type ImportChanges, NO_CHANGES } from './plan/changes';
import { createMoneyPlanner } from './plan/money-planner';
import type { Planner } from './plan/planner';
import { createSongPlanner } from './plan/song-planner';
import { createVenuePlanner } from './plan/venue-planner';
import {
  createWorkspace,
  type ExistingRecords,
  getChanges,
  type ImportEnvironment,
  type Workspace,
} from './plan/workspace';
import type { ImportPreview, PreviewRow } from './preview';
import { listOpenQuestions, QUESTION_IDS } from './questions';
import { RowReader } from './row-reader';
import { readBookingRow } from './rows/booking-row';
import { createMoneyRowParser } from './rows/money-row';
import { createSongRowParser } from './rows/song-row';
import { readVenueRow } from './rows/venue-row';
import { getHeaderCells, type ImportSetup } from './setup';
import { createSheet, type Sheet } from './sheet';
import { processInSlices, type ProgressListener, scaleProgress } from './slices';

const READING_FRACTION = 0.6;
const TOTAL_LABEL = /^(grand |sub)?totals?:?$/i;

interface PlanRequest {
  setup: ImportSetup;
  environment: ImportEnvironment;
  /** `dateRange` spans every date in the file, and is null when it has none. */
  loadExisting: (dateRange: DateRange | null) => Promise<ExistingRecords>;
  onProgress?: ProgressListener;
}

interface PlannedRows {
  rows: PreviewRow[];
  changes: ImportChanges;
}

const NO_ROWS: PlannedRows = { rows: [], changes: NO_CHANGES };

function assertDataRow({ cells }: CsvRow, headerCells: string[]) {
  const [firstText = '', ...otherTexts] = cells.filter(Boolean);
  if (TOTAL_LABEL.test(firstText) && otherTexts.every((text) => /\d/.test(text)))
    throw new RowError('This row is a total.');
  if (headerCells.length === 0) return;
  if (headerCells.every((header, index) => header === cells[index]))
    throw new RowError('This row repeats the header.');
  if (cells.slice(headerCells.length).some(Boolean))
    throw new RowError(
      'This row has more cells than the header. A value with a comma needs quotes around it.',
    );
}

function buildRejectedRow({ rowNumber, cells }: CsvRow, reason: string): PreviewRow {
  return { rowNumber, status: 'rejected', title: joinParts(cells.filter(Boolean).slice(0, 3)), reason };
}

async function planRows<Row extends object>(
  { environment, loadExisting, onProgress }: PlanRequest,
  sheet: Sheet,
  readRow: (reader: RowReader) => Row,
  createPlanner: (workspace: Workspace) => Planner<Row>,
): Promise<PlannedRows> {
  const headerCells = getHeaderCells(sheet.setup);
  const readableRows: { rowNumber: number; values: Row }[] = [];
  const rows: PreviewRow[] = [];

  function readOrReject(row: CsvRow) {
    try {
      assertDataRow(row, headerCells);
      readableRows.push({ rowNumber: row.rowNumber, values: readRow(new RowReader(sheet, row)) });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      rows.push(buildRejectedRow(row, error.message));
    }
  }
  await processInSlices(
    sheet.rows,
    (slice) => slice.forEach(readOrReject),
    scaleProgress(onProgress, 0, READING_FRACTION),
  );
  // Whether past gigs were paid is the one answer that changes no displayed value.
  if (listOpenQuestions([...sheet.questions.values()]).some(({ id }) => id !== 'pastGigs')) return NO_ROWS;

  const workspace = createWorkspace(environment, await loadExisting(sheet.dateRange));
  const { planRow, finishPlan } = createPlanner(workspace);
  await processInSlices(
    readableRows,
    (slice) => slice.forEach(({ rowNumber, values }) => rows.push({ rowNumber, ...planRow(values), values })),
    scaleProgress(onProgress, READING_FRACTION, 1),
  );
  finishPlan?.();
  return { rows, changes: getChanges(workspace) };
}

async function planSheet(request: PlanRequest, sheet: Sheet): Promise<PlannedRows> {
  const { setup, environment } = request;
  switch (setup.kind) {
    case 'venues':
      return planRows(request, sheet, readVenueRow, createVenuePlanner);
    case 'gigs':
      return planRows(
        request,
        sheet,
        (reader) => readBookingRow(reader, environment.today),
        createBookingPlanner,
      );
    case 'money':
      return planRows(request, sheet, await createMoneyRowParser(sheet), (workspace) =>
        createMoneyPlanner(workspace, setup.isOwnExport),
      );
    case 'songs':
      return planRows(request, sheet, createSongRowParser(sheet), createSongPlanner);
  }
}

/** Works out what importing a file would do, and writes nothing. Rejected rows are listed first. */
export async function planImport(
  request: PlanRequest,
): Promise<{ preview: ImportPreview; changes: ImportChanges }> {
  const { setup, environment } = request;
  const missingFields = listMissingFields(setup.kind, setup.columns);
  const sheet = await createSheet(setup, environment.distanceUnit);
  const { rows, changes } = missingFields.length > 0 ? NO_ROWS : await planSheet(request, sheet);
  const questions = QUESTION_IDS.flatMap((id) => sheet.questions.get(id) ?? []);
  return { preview: { missingFields, questions, addedCounts: countAddedRecords(changes), rows }, changes };
}
