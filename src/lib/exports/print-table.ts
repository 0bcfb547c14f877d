import { type Html, html } from '../html';

/** The styles that reports and invoices share. */
export const DOCUMENT_CSS = `
  h1, h2, p { margin: 0; }
  h1 { font-size: 2.3em; line-height: 1.15; letter-spacing: -0.02em; }
  h2 { font-size: 12.5pt; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 3pt 0 3pt 16pt; text-align: left; vertical-align: top; }
  th:first-child, td:first-child { padding-left: 0; }
  th { border-bottom: 1pt solid black; vertical-align: bottom; }
  td { border-bottom: 0.5pt solid lightgray; }
  th, .label { font-size: 0.75em; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; }
  td.text { overflow-wrap: anywhere; }
  .short, .number { width: 1%; white-space: nowrap; }
  .number { text-align: right; font-variant-numeric: tabular-nums; }
  td.title { padding-top: 18pt; border: 0; }
  thead { break-inside: avoid; break-after: avoid; }
  .total { break-before: avoid; }
  .total td { border-top: 1pt solid black; border-bottom: 0; font-weight: 700; }
  .note { font-size: 0.85em; }
  .notes { margin: 1.2em 0 0; padding-left: 1.2em; font-size: 0.85em; }
`;

export interface PrintColumn<Row> {
  header: string;
  /** `short` and `number` cells never wrap. The default is `text`. */
  layout?: 'text' | 'short' | 'number';
  getCell: (row: Row) => Html | string;
  /** The column's cell in a closing row of totals. */
  total?: string;
}

/** `title` is part of the table's header, which repeats on each page. */
export function buildTable<Row>(columns: PrintColumn<Row>[], rows: Row[], title?: string): Html {
  function buildCells(getContent: (column: PrintColumn<Row>) => Html | string | undefined): Html[] {
    return columns.map((column) => html`<td class="${column.layout ?? 'text'}">${getContent(column)}</td>`);
  }
  const headerCells = columns.map(
    ({ header, layout = 'text' }) => html`<th class="${layout}">${header}</th>`,
  );
  const bodyRows = rows.map(
    (row) =>
      html`<tr>
        ${buildCells((column) => column.getCell(row))}
      </tr>`,
  );
  const titleRow = html`<tr>
    <td class="title" colspan="${columns.length}"><h2>${title}</h2></td>
  </tr>`;
  const hasTotals = columns.some((column) => column.total !== undefined);
  const totalRow = html`<tr class="total">
    ${buildCells((column) => column.total)}
  </tr>`;
  return html`<table>
    <thead>
      ${title && titleRow}
      <tr>
        ${headerCells}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}${hasTotals && totalRow}
    </tbody>
  </table>`;
}

export function buildReportHeader(header: { ownerName: string; title: string; subtitle: string }): Html {
  return html`<header>
    <p class="label">${header.ownerName}</p>
    <h1>${header.title}</h1>
    <p>${header.subtitle}</p>
  </header>`;
}

export function buildNoteList(notes: string[]): Html {
  return html`<ul class="notes">
    ${notes.map((note) => html`<li>${note}</li>`)}
  </ul>`;
}
