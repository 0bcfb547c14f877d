import { groupBy, sumAmountCents, sumBy } from '../collections';
import { calculateShareCents } from '../money';
import { isTrip, type LedgerRecord } from './ledger';
import { TAX_ITEMS, TAX_LINE_IDS_BY_ITEM, TAX_LINES, type TaxItem, type TaxLineId } from './schedule-c';

const MEALS_DEDUCTIBLE_BASIS_POINTS = 5_000;

/** Explains an item whose records do not simply add up to its line. */
const TAX_ITEM_NOTES: Partial<Record<TaxItem, string>> = {
  undeductedFuel: 'The mileage rate covers fuel, so fuel isn’t deducted in a year with mileage.',
  meals: 'Half of what was spent on meals is deducted.',
  gear: 'Gear is listed at its full cost. A tax preparer decides how to depreciate it.',
};

interface TaxItemTotal {
  item: TaxItem;
  /** The sum of the records, before any limit on the deduction. */
  amountCents: number;
  recordCount: number;
}

export interface TaxLine {
  id: TaxLineId;
  label: string;
  /** The figure for the form. */
  amountCents: number;
  /** Only the items that have records. */
  itemTotals: TaxItemTotal[];
  recordCount: number;
}

export interface TaxSummary {
  receiptsLine: TaxLine;
  /** Only the lines that have records. */
  expenseLines: TaxLine[];
  expensesCents: number;
  netProfitCents: number;
  distanceMiles: number;
  recordCount: number;
}

function getReportedCents({ item, amountCents }: TaxItemTotal): number {
  if (item === 'undeductedFuel') return 0;
  return item === 'meals' ? calculateShareCents(amountCents, MEALS_DEDUCTIBLE_BASIS_POINTS) : amountCents;
}

function buildTaxLine({ id, label }: Pick<TaxLine, 'id' | 'label'>, allItemTotals: TaxItemTotal[]): TaxLine {
  const itemTotals = allItemTotals.filter((total) => TAX_LINE_IDS_BY_ITEM[total.item] === id);
  return {
    id,
    label,
    amountCents: sumBy(itemTotals, getReportedCents),
    itemTotals,
    recordCount: sumBy(itemTotals, (total) => total.recordCount),
  };
}

export function summarizeLedger(ledger: LedgerRecord[]): TaxSummary {
  const recordsByItem = groupBy(ledger, (record) => record.taxItem);
  const itemTotals = TAX_ITEMS.flatMap((item) => {
    const records = recordsByItem.get(item);
    return records ? [{ item, amountCents: sumAmountCents(records), recordCount: records.length }] : [];
  });
  const [receiptsHeading, ...expenseHeadings] = TAX_LINES;
  const receiptsLine = buildTaxLine(receiptsHeading, itemTotals);
  const expenseLines = expenseHeadings
    .map((heading) => buildTaxLine(heading, itemTotals))
    .filter((line) => line.recordCount > 0);
  const expensesCents = sumAmountCents(expenseLines);
  return {
    receiptsLine,
    expenseLines,
    expensesCents,
    netProfitCents: receiptsLine.amountCents - expensesCents,
    distanceMiles: sumBy(ledger.filter(isTrip), (trip) => trip.entry.distanceMiles),
    recordCount: ledger.length,
  };
}

/** The lines that have records, receipts first. */
export function listUsedLines({ receiptsLine, expenseLines }: TaxSummary): TaxLine[] {
  return receiptsLine.recordCount > 0 ? [receiptsLine, ...expenseLines] : expenseLines;
}

export function listLineRecords(ledger: LedgerRecord[], lineId: string): LedgerRecord[] {
  return ledger.filter((record) => TAX_LINE_IDS_BY_ITEM[record.taxItem] === lineId);
}

/** The line's items, or none when they would only repeat its figure. */
export function listLineBreakdown({ itemTotals, amountCents }: TaxLine): TaxItemTotal[] {
  return itemTotals.length === 1 && sumAmountCents(itemTotals) === amountCents ? [] : itemTotals;
}

export function listLineNotes(line: TaxLine): string[] {
  return line.itemTotals.flatMap(({ item }) => TAX_ITEM_NOTES[item] ?? []);
}
