import { beforeEach, describe, expect, test, vi } from 'vitest';

import type { Reminder } from '@/lib/reminders/reminder';
import { addBooking, addBookingPayment, addVenue, buildBookingInput, changeBooking } from '@test/factories';
import { addInvoice, addSentInvoice } from '@test/invoice-factories';
import { createTestContext, type TestContext } from '@test/test-context';
import { addPinnedBooking, changeVenue } from '@test/travel-factories';

import { setBookingStatus } from '../bookings/booking-status';
import { deleteBooking } from '../bookings/delete-booking';
import { createBooking } from '../bookings/save-booking';
import { setOutreachReminder } from '../outreach';
import { startReminderJob } from './reminder-job';
import { syncReminders } from './sync-reminders';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  return () => vi.restoreAllMocks();
});

async function listSyncedReminders(): Promise<Reminder[]> {
  await syncReminders(context);
  return context.ports.notifier.listReminders();
}

async function findSyncedReminder(kind: Reminder['kind']) {
  return (await listSyncedReminders()).find((reminder) => reminder.kind === kind);
}

async function listSyncedKinds() {
  return (await listSyncedReminders()).map((reminder) => reminder.kind);
}

describe('the day-of reminder', () => {
  test.each([
    ['an evening gig', { arrivalTime: '18:30' }, '2027-06-19T09:00-07:00', 'Tonight'],
    ['a gig without times', { startTime: null, endTime: null }, '2027-06-19T09:00-07:00', 'Today'],
    ['a brunch', { arrivalTime: '10:00', startTime: '11:00' }, '2027-06-19T08:00-07:00', 'Today'],
    ['an early gig', { startTime: '07:30' }, '2027-06-18T18:00-07:00', 'Tomorrow'],
    ['a start after midnight', { startTime: '00:30' }, '2027-06-18T18:00-07:00', 'Tonight'],
    [
      'an arrival on the day before',
      { arrivalTime: '23:30', startTime: '00:30' },
      '2027-06-18T09:00-07:00',
      'Tonight',
    ],
    ['the day that daylight saving ends', { date: '2027-11-07' }, '2027-11-07T09:00-08:00', 'Tonight'],
  ])('of %s fires before the user must go', async (_, times, expectedInstant, expectedDayLabel) => {
    await addBooking(context, times);

    expect(await findSyncedReminder('dayOf')).toMatchObject({
      firesAtMs: Date.parse(expectedInstant),
      title: `${expectedDayLabel}: The Lantern Room`,
    });
  });

  test('follows the clock of a venue in another time zone', async () => {
    await addPinnedBooking(context, { date: '2027-06-19' }, { timeZone: 'America/Chicago' });

    expect(await findSyncedReminder('dayOf')).toMatchObject({
      firesAtMs: Date.parse('2027-06-19T09:00-05:00'),
      body: '8:00–11:00 PM CDT · arrive 6:30 PM CDT',
    });
  });
});

describe('the arrival reminder', () => {
  test.each([
    ['the arrival', { arrivalTime: '18:30' }, '2027-06-19T17:30-07:00'],
    ['the start of a gig without an arrival', {}, '2027-06-19T19:00-07:00'],
    ['an arrival on the day before', { arrivalTime: '23:30', startTime: '00:30' }, '2027-06-18T22:30-07:00'],
  ])('fires an hour before %s', async (_, times, expectedInstant) => {
    await addBooking(context, times);

    expect((await findSyncedReminder('arrival'))?.firesAtMs).toBe(Date.parse(expectedInstant));
  });

  test('is absent for a gig without times', async () => {
    await addBooking(context, { startTime: null, endTime: null });

    expect(await listSyncedKinds()).toEqual(['dayOf', 'wrapUp']);
  });

  test('replaces a leave-now alert that has no estimate', async () => {
    await addBooking(context, { reminderKinds: ['leaveNow'] });

    expect(await listSyncedKinds()).toEqual(['arrival']);
  });

  test('notes that location is off', async () => {
    context.ports.locator.permission.status = 'denied';
    await addBooking(context);

    expect((await findSyncedReminder('arrival'))?.body).toContain('Location off');
  });
});

describe('the wrap-up reminder', () => {
  test.each([
    ['an evening gig', {}, '2027-06-20T10:00-07:00'],
    ['an overnight gig', { startTime: '21:00', endTime: '01:00' }, '2027-06-20T10:00-07:00'],
    ['a gig after midnight', { startTime: '00:30', endTime: '03:00' }, '2027-06-19T10:00-07:00'],
    ['a breakfast gig', { startTime: '08:00', endTime: '09:30' }, '2027-06-20T10:00-07:00'],
    ['a gig without times', { startTime: null, endTime: null }, '2027-06-20T10:00-07:00'],
    ['the night that daylight saving starts', { date: '2028-03-11' }, '2028-03-12T10:00-07:00'],
  ])('of %s fires the next morning', async (_, times, expectedInstant) => {
    await addBooking(context, times);

    expect((await findSyncedReminder('wrapUp'))?.firesAtMs).toBe(Date.parse(expectedInstant));
  });

  test('is the only one left after the gig has ended', async () => {
    await addBooking(context);
    context.ports.device.nowMs = Date.parse('2027-06-20T08:00-07:00');

    expect(await listSyncedKinds()).toEqual(['wrapUp']);
  });
});

