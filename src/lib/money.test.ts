import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  calculateShareCents,
  describeAmountError,
  formatAmountInput,
  MAX_AMOUNT_CENTS,
  parseAmountCents,
  parsePercentBasisPoints,
} from './money';

describe('parseAmountCents', () => {
  test.each([
    ['500', 50_000],
    ['500.5', 50_050],
    ['500.', 50_000],
    ['.5', 50],
    ['0', 0],
    ['19.99', 1_999],
    ['$1,250.00', 125_000],
    ['CA$ 40', 4_000],
    ['1,250', 125_000],
    ['1 250,50', 125_050],
    ['1\u202f250,50 €', 125_050],
    ['1’250.50', 125_050],
    ['12,5', 1_250],
    ['1.355,90€', 135_590],
    ['1.250.000', 125_000_000],
    ['₹1,25,000', 12_500_000],
    [' 75 ', 7_500],
    ['$1,250.00 USD', 125_000],
    ['CHF 80', 8_000],
    ['450 kr', 45_000],
    ['１，２５０', 125_000],
    ['\u200e$40.00\u200b', 4_000],
    ['10,000,000', MAX_AMOUNT_CENTS],
  ])('reads %j as %i cents', (text, expectedCents) => {
    expect(parseAmountCents(text)).toBe(expectedCents);
  });

  test.each([
    '',
    '$',
    '.',
    'abc',
    '-5',
    '1e3',
    '1.250',
    '0,500',
    '1,2,3',
    '12 34',
    '5$5',
    '2k',
    '5²',
    '10,000,000.01',
  ])('rejects %j', (text) => {
    expect(parseAmountCents(text)).toBeNull();
  });

  test('reads back every amount that a field displays', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }), (amountCents) => {
        expect(parseAmountCents(formatAmountInput(amountCents))).toBe(amountCents);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['-5', 'Enter it without a minus sign.'],
  ['10000001', 'Amounts go up to 10,000,000.'],
  ['five', 'Enter an amount, like 250 or 1,250.50.'],
])('describeAmountError names the cause for %j', (text, expectedMessage) => {
  expect(describeAmountError(text)).toBe(expectedMessage);
});

test.each([
  ['20', 2_000],
  ['12.5%', 1_250],
  ['33,33 %', 3_333],
  ['100', 10_000],
  ['100.01', null],
  ['-1', null],
])('parsePercentBasisPoints reads %j as %j', (text, expectedBasisPoints) => {
  expect(parsePercentBasisPoints(text)).toBe(expectedBasisPoints);
});

describe('calculateShareCents', () => {
  test('rounds half a cent up', () => {
    expect(calculateShareCents(10_050, 100)).toBe(101);
  });

  test('gives a refund the opposite share of its payment', () => {
    expect(calculateShareCents(-10_050, 100)).toBe(-101);
  });
});
