import { CURRENCY_PATTERN, parseHundredths } from '../../money';
import type { Answer } from '../questions';

export type DecimalMark = Answer<'decimalMark'>;

const CURRENCY = new RegExp(CURRENCY_PATTERN, 'giu');
/** "-5", "5-" or "(5)". */
const NEGATIVE = /^[-−–]\s*(.+)$|^(.+)-$|^\((.+)\)$/;
/** One separator before three digits: "1.250" is 1250 in German and 1.25 in English. */
const AMBIGUOUS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const LONG_FRACTION = /^(\d*[.,]\d\d)(\d)\d*$/;

/** Rounds a fraction of any length half up, as in "110.69999". */
function parseMagnitude(text: string): number | null {
  const [, truncatedText = text, nextDigit = '0'] = LONG_FRACTION.exec(text) ?? [];
  const hundredths = parseHundredths(truncatedText);
  return hundredths === null ? null : hundredths + (nextDigit >= '5' ? 1 : 0);
}

/**
 * Parses a signed number, with or without a currency, into hundredths. `getDecimalMark` is called only for a
 * number whose reading depends on it, with the separator that the number has.
 */
export function parseSignedHundredths(
  text: string,
  getDecimalMark: (separator: DecimalMark) => DecimalMark,
): number | null {
  const numberText = text.replace(CURRENCY, '').trim();
  const negatedText = NEGATIVE.exec(numberText)?.slice(1).join('');
  let digits = (negatedText ?? numberText.replace(/^\+/, '')).trim();

  const separatorText = AMBIGUOUS.exec(digits)?.[1];
  if (separatorText) {
    const separator = separatorText === ',' ? 'comma' : 'point';
    if (getDecimalMark(separator) !== separator) digits = digits.replace(separatorText, '');
  }
  const hundredths = parseMagnitude(digits);
  return hundredths && negatedText ? -hundredths : hundredths;
}

export function isNegativeNumber(text: string): boolean {
  return /[-−–(]/.test(text);
}

/** The mark that `text` proves, as "12,50" does. */
export function detectDecimalMark(text: string): DecimalMark | null {
  const mark = /\d([.,])\d{1,2}\D*$/.exec(text)?.[1];
  if (!mark) return null;
  return mark === ',' ? 'comma' : 'point';
}
