import { strToU8 } from 'fflate';

import type { ImportKind } from '@/lib/import/kinds';
import type { Answers } from '@/lib/import/questions';
import { createImportSetup, type ImportSetup } from '@/lib/import/setup';
import type { ServiceContext } from '@/services/context';
import { importFile, previewImport } from '@/services/import/import-file';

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
