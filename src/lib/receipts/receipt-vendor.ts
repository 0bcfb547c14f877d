import { parseRowDate } from './receipt-date';
import { findMaxBy, getMedian } from '../statistics';
import type { TextRow } from './text-rows';

const HEADER_ROW_COUNT = 7;
const MAX_PROMOTION_ROW_COUNT = 20;
const MAX_VENDOR_LENGTH = 60;
/** A row this much taller than the receipt's usual row is a logo or a title. */
const LARGE_TEXT_RATIO = 1.35;
/** In rows: how far down a name may stand and still beat the first row. */
const BONUSES = { largeText: 2.5, companySuffix: 4, greeting: 1.5 };

/** The patterns allow for dropped spaces. */
const GREETING =
  /^(?:welcome\s*to|(?:your\s*)?receipt\s*from|sold\s*by:?|thank(?:s|\s*you),?\s*for\s*(?:(?:shopping|dining|staying|parking|riding|flying|stopping)\s*(?:at|with)?|choosing|visiting))\s*/i;
const OWNER_PREFIX = /^(?:\w+\s+(?:and|&)\s+)?(?:own|operat|manag)\w*\s+by\b:?\s*/i;
const COMPANY_SUFFIX = /(?:\b(?:inc|llc|ltd|limited|corp|gmbh|plc|pty|s\/b)|sdn\.?\s*bhd)\.?$/i;
const PROMOTION =
  /survey|feedback|chance\s*to|tell\s*us|how\s*(?:was|did)|sweepstakes|contest|official\s*rules|purchase\s*necessary|void\s*where|buy\s*one|validation\s*code|expires|within|participating/i;
const BOILERPLATE = new RegExp(
  [
    String.raw`^(?:your|sales?|tax|cash|official|customer|merchant|guest|store|duplicate|payment|simplified|fuel|parking|credit|debit|order|\s)*(?:receipt|invoice|copy|check|folio|bill|reprint|sale|purchase|card|draft|confirmation)(?:[^a-z]*$|\s*(?:no\b|number))`,
    String.raw`^(?:welcome|hello|thank|duplicate|reprint|dine\W*in|take\W*out|drive\W*thru$|void(?:ed)?$|to\s*go$|us$|name$|(?:your\s*)?order\s*(?:number|no\b|$)|page\s*\d)`,
    String.raw`see\s*back|keep\s*this`,
    PROMOTION.source,
  ].join('|'),
  'i',
);
/** An address, a phone number or the details of the sale. The name stands above them. */
const DETAILS = new RegExp(
  [
    String.raw`^\d+(?!\d|st|nd|rd|th).*(?:\b(?:st|rd|dr|ln|ct|way|pl)\b|street|road|ave|blvd|hwy|highway|pkwy|route|suite)|^\d{3,}\s*[a-z]{2}`,
    String.raw`^(?:no|lot|unit|p\.?o\.?\s*box)[.:\s]*\w?-?\d|[a-z]{2},?\s*\d{5}(?:-\d{4})?$|\d{3}\W{1,2}\d{3}\W\d{4}`,
    String.raw`^(?:tel|phone|fax|date|time|server|cashier|table|order|pump|bill\s*to|ship\s*to)\s*[:#\d]|\d[.,]\d\d\b|^(?:sub)?total\W*$`,
  ].join('|'),
  'i',
);
const CITY_AND_STATE = /^[A-Za-z. ]+,\s*[A-Z]{2}$/;
/** Two sentences: "Play more. Pay less." */
const SLOGAN = /[a-z]{4}\.\s*[a-z][a-z\s]+[a-z]{4}\.$/i;
const WEB_ADDRESS = /www\.|https?:|@\w+\.\w/i;

interface HeaderRow {
  text: string;
  isLarge: boolean;
}

/** Removes decoration, a store number and a registration number. */
function cleanName(text: string): string {
  return text
    .replace(/\s{2,}(?:sales\s*)?(?:invoice|receipt)\b.*$|\sTM$/i, '')
    .replace(/\s*(?:store\s*)?#\s*\d+.*$|\s*\([^)]*\d{4}[^)]*\)?\s*$/i, '')
    .replace(/^[^\p{L}\p{N}&]+|[^\p{L}\p{N}&.)]+$/gu, '')
    .replace(/\s+/g, ' ');
}

