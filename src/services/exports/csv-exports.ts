import { matchDateRange } from '@/db/booking-conditions';
import { selectBookingDetails } from '@/db/booking-details';
import type { Db } from '@/db/database';
import type { DateRange } from '@/lib/calendar-date';
import { buildBookingsCsv } from '@/lib/exports/bookings-csv';
import { buildBooksCsv, buildMileageCsv } from '@/lib/exports/ledger-csv';
import { formatPeriod } from '@/lib/exports/period';
import { buildFileName } from '@/lib/file-name';

import { assertFeature } from '../access';
import type { ServiceContext } from '../context';
import { getMileageRates } from '../settings';
import { loadLedger } from '../taxes/ledger';

/** Also the word in the file's name. */
export type CsvKind = 'books' | 'gigs' | 'mileage';

async function loadCsvText(
  context: ServiceContext,
  db: Db,
  kind: CsvKind,
  range: DateRange,
): Promise<string> {
  switch (kind) {
    case 'books':
      return buildBooksCsv(await loadLedger(context, db, range));
    case 'gigs':
      return buildBookingsCsv(
        await selectBookingDetails(db, matchDateRange(range)),
        getMileageRates(context),
      );
    case 'mileage':
      return buildMileageCsv(await loadLedger(context, db, range), getMileageRates(context));
  }
}

export async function shareCsvExport(context: ServiceContext, kind: CsvKind, range: DateRange) {
  assertFeature(context, 'exports');
  const text = await context.database.runQuery((db) => loadCsvText(context, db, kind, range));
  const fileName = buildFileName(`Showtally ${kind} ${formatPeriod(range)}`, 'csv');
  await context.ports.documents.shareCsv({ fileName, text });
}
