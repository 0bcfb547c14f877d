import { expect, test } from 'vitest';

import { US_LOCALE } from '@test/fakes/device';

import { createFormatter, type FormatOptions } from './formatter';

const AUSTIN_SHOW = {
  startTime: '19:00',
  endTime: '22:00',
  timeZone: 'America/Chicago',
  startsAtMs: Date.parse('2027-06-11T19:00-05:00'),
};

function buildFormatter(overrides: Partial<FormatOptions> = {}) {
  return createFormatter({
    ...US_LOCALE,
    isPrivacyModeOn: false,
    deviceTimeZone: 'America/Chicago',
    ...overrides,
  });
}

test.each([
  [60_000, '$600'],
  [-3_248, '−$32.48'],
  [123_456_789, '$1,234,567.89'],
])('formats %i cents as %s', (amountCents, expected) => {
  expect(buildFormatter().formatAmount(amountCents)).toBe(expected);
});

test('masks an amount and its sign in privacy mode', () => {
  expect(buildFormatter({ isPrivacyModeOn: true }).formatSignedAmount(-5_000)).toBe('••••');
});

test('adds the zone to venue time when the phone is elsewhere', () => {
  expect(buildFormatter({ deviceTimeZone: 'America/New_York' }).formatBookingTimes(AUSTIN_SHOW)).toBe(
    '7:00–10:00 PM CDT',
  );
});

test('omits the zone when the phone’s clock agrees with the venue’s', () => {
  expect(buildFormatter({ deviceTimeZone: 'America/Winnipeg' }).formatBookingTimes(AUSTIN_SHOW)).toBe(
    '7:00–10:00 PM',
  );
});

test('converts miles for display', () => {
  expect(buildFormatter({ distanceUnit: 'kilometers' }).formatDistance(10)).toBe('16.1 km');
});

test('converts Fahrenheit for display', () => {
  expect(buildFormatter({ temperatureUnit: 'celsius' }).formatTemperature(71)).toBe('22°C');
});
