import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { layOutReceipt, MUSIC_SHOP_ROWS } from '@test/receipts/receipt-layout';

import { parseReceipt } from './receipt-parser';
import { type DateOrder, getDateOrder } from './receipts/date-order';
import { straightenQuads, type TextQuad } from './receipts/ocr/text-quads';
import type { TextLine } from './receipts/text-line';

const MUSIC_SHOP_LINES = layOutReceipt(MUSIC_SHOP_ROWS);
const MUSIC_SHOP_RECEIPT = { vendor: 'EASTSIDE MUSIC', date: '2027-05-27', totalCents: 3_248 };

/** " | " separates the rows of `text`. */
function parseText(text: string, dateOrder: DateOrder = 'MDY') {
  return parseReceipt(layOutReceipt(text.split(' | ')), dateOrder);
}

function rotateLine({ text, x, y, width, height }: TextLine, angleDegrees: number): TextQuad {
  const cosine = Math.cos((angleDegrees * Math.PI) / 180);
  const sine = Math.sin((angleDegrees * Math.PI) / 180);
  function rotatePoint(pointX: number, pointY: number): [number, number] {
    return [pointX * cosine - pointY * sine, pointX * sine + pointY * cosine];
  }
  return {
    text,
    topLeft: rotatePoint(x, y),
    topRight: rotatePoint(x + width, y),
    bottomLeft: rotatePoint(x, y + height),
  };
}

