export const MAX_AMOUNT_CENTS = 1_000_000_000;
export const FULL_SHARE_BASIS_POINTS = 10_000;

/** A regular expression's source, for a symbol or a code: "$", "CA$", "USD" or "kr". */
export const CURRENCY_PATTERN = String.raw`(?:(?:\b[A-Z]{1,2})?\p{Sc}|USD|EUR|GBP|CAD|AUD|NZD|CHF|SEK|NOK|DKK|MXN|INR|JPY|ZAR|kr\.?)`;

const OUTER_CURRENCY = new RegExp(`^${CURRENCY_PATTERN}|${CURRENCY_PATTERN}$`, 'giu');
const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e]+/g;
/** Invisible direction and zero-width marks, which text copied from a web page can contain. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/**
 * Each pattern captures the whole units and the fraction. "1.250" matches none: it is 1,250 in
 * German and 1.25 in English.
 */
const NUMBER_PATTERNS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/,
  /^()[.,](\d{1,2})$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/,
  /^([1-9]\d{0,2}(?:\.\d{3}){2,})$/,
];

/** Parses a non-negative number with at most two decimals into hundredths, without floating point. */
export function parseHundredths(text: string): number | null {
  for (const pattern of NUMBER_PATTERNS) {
    const match = pattern.exec(text.trim());
    if (match) {
      const [, wholeUnits = '', fraction = ''] = match;
      return Number(wholeUnits.replace(/\D/g, '') + fraction.padEnd(2, '0'));
    }
  }
  return null;
}

function parseUnboundedCents(text: string): number | null {
  const plainText = text
    .replace(FORMAT_CHARACTERS, '')
    .replace(FULL_WIDTH_CHARACTERS, (characters) => characters.normalize('NFKC'));
  return parseHundredths(plainText.trim().replace(OUTER_CURRENCY, ''));
}

/** Returns null for `text` that is empty, negative, not a number or above `MAX_AMOUNT_CENTS`. */
export function parseAmountCents(text: string): number | null {
  const amountCents = parseUnboundedCents(text);
  return amountCents !== null && amountCents <= MAX_AMOUNT_CENTS ? amountCents : null;
}

/** Returns the message for `text` that `parseAmountCents` rejected. */
export function describeAmountError(text: string): string {
  if (parseUnboundedCents(text) !== null) return 'Amounts go up to 10,000,000.';
  if (parseUnboundedCents(text.replace(/[-−]/, '')) !== null) return 'Enter it without a minus sign.';
  return 'Enter an amount, like 250 or 1,250.50.';
}

/** Returns null for `text` that is not a percentage from 0 to 100. */
export function parsePercentBasisPoints(text: string): number | null {
  const basisPoints = parseHundredths(text.replace(/%\s*$/, ''));
  return basisPoints !== null && basisPoints <= FULL_SHARE_BASIS_POINTS ? basisPoints : null;
}

/** Divides integers, rounding a half away from zero so that a refund mirrors its payment. */
export function divideRoundingHalfUp(dividend: number, divisor: number): number {
  const magnitude = Math.floor((2 * Math.abs(dividend) + divisor) / (2 * divisor));
  return dividend < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function calculateShareCents(amountCents: number, shareBasisPoints: number): number {
  return divideRoundingHalfUp(amountCents * shareBasisPoints, FULL_SHARE_BASIS_POINTS);
}

/** Formats `amountCents` as the text of an amount field: "600" or "600.50". */
export function formatAmountInput(amountCents: number | null): string {
  if (amountCents === null) return '';
  return (amountCents / 100).toFixed(amountCents % 100 === 0 ? 0 : 2);
}

/** Formats `basisPoints` as the text of a percent field: "20" or "12.5". */
export function formatPercentInput(basisPoints: number | null): string {
  return basisPoints === null ? '' : String(basisPoints / 100);
}

export function formatPercent(basisPoints: number): string {
  return `${formatPercentInput(basisPoints)}%`;
}
