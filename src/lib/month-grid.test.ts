import { expect, test } from 'vitest';

import { buildMonthGrid } from './month-grid';

test.each([
  ['Sunday', 0, 2],
  ['Monday', 1, 1],
  ['Saturday', 6, 3],
])('positions Tuesday, June 1 in a week that starts on %s', (_, firstWeekday, expectedIndex) => {
  expect(buildMonthGrid('2027-06', firstWeekday)[0]?.indexOf('2027-06-01')).toBe(expectedIndex);
});

test('includes a leap day', () => {
  expect(buildMonthGrid('2028-02', 0).flat().filter(Boolean)).toHaveLength(29);
});
