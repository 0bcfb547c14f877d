import { expect, test } from 'vitest';

import { buildCallUrl, buildDirectionsUrl, buildEmailUrl } from './links';

test.each([
  ['(503) 555-0142 ext. 2', 'tel:5035550142'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['cell: 503.555.0142', 'tel:5035550142'],
])('dials %s as %s', (phone, expected) => {
  expect(buildCallUrl(phone)).toBe(expected);
});

test('keeps an e-mail address from adding mailto parameters', () => {
  expect(buildEmailUrl('jo@example.com?subject=hi')).toBe('mailto:jo@example.com%3Fsubject%3Dhi');
});

test('encodes an address for the maps app', () => {
  expect(buildDirectionsUrl('5th & Main #2', 'android')).toBe('geo:0,0?q=5th%20%26%20Main%20%232');
});
