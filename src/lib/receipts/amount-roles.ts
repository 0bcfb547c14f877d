/**
 * What a label says about its amount. `charge` is a weak word for the total, such as "Amount". `adjustment`
 * is added to or subtracted from the bill. `information` is no part of it, and `item` is any other label.
 */
export type AmountRole =
  | 'total'
  | 'charge'
  | 'subtotal'
  | 'adjustment'
  | 'tip'
  | 'payment'
  | 'change'
  | 'cashBack'
  | 'refund'
  | 'information'
  | 'item';

const TAX = 'TAX(?!I$|IFARE|ITOTAL)|GST|HST|PST|VAT(?!E|ION)';
const CARD = 'VISA|MASTER|AMEX|AMERICANEXPRESS|DISCOVER|DEBIT|CREDIT';
const TOTAL = 'T[OQD]TA[LI]';

/** The first match decides. A label is matched as its letters alone, because OCR drops spaces. */
const ROLE_PATTERNS: [AmountRole, RegExp][] = [
  [
    'information',
    /REMAINING|(?:CARD|NEW|PREVIOUS|PRIOR|AVAILABLE|ENDING|REWARDS?)BAL|POINTS|EARN|YOUSAVE|YTD/,
  ],
  ['information', /GALLONS|LIT(?:ER|RE)S|PRICEG|PERGAL|WEIGHT|HOURS|MILES|ELIGIBLE|TAXABLE|PREAUTH|^[FH]SA/],
  ['information', new RegExp(`${TOTAL}(?:QTY|QUANTITY|UNITS?|ITEMS?$|NUMBER|NOOF|ITEMSSOLD)`)],
  ['refund', new RegExp(`^(?:${TOTAL}|AMOUNT)?REFUND(?:ED)?(?:${TOTAL}|AMOUNT|DUE)?$`)],
  [
    'subtotal',
    new RegExp(
      `S[UO]?[BH]T[OQ]?T|UB${TOTAL}|${TOTAL}.*(?:EXCL|BEFORE)|(?:ITEMS?|MERCHANDISE|PRETAX)${TOTAL}`,
    ),
  ],
  ['cashBack', /CASHBACK/],
  ['change', /^(?:YOUR|CASH|TOTAL)?CHANGE|CHANGEDUE/],
  ['adjustment', /SAVING/],
  ['total', new RegExp(`${TOTAL}(?:WT|.*(?:INC|WITH|PLUS|AFTER|ROUNDED))|ROUNDE?D${TOTAL}`)],
  ['information', /(?:TIP|GRATUITY)INCL|INCL.*(?:TIP|GRATUITY)/],
  ['tip', /^(?:ADD|ADDED|ADDITIONAL|DRIVER|TOTAL)?TIP|TIP$|GRATUITY/],
  ['adjustment', new RegExp(`${TAX}|DISCOUNT|COUPON|PROMO|ROUND(?:ING|ADJ)|TRADEIN`)],
  [
    'adjustment',
    /SERVICECH|SVC|SURCHARGE|SHIPPING|DELIVERY(?!TOTAL)|(?:SERVICE|CARD|BOOKING|CONVENIENCE|TOTAL)FEE|NONCASH/,
  ],
  [
    'payment',
    new RegExp(`TEND(?:ER|ERED)?$|RECEIVED|${TOTAL}(?:PAID|PAYMENTS?|CREDITS)|DEPOSIT(?:PAID|APPLIED)`),
  ],
  [
    'total',
    new RegExp(
      `${TOTAL}|(?:BAL|BALANCE|AMOUNT|AMT|PAYMENT|NET)(?:DUE|PAYABLE)|^(?:BAL|BALANCE|DUE)$|TOPAY$|PLEASEPAY|PAYTHIS|NETT?(?:AMT|AMOUNT)`,
    ),
  ],
  [
    'payment',
    new RegExp(`${CARD}|CASH(?!IER|EW)|^CARD|GIFTCARD|^MC$|PAYMENT|PAID|CHARGED|(?:APPLE|GOOGLE)PAY|PAYPAL`),
  ],
  ['charge', /^(?:FUEL|GAS|SALE|PURCHASE|PARKING|TRANSACTION|CHARGE)?(?:AMOUNT|AMT|SALE|PURCHASE|FEE|FARE)$/],
];

/** Digits that OCR reads in place of a letter: "T0TAL". */
const LETTERS_BY_DIGIT: Record<string, string> = { 0: 'O', 1: 'L', 4: 'A', 5: 'S', 8: 'B' };

const ITEM_COUNT = /\d+\s*ITEMS?/;
/** Another column of the row: "GALLONS 10.214  TOTAL". */
const COLUMN_BEFORE_TOTAL = /.*\d(?=.*TOTAL)/;

export function getAmountRole(label: string): AmountRole {
  const letters = label
    .replace(ITEM_COUNT, '')
    .replace(/T[O0]TA[1!|\]]/, 'TOTAL')
    .replace(/(?<=[A-Z])\d(?=[A-Z])/g, (digit) => LETTERS_BY_DIGIT[digit] ?? digit)
    .replace(COLUMN_BEFORE_TOTAL, '')
    .replace(/[^A-Z]/g, '')
    .replace(/(?:USD|CAD|EUR|GBP)$/, '');
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0] ?? 'item';
}
