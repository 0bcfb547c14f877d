// Prints, as JSON, the preview that the app shows for a CSV file on a fresh install.
import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { toCalendarDate } from '@/lib/calendar-date';
import { assertFileSize } from '@/lib/import/csv-file';
import { findImportKind, IMPORT_KINDS } from '@/lib/import/kinds';
import { NO_RECORDS } from '@/lib/import/plan/workspace';
import { planImport } from '@/lib/import/plan-import';
import { countRowsByStatus, type ImportPreview } from '@/lib/import/preview';
import {
  type Answers,
  listOpenQuestions,
  QUESTION_IDS,
  QUESTION_OPTIONS,
  type QuestionId,
} from '@/lib/import/questions';
import { createImportSetup, type ImportSetup, listColumns } from '@/lib/import/setup';

function getOptionName(id: QuestionId): string {
  return id.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function formatOption(id: QuestionId): string {
  return `--${getOptionName(id)} ${QUESTION_OPTIONS[id].join('|')}`;
}

const USAGE = [
  `Usage: npm run --silent preview-import -- ${IMPORT_KINDS.join('|')} FILE`,
  ...QUESTION_IDS.map((id) => `  [${formatOption(id)}]`),
].join('\n');

function readArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(QUESTION_IDS.map((id) => [getOptionName(id), { type: 'string' } as const])),
  });
  const kind = findImportKind(positionals[0]);
  const filePath = positionals[1];
  if (!kind || !filePath || positionals.length > 2) throw new Error(USAGE);

  const answers: Answers = Object.fromEntries(
    QUESTION_IDS.map((id) => {
      const value = values[getOptionName(id)];
      if (value !== undefined && !QUESTION_OPTIONS[id].some((option) => option === value))
        throw new Error(USAGE);
      return [id, value];
    }),
  );
  return { kind, filePath, answers };
}

function printPreview(setup: ImportSetup, { missingFields, questions, addedCounts, rows }: ImportPreview) {
  const columns = listColumns(setup).map(({ header, fieldId }) => ({ header, field: fieldId ?? null }));
  const rowCounts = countRowsByStatus(rows);
  console.log(
    JSON.stringify(
      { kind: setup.kind, columns, missingFields, questions, rowCounts, addedCounts, rows },
      null,
      2,
    ),
  );

  for (const { id, rowNumber, cellText } of listOpenQuestions(questions))
    console.error(
      `Row ${rowNumber} ("${cellText}") raises the question ${id}. Answer it with ${formatOption(id)}.`,
    );
  if (missingFields.length > 0)
    throw new Error(`No header matches the required field ${missingFields.join(' or ')}.`);
}

async function main() {
  const { kind, filePath, answers } = readArguments();
  assertFileSize(statSync(filePath).size);
  const setup = { ...(await createImportSetup(kind, filePath, readFileSync(filePath))), answers };
  const { preview } = await planImport({
    setup,
    environment: {
      createId: randomUUID,
      nowMs: Date.now(),
      today: toCalendarDate(new Date()),
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      distanceUnit: 'miles',
    },
    loadExisting: async () => NO_RECORDS,
  });
  printPreview(setup, preview);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
