import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ImportSummary, UndoLog } from '@/lib/import/undo-log';

/** At most one row: the latest import on this phone. */
export const lastImports = sqliteTable('device_last_imports', {
  summary: text({ mode: 'json' }).$type<ImportSummary>().notNull(),
  undoLog: text({ mode: 'json' }).$type<UndoLog>().notNull(),
});
