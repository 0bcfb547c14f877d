import { MAX_AMOUNT_CENTS } from '../money';
import { type AmountRole, getAmountRole } from './amount-roles';

export interface ReceiptAmount {
  role: AmountRole;
  /** Without its sign. Receipts disagree on which of payments and discounts are negative. */
  amountCents: number;
  /** A payment that need not equal the total: cash, a gift card or a deposit. */
  isInexact: boolean;
}

const WHOLE_UNITS = String.raw`[1-9]\d{0,2}(?:[,.]\d{3})+|\d{1,7}`;
/** Two decimals, so that neither a fuel price, a rate nor a part of a date matches. */
const DECIMAL_AMOUNT = String.raw`(?<![\d/]|\d[.,:])(${WHOLE_UNITS})(?: ?\. ?|,)(\d\d)(?![\d/]|[.,:]\d|\s?%)`;
const WHOLE_AMOUNT = String.raw`[$€£] ?(\d+(?:,\d{3})*)$`;
const AMOUNT = new RegExp(`${DECIMAL_AMOUNT}|${WHOLE_AMOUNT}`, 'g');

const TIP_PERCENT = /(?<![\d.])(?:1[0-9]|2[0-5]|30)(?:\.0+)?\s?%/g;
const OTHER_PERCENT_LABEL = /TAX|VAT|[GH]ST|DISC|OFF/;
const SUGGESTION_WORD = /SUGGEST|GUIDE|RECOMMEND|CONVENIENCE|ADD\s?A?\s?TIP/;
const SUMMARY_HEADING = /(?:TAX|GST|VAT)\s?(?:SUMMARY|ANALYSIS|BREAKDOWN)/;
/** A tax summary has a heading, column titles, a few rates and its own total. */
const SUMMARY_ROW_COUNT = 5;

/** Restores the digits of an amount that OCR read as letters, "1O.5O", and a tax's omitted zero, "TAX .77". */
function restoreDigits(text: string): string {
  return text
    .replace(/(?<![A-Z])\d[\dO]*\.[\dO]{2}(?![A-Z])/g, (amount) => amount.replace(/O/g, '0'))
    .replace(/(TAX|%)[\s:$]+\.(?=\d\d)/g, '$1 0.');
}

function parseRowAmounts(text: string): ReceiptAmount[] {
  let labelStartIndex = 0;
  return [...text.matchAll(AMOUNT)].map((match) => {
    const [amountText, units, fraction = '00', wholeUnits = ''] = match;
    const label = text.slice(labelStartIndex, match.index);
    labelStartIndex = match.index + amountText.length;
    const role = getAmountRole(label);
    const isNegative = /(?<!-)[-−(][$€£]?$/.test(label) || /^-(?!-)/.test(text.slice(labelStartIndex));
    return {
      role: role === 'total' && isNegative ? 'refund' : role,
      amountCents: Number((units ?? wholeUnits).replace(/\D/g, '') + fraction),
      isInexact: /CASH(?!LESS)|TENDER|GIFT|DEPOSIT/.test(label),
    };
  });
}

/** Joins a label and an amount that is printed alone on the row below it. */
function joinWrappedRows(rowTexts: string[]): string[] {
  return rowTexts.map((text, index) => {
    const previousText = rowTexts[index - 1] ?? '';
    const isWrapped = /^(?:USD)?[\s$€£]*[\d.,]+$/.test(text) && !/\d[.,]\d/.test(previousText);
    return isWrapped ? `${previousText} ${text}` : text;
  });
}

/** Suggestions come as several percentages, or below a heading. A single one is a tax or a charged gratuity. */
function hasSuggestedPercent(rowTexts: string[], index: number): boolean {
  const text = rowTexts[index] ?? '';
  if (!text.match(TIP_PERCENT) || OTHER_PERCENT_LABEL.test(text)) return false;
  const nearbyTexts = rowTexts
    .slice(Math.max(0, index - 2), index + 3)
    .filter((other) => !OTHER_PERCENT_LABEL.test(other));
  return (
    SUGGESTION_WORD.test(`${rowTexts[index - 1]}${text}`) ||
    new Set(nearbyTexts.join(' ').match(TIP_PERCENT)).size > 1
  );
}

/** A suggestion's tip can have the total that it would give on the row below. */
function isTipSuggestion(rowTexts: string[], index: number): boolean {
  if (hasSuggestedPercent(rowTexts, index)) return true;
  const followsSingleTip =
    hasSuggestedPercent(rowTexts, index - 1) && rowTexts[index - 1]?.match(AMOUNT)?.length === 1;
  return (
    followsSingleTip &&
    [index - 3, index + 1].some((other) => hasSuggestedPercent(rowTexts, other)) &&
    !hasSuggestedPercent(rowTexts, index - 2)
  );
}

/** A row of a tax summary, or of suggested tips that are set in columns. */
function isTableRow(rowTexts: string[], index: number, amounts: ReceiptAmount[]): boolean {
  if (amounts.length > 2 && amounts.at(-1)?.role === 'item') return true;
  const precedingTexts = rowTexts.slice(Math.max(0, index - SUMMARY_ROW_COUNT), index);
  return amounts.length > 1 && precedingTexts.some((text) => SUMMARY_HEADING.test(text));
}

/** In "TAX 8.25 4.13" and "TOTAL 2.00 51.30" the label belongs to the last column. */
function dropLeadingColumns(amounts: ReceiptAmount[]): ReceiptAmount[] {
  const [first, ...others] = amounts;
  const last = others.at(-1);
  if (!first || !last || others.some((amount) => amount.role !== 'item')) return amounts;
  return [{ ...first, amountCents: last.amountCents }];
}

/** Lists the non-zero amounts of the upper-case `rowTexts` that belong to the bill, in printed order. */
export function listReceiptAmounts(rowTexts: string[]): ReceiptAmount[] {
  return joinWrappedRows(rowTexts.map(restoreDigits))
    .flatMap((text, index) => {
      const amounts = parseRowAmounts(text);
      const isExcluded = isTipSuggestion(rowTexts, index) || isTableRow(rowTexts, index, amounts);
      return isExcluded ? [] : dropLeadingColumns(amounts);
    })
    .filter(
      ({ role, amountCents }) => role !== 'information' && amountCents > 0 && amountCents <= MAX_AMOUNT_CENTS,
    );
}
