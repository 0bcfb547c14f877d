import Papa from 'papaparse';

/** Without it, Excel reads the file in the system's code page and breaks accents. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * A cell that a spreadsheet would evaluate, unless it is a negative amount. Leading apostrophes match
 * too, so that removing one apostrophe always restores the original text.
 */
const FORMULA_PATTERN = /^(?!-\d+\.\d\d$)'*\s*[=+\-@＝＋－＠]/;

/** The function that produces each column's cell, by header. */
export type CsvColumns<Row> = Record<string, (row: Row) => string | null | undefined>;

/** A cell that matches `FORMULA_PATTERN` gets a leading apostrophe, so that it stays text. */
export function buildCsv<Row>(columns: CsvColumns<Row>, rows: Row[]): string {
  const cellGetters = Object.values(columns);
  const cellRows = rows.map((row) => cellGetters.map((getCell) => getCell(row)));
  const text = Papa.unparse([Object.keys(columns), ...cellRows], { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

/** "-1250.50", whatever the locale. */
export function formatCsvAmount(amountCents: number): string {
  return (amountCents / 100).toFixed(2);
}