describe('outreach reminders', () => {
  async function addFollowUp() {
    const venue = await addVenue(context);
    await setOutreachReminder(context, venue.id, '2027-06-18');
    return venue;
  }

  test('fire in the morning where the phone is', async () => {
    const venue = await addFollowUp();
    context.ports.device.timeZone = 'America/New_York';

    expect(await listSyncedReminders()).toMatchObject([
      { recordId: venue.id, firesAtMs: Date.parse('2027-06-18T09:00-04:00') },
    ]);
  });

  test('need Premium', async () => {
    await addFollowUp();
    context.tierStore.setState({ tier: 'free' });

    expect(await listSyncedReminders()).toEqual([]);
  });

  test('skip an archived venue', async () => {
    await changeVenue(context, (await addFollowUp()).id, { isArchived: true });

    expect(await listSyncedReminders()).toEqual([]);
  });
});

describe('invoice reminders', () => {
  test('ask to send a draft on its reminder date', async () => {
    await addInvoice(context, await addBooking(context), { reminderDate: '2027-06-21' });

    expect(await findSyncedReminder('invoice')).toMatchObject({
      firesAtMs: Date.parse('2027-06-21T09:00-07:00'),
      title: expect.stringMatching(/^Send invoice/),
    });
  });

  test('report a sent invoice on the day after it is due', async () => {
    await addSentInvoice(context, await addBooking(context), { dueDate: '2027-07-03' });

    expect(await findSyncedReminder('invoice')).toMatchObject({
      firesAtMs: Date.parse('2027-07-04T09:00-07:00'),
      title: expect.stringMatching(/is overdue$/),
    });
  });

  test('stop once the gig is paid', async () => {
    const booking = await addBooking(context);
    await addSentInvoice(context, booking, { dueDate: '2027-07-03' });
    await syncReminders(context);

    await addBookingPayment(context, booking);

    expect(await findSyncedReminder('invoice')).toBeUndefined();
  });
});

describe('the schedule', () => {
  test('contains no amount', async () => {
    const booking = await addBooking(context, { payCents: 77_700, notes: 'They pay $777' });
    await addSentInvoice(context, booking, { dueDate: '2027-07-03' });

    const texts = (await listSyncedReminders()).map(({ title, body }) => title + body);

    expect(texts.join()).not.toMatch(/\$|777/);
  });

  test('has only the kinds that are switched on', async () => {
    await addBooking(context, { reminderKinds: ['wrapUp'] });

    expect(await listSyncedKinds()).toEqual(['wrapUp']);
  });

  test.each(['cancelled', 'completed'] as const)('drops a %s gig', async (status) => {
    const booking = await addBooking(context);
    await syncReminders(context);

    await setBookingStatus(context, booking.id, status);

    expect(await listSyncedReminders()).toEqual([]);
  });

  test('drops a deleted gig', async () => {
    const booking = await addBooking(context);
    await syncReminders(context);

    await deleteBooking(context, booking.id);

    expect(await listSyncedReminders()).toEqual([]);
  });

  test('follows a gig to its new date', async () => {
    const booking = await addBooking(context, { reminderKinds: ['dayOf'] });
    await syncReminders(context);

    await changeBooking(context, booking, { date: '2027-06-26' });

    expect(await listSyncedReminders()).toMatchObject([{ firesAtMs: Date.parse('2027-06-26T09:00-07:00') }]);
  });

  test('keeps the earliest 60 reminders of a long series', async () => {
    const input = buildBookingInput({ venueId: (await addVenue(context)).id });
    await createBooking(context, input, { frequency: 'weekly', count: 104 });

    const instants = (await listSyncedReminders()).map((reminder) => reminder.firesAtMs);

    expect(instants).toHaveLength(60);
    expect(Math.max(...instants)).toBe(Date.parse('2027-10-31T10:00-07:00'));
  });

  test('waits for the permission', async () => {
    context.ports.notifier.permission.status = 'undetermined';
    await addBooking(context);

    expect(await listSyncedReminders()).toEqual([]);
  });

  test('continues after a reminder that the phone rejects', async () => {
    await addBooking(context);
    vi.spyOn(console, 'warn').mockReturnValue();
    vi.spyOn(context.ports.notifier, 'scheduleReminder').mockRejectedValueOnce(
      new Error('The date has passed.'),
    );

    expect(await listSyncedKinds()).toEqual(['arrival', 'wrapUp']);
  });

  test('is not written again when nothing changed', async () => {
    await addBooking(context);
    await syncReminders(context);
    const scheduleSpy = vi.spyOn(context.ports.notifier, 'scheduleReminder');

    await syncReminders(context);

    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  test('is written again on foreground', async () => {
    await addBooking(context);
    await syncReminders(context);
    const scheduleSpy = vi.spyOn(context.ports.notifier, 'scheduleReminder');

    startReminderJob(context).handleEvent('foregrounded');

    await vi.waitFor(() => expect(scheduleSpy).toHaveBeenCalledTimes(3));
  });
});
