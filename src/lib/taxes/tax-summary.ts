import { groupBy, sumAmountCents, sumBy } from '../collections';
import { calculateShareCents } from '../money';
import { TAX_ITEMS, TAX_LINE_IDS_BY_ITEM, TAX_LINES, type TaxItem, type TaxLineId } from './schedule-c';

const MEALS_DEDUCTIBLE_BASIS_POINTS = 5_000;

/** Explains an item that is not simply deducted in full. */
const TAX_ITEM_NOTES: Partial<Record<TaxItem, string>> = {
  undeductedFuel: 'The mileage rate covers fuel, so fuel isn’t deducted in a year with mileage.',
  meals: 'Half of what was spent on meals is deducted.',
  gear: 'Gear is listed at its full cost. A tax preparer decides how to depreciate it.',
};

/** One ledger record, or the sum of several. */
export interface TaxAmount {
  taxItem: TaxItem;
  /** Before any limit on the deduction. */
  amountCents: number;
  /** The default is 1. */
  recordCount?: number;
}

type TaxItemTotal = Required<TaxAmount>;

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
  recordCount: number;
}

function countRecords(amounts: TaxAmount[]): number {
  return sumBy(amounts, (amount) => amount.recordCount ?? 1);
}

function getReportedCents({ taxItem, amountCents }: TaxItemTotal): number {
  if (taxItem === 'undeductedFuel') return 0;
  return taxItem === 'meals' ? calculateShareCents(amountCents, MEALS_DEDUCTIBLE_BASIS_POINTS) : amountCents;
}

function buildTaxLine({ id, label }: Pick<TaxLine, 'id' | 'label'>, allItemTotals: TaxItemTotal[]): TaxLine {
  const itemTotals = allItemTotals.filter(
    (total) => TAX_LINE_IDS_BY_ITEM[total.taxItem] === id && total.recordCount > 0,
  );
  return {
    id,
    label,
    amountCents: sumBy(itemTotals, getReportedCents),
    itemTotals,
    recordCount: countRecords(itemTotals),
  };
}

export function summarizeAmounts(amounts: TaxAmount[]): TaxSummary {
  const amountsByItem = groupBy(amounts, (amount) => amount.taxItem);
  const itemTotals = TAX_ITEMS.map((taxItem) => {
    const itemAmounts = amountsByItem.get(taxItem) ?? [];
    return { taxItem, amountCents: sumAmountCents(itemAmounts), recordCount: countRecords(itemAmounts) };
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
    recordCount: countRecords(itemTotals),
  };
}

/** The lines that have records, receipts first. */
export function listUsedLines({ receiptsLine, expenseLines }: TaxSummary): TaxLine[] {
  return receiptsLine.recordCount > 0 ? [receiptsLine, ...expenseLines] : expenseLines;
}

/** The line's items, or none when they would only repeat its figure. */
export function listLineBreakdown({ itemTotals, amountCents }: TaxLine): TaxItemTotal[] {
  return itemTotals.length === 1 && sumAmountCents(itemTotals) === amountCents ? [] : itemTotals;
}

export function listLineNotes(line: TaxLine): string[] {
  return line.itemTotals.flatMap(({ taxItem }) => TAX_ITEM_NOTES[taxItem] ?? []);
}
