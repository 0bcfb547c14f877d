import { selectBands } from '@/db/bands';
import { matchDateRange } from '@/db/booking-conditions';
import { selectBookingDetails } from '@/db/booking-details';
import type { Db } from '@/db/database';
import {
  replaceLastImport,
  selectAllContacts,
  selectAllVenues,
  selectPersonNames,
  selectSongKeys,
} from '@/db/import';
import { selectEntriesInRange } from '@/db/money-entries';
import type { DateRange } from '@/lib/calendar-date';
import { UserError } from '@/lib/errors';
import { assertFileSize } from '@/lib/import/csv-file';
import type { ImportKind } from '@/lib/import/kinds';
import { type ExistingRecords, type ImportEnvironment, NO_RECORDS } from '@/lib/import/plan/workspace';
import { planImport } from '@/lib/import/plan-import';
import { countRowsByStatus, type ImportPreview, type RecordCounts } from '@/lib/import/preview';
import { listOpenQuestions } from '@/lib/import/questions';
import { createImportSetup, type ImportSetup } from '@/lib/import/setup';
import { type ProgressListener, scaleProgress } from '@/lib/import/slices';
import { buildUndoLog, type ImportSummary } from '@/lib/import/undo-log';
import { type Feature, TierError } from '@/lib/tiers';

import { hasCapacity, hasFeature, type LimitedFeature, RECORD_COUNTERS } from '../access';
import { getToday, type ServiceContext } from '../context';
import { writeChanges } from './write-changes';

/** The part of an import's duration that planning takes. */
const PLANNING_FRACTION = 0.25;

export interface CheckedPreview extends ImportPreview {
  /** The limit or feature of the tier that would refuse the import. */
  lockedFeature: Feature | null;
}

/** Lets the user choose a file, and reads it. Resolves with null when they cancel. */
export async function pickImportFile(
  { ports }: ServiceContext,
  kind: ImportKind,
): Promise<ImportSetup | null> {
  const file = await ports.filePicker.pickFile();
  if (!file) return null;
  try {
    assertFileSize(file.sizeBytes);
    return await createImportSetup(kind, file.name, await file.readBytes());
  } finally {
    await file.deleteCopy().catch(console.warn);
  }
}

function getEnvironment(context: ServiceContext): ImportEnvironment {
  const { device } = context.ports;
  return {
    createId: device.createId,
    nowMs: device.getNowMs(),
    today: getToday(context),
    timeZone: device.getTimeZone(),
    distanceUnit: context.settingsStore.getState().distanceUnit,
  };
}

async function loadExistingRecords(
  db: Db,
  kind: ImportKind,
  dateRange: DateRange | null,
): Promise<ExistingRecords> {
  if (kind === 'songs') return { ...NO_RECORDS, songKeys: await selectSongKeys(db) };
  if (kind === 'venues')
    return { ...NO_RECORDS, venues: await selectAllVenues(db), contacts: await selectAllContacts(db) };
  if (!dateRange) return NO_RECORDS;
  return {
    ...NO_RECORDS,
    venues: await selectAllVenues(db),
    bookings: await selectBookingDetails(db, matchDateRange(dateRange)),
    entries: await selectEntriesInRange(db, dateRange),
    people: await selectPersonNames(db),
    bands: await selectBands(db),
  };
}

async function loadLockedFeature(
  context: ServiceContext,
  db: Db,
  addedCounts: RecordCounts,
): Promise<Feature | null> {
  for (const feature of Object.keys(RECORD_COUNTERS) as LimitedFeature[]) {
    if (!(await hasCapacity(context, db, feature, addedCounts[feature]))) return feature;
  }
  return addedCounts.cutPayments > 0 && !hasFeature(context, 'cutPayments') ? 'cutPayments' : null;
}

export async function previewImport(
  context: ServiceContext,
  setup: ImportSetup,
  onProgress?: ProgressListener,
): Promise<CheckedPreview> {
  const { runQuery } = context.database;
  const { preview } = await planImport({
    setup,
    environment: getEnvironment(context),
    loadExisting: (dateRange) => runQuery((db) => loadExistingRecords(db, setup.kind, dateRange)),
    onProgress,
  });
  return {
    ...preview,
    lockedFeature: await runQuery((db) => loadLockedFeature(context, db, preview.addedCounts)),
  };
}

/** Imports in one transaction. The rows are planned again, because records can change after the preview. */
export function importFile(
  context: ServiceContext,
  setup: ImportSetup,
  onProgress?: ProgressListener,
): Promise<ImportSummary> {
  return context.database.runTransaction(async (db) => {
    const environment = getEnvironment(context);
    const { preview, changes } = await planImport({
      setup,
      environment,
      loadExisting: (dateRange) => loadExistingRecords(db, setup.kind, dateRange),
      onProgress: scaleProgress(onProgress, 0, PLANNING_FRACTION),
    });
    if (preview.missingFields.length > 0) throw new UserError('Match the columns first.');
    if (listOpenQuestions(preview.questions).length > 0) throw new UserError('Answer the questions first.');
    const lockedFeature = await loadLockedFeature(context, db, preview.addedCounts);
    if (lockedFeature) throw new TierError(lockedFeature);

    const rowCounts = countRowsByStatus(preview.rows);
    const summary = {
      fileName: setup.fileName,
      kind: setup.kind,
      date: environment.today,
      addedCounts: preview.addedCounts,
      rowCounts,
    };
    await writeChanges(db, changes, scaleProgress(onProgress, PLANNING_FRACTION, 1));
    if (rowCounts.added + rowCounts.updated > 0) await replaceLastImport(db, summary, buildUndoLog(changes));
    return summary;
  });
}
