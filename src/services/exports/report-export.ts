import type { DateRange } from '@/lib/calendar-date';
import { formatPeriod } from '@/lib/exports/period';
import { buildReportPage } from '@/lib/exports/report';
import { buildFileName } from '@/lib/file-name';

import { assertFeature } from '../access';
import { getToday, type ServiceContext } from '../context';
import { getDocumentFormatter, getMileageRates } from '../settings';
import { loadLedger } from '../taxes/ledger';
import { loadUnsettledIds } from '../taxes/tax-year';

export async function shareReport(context: ServiceContext, range: DateRange) {
  assertFeature(context, 'exports');
  const report = await context.database.runQuery(async (db) => ({
    range,
    today: getToday(context),
    ownerName: context.settingsStore.getState().invoiceSender.name,
    ledger: await loadLedger(context, db, range),
    mileageRates: getMileageRates(context),
    unsettledCount: (await loadUnsettledIds(context, db, range.endDate)).ids.length,
  }));
  await context.ports.documents.sharePdf({
    fileName: buildFileName(`Showtally report ${formatPeriod(range)}`, 'pdf'),
    html: buildReportPage(report, getDocumentFormatter(context)),
  });
}
