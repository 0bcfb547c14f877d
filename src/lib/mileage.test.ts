import { expect, test } from 'vitest';

import { calculateMileageCents, isMileageRateMissing, mergeMileageRates } from './mileage';

const STANDARD_RATES = mergeMileageRates([]);

test.each([
  ['2020-03-01', 5_750],
  ['2021-03-01', 5_600],
  ['2022-06-30', 5_850],
  ['2022-07-01', 6_250],
  ['2023-03-01', 6_550],
  ['2024-03-01', 6_700],
  ['2025-03-01', 7_000],
  ['2026-06-30', 7_250],
  ['2026-07-01', 7_600],
  ['2027-03-01', 7_600],
])('values 100 miles on %s at %i cents', (date, expected) => {
  expect(calculateMileageCents({ date, distanceMiles: 100 }, STANDARD_RATES)).toBe(expected);
});

test('reports a year that has no rate', () => {
  expect(isMileageRateMissing('2027-03-01', STANDARD_RATES)).toBe(true);
});

test('applies a custom rate from its start date', () => {
  const rates = mergeMileageRates([{ startDate: '2027-01-01', tenthCentsPerMile: 785 }]);

  expect(calculateMileageCents({ date: '2027-01-01', distanceMiles: 1 }, rates)).toBe(79);
});
