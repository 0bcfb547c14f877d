import { readFileSync } from 'node:fs';

import { strToU8 } from 'fflate';

import { selectBookingDetails } from '@/db/booking-details';
import { selectAllVenues } from '@/db/import';
import type { ImportKind } from '@/lib/import/kinds';
import type { Answers } from '@/lib/import/questions';
import { createImportSetup, type ImportSetup } from '@/lib/import/setup';
import type { ServiceContext } from '@/services/context';
import { importFile, previewImport } from '@/services/import/import-file';

export const PAST_GIG = 'Date,Venue,Pay\n2024-03-15,Harbor Hall,400';
export const FUTURE_GIG = 'Date,Venue,Pay\n2028-03-15,Harbor Hall,400';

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

export function importFixture(context: ServiceContext, kind: ImportKind) {
  return importText(context, kind, readFileSync(`test/fixtures/import/${kind}.csv`, 'utf8'), {
    pastGigs: 'paid',
  });
}

export function loadBookings(context: ServiceContext) {
  return context.database.runQuery((db) => selectBookingDetails(db, undefined));
}

export function loadVenues(context: ServiceContext) {
  return context.database.runQuery(selectAllVenues);
}

export async function previewRows(
  context: ServiceContext,
  kind: ImportKind,
  text: string,
  answers?: Answers,
) {
  return (await previewText(context, kind, text, answers)).rows;
}

export async function readValues(context: ServiceContext, kind: ImportKind, text: string, answers?: Answers) {
  return (await previewRows(context, kind, text, answers)).map((row) => row.values);
}
