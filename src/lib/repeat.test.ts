import { expect, test } from 'vitest';

import { listRepeatDates } from './repeat';

test.each([
  ['weekly', '2027-12-24', ['2027-12-24', '2027-12-31', '2028-01-07']],
  ['biweekly', '2027-06-11', ['2027-06-11', '2027-06-25', '2027-07-09']],
  ['monthly', '2027-06-11', ['2027-06-11', '2027-07-09', '2027-08-13']],
] as const)('repeats %s from %s', (frequency, firstDate, expected) => {
  expect(listRepeatDates(firstDate, { frequency, count: 3 })).toEqual(expected);
});

test('repeats a fifth Friday on the last Friday of a month that has four', () => {
  expect(listRepeatDates('2027-07-30', { frequency: 'monthly', count: 2 })).toEqual([
    '2027-07-30',
    '2027-08-27',
  ]);
});
