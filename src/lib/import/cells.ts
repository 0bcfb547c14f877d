import { normalizeText } from '../text';

const EMPTY_MARKER = /^(#?n\/a|null|[-–—]+)$/i;
/** Also empty where a number, date or time is expected. As text, these can be a name. */
const UNKNOWN_MARKER = /^(n\.?a\.?|nan|none|nil|tb[acd]|unknown|\?+|\p{Sc}\s*-)$/iu;
/** The apostrophe that our exports put before text that a spreadsheet would run as a formula. */
const FORMULA_GUARD = /^'(?='*\s*[=+\-@＝＋－＠])/;

/** `normalize` is a slow native call on a phone, and ASCII text does not need it. */
const NON_ASCII = /[^ -~]/;
const YES = /^(y|yes|true|1|x|✓|✔|✅)$/i;
const MAX_QUOTED_LENGTH = 40;

/** Rejects one row. Its message is written for the user. */
export class RowError extends Error {}

export function getCellText(cell = ''): string {
  return EMPTY_MARKER.test(cell) ? '' : cell.replace(FORMULA_GUARD, '');
}

/** Like `getCellText`, for a cell that holds no free text. Full-width digits become plain ones. */
export function getCellValue(cell = ''): string {
  const text = NON_ASCII.test(cell) ? cell.normalize('NFKC') : cell;
  return UNKNOWN_MARKER.test(text) ? '' : getCellText(text);
}

export function isYes(text: string): boolean {
  return YES.test(text);
}

export function quoteCell(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** Returns the first key of `patterns` whose pattern matches the normalized `text`. */
export function classifyText<Key extends string>(
  text: string,
  patterns: Partial<Record<Key, RegExp>>,
): Key | null {
  if (text === '') return null;
  const normalizedText = normalizeText(text).replace(/\.$/, '');
  return (Object.keys(patterns) as Key[]).find((key) => patterns[key]?.test(normalizedText)) ?? null;
}