function isDetails(text: string): boolean {
  return DETAILS.test(text) || parseRowDate(text.toUpperCase(), 'MDY') !== null;
}

function isPlausibleName(name: string): boolean {
  const letterCount = name.match(/\p{L}/gu)?.length ?? 0;
  return (
    (letterCount >= 3 || /^[A-Z]{2}$/.test(name)) &&
    letterCount >= name.replace(/\s/g, '').length * 0.6 &&
    name.length <= MAX_VENDOR_LENGTH &&
    !/[:=|\\{}<>~]/.test(name) &&
    !BOILERPLATE.test(name) &&
    !CITY_AND_STATE.test(name) &&
    !SLOGAN.test(name) &&
    !WEB_ADDRESS.test(name) &&
    !isDetails(name)
  );
}

/** Whether `text` is the rest of the name or greeting that `previousText` starts. */
function isContinuation(previousText: string, text: string): boolean {
  if (/^thank.*for$/i.test(previousText)) return true;
  const isSuffixRow = COMPANY_SUFFIX.test(text) && !text.replace(COMPANY_SUFFIX, '').trim().includes(' ');
  const isRepetition = text.toUpperCase().startsWith(previousText.toUpperCase());
  return (
    isPlausibleName(previousText) &&
    !isRepetition &&
    (/(?:&|\band|^the)$/i.test(previousText) || /^(?:&|and\b)/i.test(text) || isSuffixRow)
  );
}

/** A logo can stack the words of its name. */
function isLogoWord({ text, isLarge }: HeaderRow): boolean {
  return isLarge && /^[\p{L}'’]{3,8}$/u.test(text) && isPlausibleName(text);
}

/** Counts the rows of a survey or an offer that the receipt opens with. */
function countPromotionRows(rows: TextRow[]): number {
  if (!PROMOTION.test(rows[0]?.text ?? '')) return 0;
  let rowCount = 0;
  for (const [index, { text }] of rows.slice(0, MAX_PROMOTION_ROW_COUNT).entries()) {
    if (PROMOTION.test(text)) rowCount = index + 1;
    else if (DETAILS.test(text)) break;
  }
  return rowCount;
}

/** The rows above the first address or detail that follows a name, with wrapped names joined. */
function listHeaderRows(rows: TextRow[]): HeaderRow[] {
  const usualHeight = getMedian(rows.map((row) => row.height));
  const startIndex = countPromotionRows(rows);
  const headerRows: HeaderRow[] = [];
  for (const row of rows.slice(startIndex, startIndex + HEADER_ROW_COUNT)) {
    const text = cleanName(row.text);
    const hasName = headerRows.some((other) => isPlausibleName(other.text.replace(GREETING, '')));
    if (DETAILS.test(text) || (hasName && isDetails(text))) break;
    const previousRow = headerRows.at(-1);
    const headerRow = { text, isLarge: row.height > usualHeight * LARGE_TEXT_RATIO };
    if (previousRow && (isContinuation(previousRow.text, text) || [previousRow, headerRow].every(isLogoWord)))
      previousRow.text += ` ${text}`;
    else headerRows.push(headerRow);
  }
  return headerRows;
}

function findHeaderName(rows: TextRow[]): string | undefined {
  const candidates = listHeaderRows(rows).map(({ text, isLarge }, index) => ({
    name: text.replace(GREETING, '').replace(OWNER_PREFIX, ''),
    score:
      (isLarge ? BONUSES.largeText : 0) +
      (COMPANY_SUFFIX.test(text) && !OWNER_PREFIX.test(text) ? BONUSES.companySuffix : 0) +
      (GREETING.test(text) ? BONUSES.greeting : 0) -
      index,
  }));
  return findMaxBy(
    candidates.filter(({ name }) => isPlausibleName(name)),
    (candidate) => candidate.score,
  )?.name;
}

/** A logo is often unreadable, while "Thank you for shopping at …" is not. */
function findGreetingName(rows: TextRow[]): string | undefined {
  return rows
    .map((row) => cleanName(row.text))
    .filter((text) => GREETING.test(text))
    .map((text) => text.replace(GREETING, '').replace(/\.$/, ''))
    .find((name) => isPlausibleName(name) && !/^(?:us|our|local|small|by|in|here|today)\b/i.test(name));
}

/** Returns the name as it is printed. */
export function findVendor(rows: TextRow[]): string | null {
  return findHeaderName(rows) ?? findGreetingName(rows) ?? null;
}
