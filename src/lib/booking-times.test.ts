import { describe, expect, test } from 'vitest';

import { areBookingsOverlapping, type BookingTimes, calculateInstants } from './booking-times';

function buildScheduledBooking(overrides: Partial<BookingTimes>) {
  const times = {
    date: '2027-06-11',
    arrivalTime: null,
    startTime: null,
    endTime: null,
    timeZone: 'America/Chicago',
    ...overrides,
  };
  return { ...times, ...calculateInstants(times) };
}

describe('calculateInstants', () => {
  test('makes 7:00 PM in Austin 8:00 PM in Atlanta', () => {
    expect(buildScheduledBooking({ startTime: '19:00' }).startsAtMs).toBe(
      Date.parse('2027-06-11T20:00-04:00'),
    );
  });

  test.each(['01:00', '21:00'])('puts an end of %s on the day after a start of 21:00', (endTime) => {
    expect(buildScheduledBooking({ startTime: '21:00', endTime }).endsAtMs).toBe(
      Date.parse(`2027-06-12T${endTime}-05:00`),
    );
  });

  test('puts an arrival of 23:30 on the day before a start of 00:30', () => {
    expect(buildScheduledBooking({ arrivalTime: '23:30', startTime: '00:30' }).arrivesAtMs).toBe(
      Date.parse('2027-06-10T23:30-05:00'),
    );
  });

  test('runs past midnight for a start of 23:30 without an end', () => {
    expect(buildScheduledBooking({ startTime: '23:30' }).endsAtMs).toBe(Date.parse('2027-06-12T01:30-05:00'));
  });

  test('spans the whole day when there are no times', () => {
    expect(buildScheduledBooking({})).toMatchObject({
      startsAtMs: Date.parse('2027-06-11T00:00-05:00'),
      endsAtMs: Date.parse('2027-06-12T00:00-05:00'),
    });
  });
});

describe('areBookingsOverlapping', () => {
  const lateShow = buildScheduledBooking({ arrivalTime: '20:00', startTime: '21:00', endTime: '01:00' });

  test.each([
    ['an end after the other’s arrival', { startTime: '17:00', endTime: '20:30' }, true],
    ['an end at the other’s arrival', { startTime: '17:00', endTime: '20:00' }, false],
    ['a start after midnight', { date: '2027-06-12', startTime: '00:30' }, true],
    ['no times on the same day', {}, false],
  ])('with %s is %j: %s', (_, times, expected) => {
    expect(areBookingsOverlapping(lateShow, buildScheduledBooking(times))).toBe(expected);
  });
});
