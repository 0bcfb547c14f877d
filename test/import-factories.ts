import { strToU8 } from 'fflate';

import type { ImportKind } from '@/lib/import/kinds';
import type { Answers } from '@/lib/import/questions';
import { createImportSetup, type ImportSetup } from '@/lib/import/setup';
import type { ServiceContext } from '@/services/context';
import { importFile, previewImport } from '@/services/import/import-file';

const RECORD_TABLES = [
  'venues',
  'contacts',
  'people',
  'bookings',
  'booking_payments',
  'cuts',
  'cut_payments',
  'money_entries',
  'songs',
];

export async function buildImportSetup(
  kind: ImportKind,
  text: string,
  answers: Answers = {},
): Promise<ImportSetup> {
  return { ...(await createImportSetup(kind, 'spreadsheet.csv', strToU8(text))), answers };
}

export async function previewText(
  context: ServiceContext,
  kind: ImportKind,
  text: string,
  answers?: Answers,
) {
  return previewImport(context, await buildImportSetup(kind, text, answers));
}

export async function importText(context: ServiceContext, kind: ImportKind, text: string, answers?: Answers) {
  return importFile(context, await buildImportSetup(kind, text, answers));
}

/** Every row of the tables that an import writes. */
export function dumpRecords(context: ServiceContext) {
  return context.database.runExclusive((connection) =>
    Promise.all(RECORD_TABLES.map((table) => connection.executeSql(`select * from ${table} order by id`))),
  );
}
