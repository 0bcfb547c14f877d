import { type CalendarDate, type DateRange, getYear } from '../calendar-date';
import { formatDate } from '../date-format';
import type { Formatter } from '../formatter';
import { buildPrintPage, type Html, html } from '../html';
import { findMileageRate, isMileageRateMissing, type MileageRate } from '../mileage';
import { isTrip, type LedgerRecord } from '../taxes/ledger';
import { formatTaxLineNumber, TAX_ITEM_LABELS } from '../taxes/schedule-c';
import {
  listLineBreakdown,
  listLineNotes,
  listUsedLines,
  summarizeAmounts,
  type TaxLine,
  type TaxSummary,
} from '../taxes/tax-summary';
import { formatCount, joinParts } from '../text';
import { formatPeriod } from './period';
import { buildNoteList, buildReportHeader, buildTable, DOCUMENT_CSS, type PrintColumn } from './print-table';
import { buildRecordSections } from './report-records';

const REPORT_CSS = `
  @page { @bottom-right { content: counter(page) " of " counter(pages); font: 8pt sans-serif; } }
  .figures { display: flex; flex-wrap: wrap; gap: 0.8em 3.5em; margin-top: 1.4em; padding: 0.9em 0; border: solid black; border-width: 1pt 0; }
  .figures strong { font-size: 1.6em; }
  .summary .short { min-width: 5em; }
  .records { break-before: page; }
  .records table { font-size: 0.85em; }
  .records .short { min-width: 6.5em; }
`;

interface Report {
  range: DateRange;
  today: CalendarDate;
  ownerName: string;
  ledger: LedgerRecord[];
  mileageRates: MileageRate[];
  /** The number of past bookings with an open balance or unpaid cuts. */
  unsettledCount: number;
}

function buildFigures(summary: TaxSummary, { formatExactAmount }: Formatter): Html {
  const centsByLabel = {
    'Gross receipts': summary.receiptsLine.amountCents,
    'Total expenses': summary.expensesCents,
    'Net profit': summary.netProfitCents,
  };
  const figures = Object.entries(centsByLabel).map(
    ([label, amountCents]) =>
      html`<div>
        <p class="label">${label}</p>
        <strong>${formatExactAmount(amountCents)}</strong>
      </div>`,
  );
  return html`<section class="figures">${figures}</section>`;
}

function buildLineDescription(line: TaxLine, { formatExactAmount }: Formatter): Html {
  const itemTexts = listLineBreakdown(line).map(
    (total) => `${TAX_ITEM_LABELS[total.taxItem]} ${formatExactAmount(total.amountCents)}`,
  );
  return html`<p>${line.label}</p>
    <p class="note">${joinParts(itemTexts)}</p>`;
}

function buildSummaryTable(summary: TaxSummary, formatter: Formatter): Html {
  const columns: PrintColumn<TaxLine>[] = [
    { header: 'Line', layout: 'short', getCell: (line) => formatTaxLineNumber(line.id) },
    {
      header: 'Description',
      getCell: (line) => buildLineDescription(line, formatter),
      total: 'Net profit: gross receipts less the other lines',
    },
    {
      header: 'Amount',
      layout: 'number',
      getCell: (line) => formatter.formatExactAmount(line.amountCents),
      total: formatter.formatExactAmount(summary.netProfitCents),
    },
  ];
  return buildTable(columns, [summary.receiptsLine, ...summary.expenseLines], 'Schedule C summary');
}

/** What could make the figures wrong. */
function listWarnings({ ledger, mileageRates, unsettledCount }: Report): string[] {
  const warnings = ledger
    .filter((record) => isTrip(record) && isMileageRateMissing(record.date, mileageRates))
    .map(({ date }) => {
      const rateYear = getYear(findMileageRate(date, mileageRates).startDate);
      return `No mileage rate is set for ${getYear(date)}, so its trips use the rate of ${rateYear}.`;
    });
  if (unsettledCount > 0) {
    const subject = formatCount(unsettledCount, 'past gig has', 'past gigs have');
    warnings.push(`${subject} an open balance or unpaid bandmates. Those amounts are not included.`);
  }
  return [...new Set(warnings)];
}

/** The Schedule C summary on the first page, then the records behind each line. */
export function buildReportPage(report: Report, formatter: Formatter): string {
  const summary = summarizeAmounts(report.ledger);
  const lines = listUsedLines(summary);
  const title = `Income and expenses, ${formatPeriod(report.range)}`;
  const subtitle = `By date paid (cash basis) · Prepared ${formatDate(report.today, 'monthDayYear')}`;
  const notes = [
    ...listWarnings(report),
    ...lines.flatMap(listLineNotes),
    'This is a summary for a tax preparer. It computes no tax.',
  ];
  const body = html`
    ${buildReportHeader({ ownerName: report.ownerName, title, subtitle })} ${buildFigures(summary, formatter)}
    <section class="summary">${buildSummaryTable(summary, formatter)} ${buildNoteList(notes)}</section>
    ${lines.length > 0 && html`<section class="records">${buildRecordSections(lines, report, formatter)}</section>`}
  `;
  return buildPrintPage({ title, css: DOCUMENT_CSS + REPORT_CSS, body });
}
