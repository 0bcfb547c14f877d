import { buildTable, DOCUMENT_CSS, type PrintColumn } from '../exports/print-table';
import { buildPrintPage, type Html, html } from '../html';
import type { InvoiceDocument, InvoiceDocumentLine, LabeledText } from './invoice-document';

const INVOICE_CSS = `
  body { overflow-wrap: anywhere; }
  p { white-space: pre-line; }
  td { padding-top: 0.8em; padding-bottom: 0.8em; }
  .columns { display: flex; align-items: flex-start; gap: 3em; margin-bottom: 3em; }
  .columns > :first-child { flex: 1; }
  .columns > :not(:first-child) { max-width: 45%; text-align: right; }
  .name { font-size: 1.5em; font-weight: 700; line-height: 1.2; margin-bottom: 0.3em; }
  .stamp { display: inline-block; margin-top: 0.6em; padding: 0.2em 0.8em; border: 1.5pt solid black; font-size: 1em; }
  .totals { width: 55%; margin: 1em 0 3em auto; break-inside: avoid; font-variant-numeric: tabular-nums; }
  .totals div { display: flex; justify-content: space-between; gap: 1em; padding: 0.25em 0; }
  .totals div:last-child { margin-top: 0.4em; padding-top: 0.5em; border-top: 1.5pt solid black; font-size: 1.4em; font-weight: 700; }
  .remarks div { margin-bottom: 1.5em; break-inside: avoid; }
`;

const LINE_COLUMNS: PrintColumn<InvoiceDocumentLine>[] = [
  {
    header: 'Description',
    getCell: (line) =>
      html`<p>${line.description}</p>
        <p class="note">${line.detail}</p>`,
  },
  { header: 'Amount', layout: 'number', getCell: (line) => line.amount },
];

function buildLabeledBlock({ label, text }: LabeledText): Html {
  return html`<div>
    <p class="label">${label}</p>
    <p>${text}</p>
  </div>`;
}

function buildTotalRow({ label, text }: LabeledText): Html {
  return html`<div><span>${label}</span><span>${text}</span></div>`;
}

export function buildInvoicePage(document: InvoiceDocument): string {
  const body = html`
    <header class="columns">
      <div>
        <p class="name">${document.senderName}</p>
        <p>${document.senderDetails}</p>
      </div>
      <div>
        <h1>Invoice</h1>
        <p>${document.number}</p>
        ${document.stamp && html`<p class="label stamp">${document.stamp}</p>`}
      </div>
    </header>
    <section class="columns">
      <div>
        <p class="label">Bill to</p>
        <p><strong>${document.billToName}</strong></p>
        <p>${document.billToAddress}</p>
      </div>
      ${document.dates.map(buildLabeledBlock)}
    </section>
    ${buildTable(LINE_COLUMNS, document.lines)}
    <section class="totals">${[...document.subtotals, document.balance].map(buildTotalRow)}</section>
    <section class="remarks">${document.remarks.map(buildLabeledBlock)}</section>
  `;
  return buildPrintPage({ title: `Invoice ${document.number}`, css: DOCUMENT_CSS + INVOICE_CSS, body });
}
