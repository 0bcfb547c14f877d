import { expect, test } from 'vitest';

import { selectRetainedSnapshots } from './retention';

const NOW_MS = Date.parse('2027-03-31T12:00Z');
const LATEST_FIVE = ['03-31T05', '03-31T04', '03-31T03', '03-31T02', '03-31T01'];

function selectRetainedHours(newestFirst: string[]): string[] {
  const snapshots = newestFirst.map((hour) => ({ hour, createdAt: new Date(`2027-${hour}:00Z`) }));
  return selectRetainedSnapshots(snapshots, NOW_MS).map(({ hour }) => hour);
}

test('drops the sixth snapshot of a day', () => {
  expect(selectRetainedHours([...LATEST_FIVE, '03-31T00'])).toEqual(LATEST_FIVE);
});

test('keeps the last snapshot of each earlier day', () => {
  expect(selectRetainedHours([...LATEST_FIVE, '03-30T23', '03-30T08', '03-20T10', '03-20T09'])).toEqual([
    ...LATEST_FIVE,
    '03-30T23',
    '03-20T10',
  ]);
});

test('drops a daily snapshot after 30 days', () => {
  expect(selectRetainedHours([...LATEST_FIVE, '03-01T13', '02-28T13'])).toEqual([...LATEST_FIVE, '03-01T13']);
});

test('keeps the latest five however old they are', () => {
  const hours = ['01-05T00', '01-04T00', '01-03T00', '01-02T00', '01-01T00'];

  expect(selectRetainedHours(hours)).toEqual(hours);
});
