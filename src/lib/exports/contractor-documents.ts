import { sumBy } from '../collections';
import type { Formatter } from '../formatter';
import { buildPrintPage, html } from '../html';
import type { Contractor, ContractorSummary } from '../taxes/contractors';
import { joinParts } from '../text';
import { buildCsv, type CsvColumns, formatCsvAmount } from './csv';
import { buildNoteList, buildReportHeader, buildTable, DOCUMENT_CSS, type PrintColumn } from './print-table';

const CONTRACTOR_CSS = '.short, .number { min-width: 80pt; }';

export interface ContractorExport extends ContractorSummary {
  /** Empty unless the user chose to include the tax IDs. */
  taxIdsByPersonId: Map<string, string | null>;
}

/** Without the user's consent, not even the last digits are exported. */
function describeTaxId(contractor: Contractor, { taxIdsByPersonId }: ContractorExport): string {
  return taxIdsByPersonId.get(contractor.id) ?? (contractor.maskedTaxId ? 'On file' : 'Missing');
}

export function buildContractorCsv(summary: ContractorExport): string {
  const columns: CsvColumns<Contractor> = {
    Year: () => String(summary.year),
    Name: (contractor) => contractor.name,
    'E-mail': (contractor) => contractor.email,
    Phone: (contractor) => contractor.phone,
    'Tax ID': (contractor) => describeTaxId(contractor, summary),
    'Total paid': (contractor) => formatCsvAmount(contractor.paidCents),
    'By card or app': (contractor) => formatCsvAmount(contractor.processorCents),
    'Paid directly': (contractor) => formatCsvAmount(contractor.paidCents - contractor.processorCents),
    Threshold: () => formatCsvAmount(summary.threshold.amountCents),
    'At or above threshold': (contractor) => (contractor.meetsThreshold ? 'Yes' : 'No'),
  };
  return buildCsv(columns, summary.contractors);
}

export function buildContractorPage(
  summary: ContractorExport,
  ownerName: string,
  formatter: Formatter,
): string {
  const { formatAmount, formatExactAmount } = formatter;

  function buildSection(heading: string, contractors: Contractor[]) {
    function buildAmountColumn(
      header: string,
      getCents: (contractor: Contractor) => number,
    ): PrintColumn<Contractor> {
      return {
        header,
        layout: 'number',
        getCell: (contractor) => formatExactAmount(getCents(contractor)),
        total: formatExactAmount(sumBy(contractors, getCents)),
      };
    }
    const columns: PrintColumn<Contractor>[] = [
      {
        header: 'Name',
        getCell: ({ name, email, phone }) =>
          html`<p>${name}</p>
            <p class="note">${joinParts([email, phone])}</p>`,
        total: 'Total',
      },
      { header: 'Tax ID', layout: 'short', getCell: (contractor) => describeTaxId(contractor, summary) },
      buildAmountColumn('Directly', (contractor) => contractor.paidCents - contractor.processorCents),
      buildAmountColumn('Card or app', (contractor) => contractor.processorCents),
      buildAmountColumn('Total paid', (contractor) => contractor.paidCents),
    ];
    return contractors.length > 0 && buildTable(columns, contractors, heading);
  }

  const title = `1099 summary ${summary.year}`;
  const threshold = formatAmount(summary.threshold.amountCents);
  const expenseLaborNote = `Not included: ${formatExactAmount(summary.expenseLaborCents)} of contract labor that was entered as expenses.`;
  const sections = [
    buildReportHeader({ ownerName, title, subtitle: 'Payments to bandmates, by date paid' }),
    buildSection(
      `Paid ${threshold} or more`,
      summary.contractors.filter((contractor) => contractor.meetsThreshold),
    ),
    buildSection(
      `Paid less than ${threshold}`,
      summary.contractors.filter((contractor) => !contractor.meetsThreshold),
    ),
    buildNoteList([
      '“Directly” is cash, check, bank transfer and Zelle. Payments by card or payment app are reported by the processor.',
      ...(summary.expenseLaborCents === 0 ? [] : [expenseLaborNote]),
      'This is a summary for a tax preparer, not an IRS form.',
    ]),
  ];
  return buildPrintPage({ title, css: DOCUMENT_CSS + CONTRACTOR_CSS, body: html`${sections}` });
}