describe('the total', () => {
  // prettier-ignore
  test.each([
    ['with cash and change', 'Total  32.48 | Cash  40.00 | Change  7.52', 3_248],
    ['named "Balance due"', 'Subtotal  9.00 | Tax  0.72 | Balance due  9.72', 972],
    ['named "Pay this amount"', 'Pay this amount  9.72', 972],
    ['named "Net due"', 'Net due  9.72', 972],
    ['named "Charge amount"', 'Charge amount  9.72', 972],
    ['named "Bal", beside a tax without its zero', 'Tax  .72  Bal  9.72', 972],
    ['without spaces', 'SUBTOTAL9.00 | BALANCEDUE9.72', 972],
    ['of a fuel pump', 'Gallons  12.481 | Price/G  $3.459 | Fuel sale  $43.17', 4_317],
    ['beside another column', 'Gallons 12.481  Total  $43.17', 4_317],
    ['with thousands', 'Total  $1,284.00', 128_400],
    ['with a decimal comma', 'Total  1.284,50 €', 128_450],
    ['with a currency sign before a decimal comma', 'Total  €12,50', 1_250],
    ['without cents', 'Total  $20', 2_000],
    ['below its label', 'Total | $18.25', 1_825],
    ['with misread letters and digits', 'T0TA1  1O.5O', 1_050],
    ['with a count of items', 'Total (3 items)  12.00', 1_200],
    ['after a count of items', '1  Item  Total  12.00', 1_200],
    ['with a tip', 'Total  56.40 | Tip  11.00 | Total  67.40', 6_740],
    ['with a tip that only the payment includes', 'Total  6.25 | Tip  1.50 | Visa  7.75', 775],
    ['with a charged gratuity', 'Total  100.00 | Gratuity 18%  18.00 | Amount due  118.00', 11_800],
    ['with a blank tip line', 'Amount  23.65 | Tip  ______ | Total  ______', 2_365],
    ['with suggested tips in rows', 'Total  40.00 | 18% Tip 7.20  Total 47.20 | 20% Tip 8.00  Total 48.00', 4_000],
    ['with suggested tips in columns', 'Total  40.00 | 18%  20%  22% | Tip  7.20  8.00  8.80 | Total  47.20  48.00  48.80', 4_000],
    ['with suggested tips above their totals', 'Total  40.00 | 18% Tip  7.20 | Total  47.20 | 20% Tip  8.00 | Total  48.00', 4_000],
    ['after a coupon', 'Total  50.00 | Coupon  -5.00 | Balance due  45.00', 4_500],
    ['after rounding', 'Total  16.31 | Rounding  -0.01 | Total  16.30', 1_630],
    ['without cash back', 'Total  23.10 | Cash back  20.00 | Total purchase  43.10', 2_310],
    ['before a deposit', 'Total  186.50 | Deposit paid  -50.00 | Balance due  136.50', 18_650],
    ['before a bare deposit', 'Total  412.66 | Deposit  200.00 | Amount due  212.66', 41_266],
    ['paid in two parts', 'Total  50.25 | Gift card  10.00 | Visa  40.25', 5_025],
    ['of a settled hotel bill', 'Total charges  241.82 | Visa  -241.82 | Balance due  0.00', 24_182],
    ['beside other totals', 'Total  18.74 | Total savings  21.50 | Total tax  0.47 | Total points  120.00', 1_874],
    ['above a tax summary', 'Total  83.00 | Tax summary | Total  78.30  4.70', 8_300],
    ['from cash and change when its own row is lost', 'Cash  40.00 | Change  7.52', 3_248],
    ['from the sum when its label is unknown', 'Subtotal  30.00 | Tax  2.48 | To go  32.48', 3_248],
    ['when the cash equals the subtotal plus the total', 'Subtotal  5.00 | Total  5.00 | Cash  10.00', 500],
    ['from the sum and the card when its own row is misread', 'Subtotal  30.00 | Tax  2.48 | Total  82.48 | Visa  32.48', 3_248],
  ])('is read %s', (_, text, expectedCents) => {
    expect(parseText(text).totalCents).toBe(expectedCents);
  });

  test.each([
    ['only items are legible', 'Strings  17.98 | Picks  5.99'],
    ['only the subtotal is legible', 'Subtotal  30.00 | Total'],
    ['only the cash is legible', 'Total | Cash  40.00'],
    ['the sum with a tip is lost', 'Amount  56.40 | Tip  11.00 | Total'],
    ['it differs from the card by one digit', 'Total  82.48 | Visa  32.48'],
    ['its label is level with the tax', 'Subtotal | Tax  30.00 | Total  2.48 | Thank you  32.48'],
    ['the purchase was free', 'Member credit  -12.00 | Total  $0.00'],
    ['two totals disagree', 'Total  12.10 | Total  47.95'],
    ['the receipt is a refund', 'Total  -$37.79 | Visa  -37.79'],
  ])('is null when %s', (_, text) => {
    expect(parseText(text).totalCents).toBeNull();
  });
});

describe('the date', () => {
  test.each([
    '3/4/27',
    '03-04-2027',
    '2027-03-04',
    'March 4th, 2027',
    '4 Mar 2027',
    "Mar04'27 01:13AM",
    'Mar04´27',
    'Table 12 Mar 4, 2027',
    'DATE03/04/2712:45',
    'CHECK441703/04/27',
    'O3/O4/2O27',
    'Drive thru 03/04/27',
    'Return by 06/02/27 | 03/04/27',
    'Coupon expires on | 06/02/27 | 03/04/27',
    'Due date: 04/03/27 | Invoice date: 03/04/27',
    'Arrival 03/02/27 | 03/03/27 Room | Departure 03/04/27',
  ])('is read from "%s"', (text) => {
    expect(parseText(text).date).toBe('2027-03-04');
  });

  test('follows the date order when it is ambiguous', () => {
    expect(parseText('03/04/27', 'DMY').date).toBe('2027-04-03');
  });

  test('is read the other way round when the date order makes it impossible', () => {
    expect(parseText('25/12/2026', 'MDY').date).toBe('2026-12-25');
  });

  test.each(['02/30/2027', '503-555-0142', 'Version 2.4.11', 'Exp 04/29', 'Jun 11 12:45'])(
    'is null for "%s"',
    (text) => {
      expect(parseText(text).date).toBeNull();
    },
  );

  test.each([
    ['en-US', 'MDY'],
    ['en-GB', 'DMY'],
    ['ja-JP', 'YMD'],
  ])('order of %s is %s', (languageTag, expectedOrder) => {
    expect(getDateOrder(languageTag)).toBe(expectedOrder);
  });
});

