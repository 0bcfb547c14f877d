import { beforeEach, describe, expect, test, vi } from 'vitest';

import { CALENDAR_FIELDS, type CalendarField } from '@/lib/booking';
import type { BookingInput } from '@/lib/booking-input';
import { PERSONAL_CALENDAR, SHARED_CALENDAR } from '@dev/stand-ins/simulated-calendar';
import { addEntry, addVenue, buildBookingInput, buildVenueInput, changeBooking } from '@test/factories';
import { createTestContext, type TestContext } from '@test/test-context';
import { addPinnedBooking, chooseCalendar } from '@test/travel-factories';

import { setBookingStatus } from '../bookings/booking-status';
import { deleteBooking } from '../bookings/delete-booking';
import { createBooking } from '../bookings/save-booking';
import { editVenue } from '../venues';
import { exportBooking, getExportStatus, moveUpcomingToCalendar } from './booking-export';
import { syncCalendar } from './sync-calendar';

const WEDDING = { title: 'Lee wedding', notes: 'Black tie', payCents: 77_700 };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  return () => vi.restoreAllMocks();
});

async function listSyncedEvents() {
  await syncCalendar(context);
  return context.ports.deviceCalendar.events;
}

/** Exports every field to the personal calendar. */
async function addExportedBooking(overrides: Partial<BookingInput> = {}) {
  const choice = await chooseCalendar(context, [...CALENDAR_FIELDS]);
  const booking = await addPinnedBooking(context, { ...WEDDING, ...choice, ...overrides });
  await syncCalendar(context);
  return booking;
}

function omitField(omittedField: CalendarField): CalendarField[] {
  return CALENDAR_FIELDS.filter((field) => field !== omittedField);
}

describe('an event', () => {
  test('holds every selected field', async () => {
    await addExportedBooking();

    expect(await listSyncedEvents()).toMatchObject([
      {
        title: 'Lee wedding at The Lantern Room',
        location: 'The Lantern Room, 418 Mill Street, Portland, OR',
        notes: 'Arrive by 6:30 PM, venue time\nPay: $777\nBlack tie',
        period: {
          startsAtMs: Date.parse('2027-06-11T20:00-07:00'),
          endsAtMs: Date.parse('2027-06-11T23:00-07:00'),
        },
      },
    ]);
  });

  describe.each([
    ['title', /wedding/],
    ['venue', /Lantern|Mill Street/],
    ['times', /6:30|startsAtMs/],
    ['pay', /\$777/],
    ['notes', /Black tie/],
  ] as const)('without the %s', (field, pattern) => {
    test('never holds it', async () => {
      await addExportedBooking({ calendarFields: omitField(field) });

      expect(JSON.stringify((await listSyncedEvents())[0])).not.toMatch(pattern);
    });

    test('loses it when it is unchecked later, also for a past gig', async () => {
      const booking = await addExportedBooking({ date: '2026-03-01' });

      await changeBooking(context, booking, { calendarFields: omitField(field) });

      expect(JSON.stringify((await listSyncedEvents())[0])).not.toMatch(pattern);
    });
  });

  test('drops a typed title that names the venue when the venue is off', async () => {
    await addExportedBooking({ title: 'Lantern Room residency', calendarFields: omitField('venue') });

    expect(await listSyncedEvents()).toMatchObject([{ title: 'Gig' }]);
  });

  test.each([
    [
      'is all day when times are off',
      { calendarFields: omitField('times') },
      { isAllDay: true, date: '2027-06-11' },
    ],
    [
      'is all day for a gig without times',
      { arrivalTime: null, startTime: null, endTime: null },
      { isAllDay: true },
    ],
    [
      'ends the next day for an overnight gig',
      { endTime: '01:00' },
      { endsAtMs: Date.parse('2027-06-12T01:00-07:00') },
    ],
    [
      'lasts two hours without an end time',
      { endTime: null },
      { endsAtMs: Date.parse('2027-06-11T22:00-07:00') },
    ],
  ])('%s', async (_, overrides, expectedPeriod) => {
    await addExportedBooking(overrides);

    expect(await listSyncedEvents()).toMatchObject([{ period: expectedPeriod }]);
  });

  test('at 7:00 PM in Austin is at 8:00 PM in Atlanta', async () => {
    await addPinnedBooking(
      context,
      { ...(await chooseCalendar(context)), startTime: '19:00' },
      { timeZone: 'America/Chicago' },
    );

    expect(await listSyncedEvents()).toMatchObject([
      { period: { startsAtMs: Date.parse('2027-06-11T20:00-04:00'), timeZone: 'America/Chicago' } },
    ]);
  });
});

