import Papa from 'papaparse';

import type { DateRange } from '@/lib/calendar-date';
import type { CutPayment } from '@/lib/payment';
import type { BookingView } from '@/services/bookings/booking-view';
import type { ServiceContext } from '@/services/context';
import { type CsvKind, shareCsvExport } from '@/services/exports/csv-exports';
import { shareReport } from '@/services/exports/report-export';
import { saveCutPayment } from '@/services/money/cut-payments';

import type { TestContext } from './test-context';

/** Pays the first bandmate of the lineup. The default is the whole cut, in cash, on the gig's date. */
export function payFirstCut(
  context: ServiceContext,
  booking: BookingView,
  overrides: Partial<CutPayment> = {},
) {
  const { id: cutId, amountCents } = booking.cuts[0]!;
  const id = context.ports.device.createId();
  return saveCutPayment(context, {
    id,
    cutId,
    amountCents,
    date: booking.date,
    method: 'cash',
    ...overrides,
  });
}

/** The rows of the CSV file that was shared last, by header. */
export function readSharedCsv({ ports }: TestContext): Record<string, string>[] {
  const { text } = ports.documents.sharedCsvs.at(-1)!;
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

/** The text of the PDF that was shared last, on one line. */
export function readSharedPdf({ ports }: TestContext): string {
  const { html } = ports.documents.sharedPdfs.at(-1)!;
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)))
    .replace(/\s+/g, ' ');
}

export async function exportCsvRows(context: TestContext, kind: CsvKind, range: DateRange) {
  await shareCsvExport(context, kind, range);
  return readSharedCsv(context);
}

export async function exportReportText(context: TestContext, range: DateRange) {
  await shareReport(context, range);
  return readSharedPdf(context);
}