describe('the vendor', () => {
  test.each([
    ['*** CUSTOMER COPY *** | Luna Taquería | 905 Mission St', 'Luna Taquería'],
    ['Welcome to Timberline Fuel! | 4410 Sandy Blvd', 'Timberline Fuel'],
    ['Burger Barn #3381 | Operated by KLM Foods LLC', 'Burger Barn'],
    ['Fresh every day | !Valley Foods | 2300 Highway 99', 'Valley Foods'],
    ['Hilltop Auto & | Tire | 6200 Route 14', 'Hilltop Auto & Tire'],
    ['Fret Doctor  INVOICE | 19 Alder Way', 'Fret Doctor'],
    ["Bill's Guitars | 19 Alder Way", "Bill's Guitars"],
    ['5th Street Deli | 19 Alder Way', '5th Street Deli'],
    ['SALES DRAFT | Dine-In | Luna Taquería', 'Luna Taquería'],
    ['Salem, OR | Fret Doctor | 19 Alder Way', 'Fret Doctor'],
    ['Fret Doctor  TM | 19 Alder Way', 'Fret Doctor'],
    ['!VALLEY | !FOODS | 2300 Highway 99 | Milk | Eggs', 'VALLEY FOODS'],
    ['Buy one shake and | get another free | Expires in 30 days | Burger Barn | 19 Alder Way', 'Burger Barn'],
    ['Burger Barn | Take our survey | Get a free shake | 19 Alder Way', 'Burger Barn'],
    ['Thank you for | choosing Timberline Fuel', 'Timberline Fuel'],
    ['Play more. Spend less. | 19 Alder Way', null],
    ['1801 Broadway | Ear plugs | Thank you for shopping at Corner Drug', 'Corner Drug'],
    ['1801 Broadway | Nashville | Thank you for shopping with us', null],
  ])('of "%s" is %s', (text, expectedVendor) => {
    expect(parseText(text).vendor).toBe(expectedVendor);
  });
});

describe('lines', () => {
  test('are read in any order', () => {
    expect(parseReceipt([...MUSIC_SHOP_LINES].reverse(), 'MDY')).toEqual(MUSIC_SHOP_RECEIPT);
  });

  test('of a tilted scan are paired with their amounts', () => {
    const lines = MUSIC_SHOP_LINES.map((line) => ({
      ...line,
      y: line.y + 0.028 * (line.x + line.width / 2),
    }));

    expect(parseReceipt(lines, 'MDY')).toEqual(MUSIC_SHOP_RECEIPT);
  });

  test.each([12, 90, 180])('from a photo that is turned by %i degrees are straightened', (angleDegrees) => {
    const quads = MUSIC_SHOP_LINES.map((line) => rotateLine(line, angleDegrees));

    expect(parseReceipt(straightenQuads(quads), 'MDY')).toEqual(MUSIC_SHOP_RECEIPT);
  });

  test('can be absent', () => {
    expect(parseReceipt([], 'MDY')).toEqual({ vendor: null, date: null, totalCents: null });
  });

  test('of any text and position never give a total below one cent', () => {
    const token = fc.oneof(
      fc.constantFrom('Total', 'Tip', 'Cash', 'Change', '0.00', '9.99', '-20.00', '18%'),
      fc.string(),
    );
    const text = fc.array(token).map((tokens) => tokens.join(' '));
    const line = fc.record({ text, x: fc.nat(800), y: fc.nat(800), width: fc.nat(400), height: fc.nat(60) });

    fc.assert(
      fc.property(fc.array(line), (lines) => (parseReceipt(lines, 'MDY').totalCents ?? 1) >= 1),
      { seed: 1 },
    );
  });
});