describe('the calendar', () => {
  test('keeps the same event through an edit', async () => {
    const booking = await addExportedBooking();
    const createSpy = vi.spyOn(context.ports.deviceCalendar, 'createEvent');

    await changeBooking(context, booking, { title: 'Kim wedding', date: '2027-07-03' });

    expect(await listSyncedEvents()).toMatchObject([{ title: 'Kim wedding at The Lantern Room' }]);
    expect(createSpy).not.toHaveBeenCalled();
  });

  test('follows a renamed venue', async () => {
    const { venue } = await addExportedBooking();

    await editVenue(context, venue.id, buildVenueInput({ name: 'Harbor Hall', address: venue.address }));

    expect(await listSyncedEvents()).toMatchObject([{ title: 'Lee wedding at Harbor Hall' }]);
  });

  test('is not read after an unrelated write', async () => {
    await addExportedBooking();
    const readSpy = vi.spyOn(context.ports.deviceCalendar, 'getEvent');

    await addEntry(context);
    await syncCalendar(context);

    expect(readSpy).not.toHaveBeenCalled();
  });

  test('loses a cancelled gig', async () => {
    await setBookingStatus(context, (await addExportedBooking()).id, 'cancelled');

    expect(await listSyncedEvents()).toEqual([]);
  });

  test('regains an un-cancelled gig', async () => {
    const { id } = await addExportedBooking();
    await setBookingStatus(context, id, 'cancelled');
    await syncCalendar(context);

    await setBookingStatus(context, id, 'booked');

    expect(await listSyncedEvents()).toHaveLength(1);
  });

  test('keeps a completed gig', async () => {
    await setBookingStatus(context, (await addExportedBooking()).id, 'completed');

    expect(await listSyncedEvents()).toHaveLength(1);
  });

  test('loses a gig that was deleted while access was off', async () => {
    const { permission } = context.ports.deviceCalendar;
    const { id } = await addExportedBooking();
    permission.status = 'denied';
    await deleteBooking(context, id);
    await syncCalendar(context);

    permission.status = 'granted';

    expect(await listSyncedEvents()).toEqual([]);
  });

  test('loses a gig that moves to another calendar', async () => {
    const { id } = await addExportedBooking();

    await exportBooking(context, id, await chooseCalendar(context, ['times'], SHARED_CALENDAR));

    expect(await listSyncedEvents()).toMatchObject([{ systemCalendarId: SHARED_CALENDAR.systemId }]);
  });

  test('regains an event that was deleted by hand on the next export', async () => {
    const { id, calendarId, calendarFields } = await addExportedBooking();
    context.ports.deviceCalendar.events = [];

    await exportBooking(context, id, { calendarId, calendarFields });

    expect(await listSyncedEvents()).toHaveLength(1);
  });

  test('gets the later gigs of a series', async () => {
    const input = buildBookingInput({ venueId: (await addVenue(context)).id });
    const id = await createBooking(context, input, { frequency: 'weekly', count: 4 });

    await exportBooking(context, id, await chooseCalendar(context), 'following');

    expect(await listSyncedEvents()).toHaveLength(4);
  });

  test('gets two events for two identical gigs', async () => {
    await addExportedBooking();
    await addExportedBooking();

    expect(await listSyncedEvents()).toHaveLength(2);
  });

  test('refusing an update is reported to the user', async () => {
    const { id, calendarId } = await addExportedBooking();
    vi.spyOn(console, 'warn').mockReturnValue();
    vi.spyOn(context.ports.deviceCalendar, 'updateEvent').mockRejectedValue(new Error('Read-only.'));

    await expect(exportBooking(context, id, { calendarId, calendarFields: [] })).rejects.toThrow(
      'didn’t accept',
    );
  });
});

describe('on another phone', () => {
  const RESTORED = { calendarId: 'chosen-on-the-previous-phone' };

  test('a restored gig is written to no calendar', async () => {
    const booking = await addExportedBooking(RESTORED);

    expect(await listSyncedEvents()).toEqual([]);
    expect(await getExportStatus(context, booking)).toBe('blocked');
  });

  test('a different calendar with the same system id is not written to', async () => {
    const familyCalendar = { ...PERSONAL_CALENDAR, title: 'Family' };
    vi.spyOn(context.ports.deviceCalendar, 'listWritableCalendars').mockResolvedValue([familyCalendar]);

    await addExportedBooking();

    expect(await listSyncedEvents()).toEqual([]);
  });

  test('an unrelated event with the same id is not deleted', async () => {
    const { deviceCalendar } = context.ports;
    const { id } = await addExportedBooking();
    deviceCalendar.events = [
      { ...deviceCalendar.events[0]!, title: 'Dentist', period: { isAllDay: true, date: '2027-08-02' } },
    ];

    await deleteBooking(context, id);

    expect(await listSyncedEvents()).toMatchObject([{ title: 'Dentist' }]);
  });

  test('the event that the previous phone wrote is not duplicated', async () => {
    await addExportedBooking();
    const syncedEvents = context.ports.deviceCalendar.events;
    context = await createTestContext();
    context.ports.deviceCalendar.events = syncedEvents;

    await addExportedBooking();

    expect(await listSyncedEvents()).toHaveLength(1);
  });

  test('moved gigs take along no field that the new choice leaves out', async () => {
    await addExportedBooking(RESTORED);

    await moveUpcomingToCalendar(
      context,
      RESTORED.calendarId,
      await chooseCalendar(context, ['title'], SHARED_CALENDAR),
    );

    expect(await listSyncedEvents()).toMatchObject([{ title: 'Lee wedding', location: '', notes: '' }]);
  });
});
