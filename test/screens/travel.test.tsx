import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { HOUR_MS } from '@/lib/calendar-date';
import { syncReminders } from '@/services/reminders/sync-reminders';
import { refreshTravel } from '@/services/travel/travel-job';
import { SHARED_CALENDAR } from '@dev/stand-ins/simulated-calendar';
import { addBooking, addVenue } from '@test/factories';
import { SYSTEM_SETTINGS_URL } from '@test/fakes/external-apps';
import { type FakeServer, startInProcessServer } from '@test/fakes/server';
import { createTestContext, type TestContext } from '@test/test-context';
import { addPinnedBooking, setDriveReply, setWeatherReply } from '@test/travel-factories';

import { advanceTime, expectLabel, expectText, renderApp, tapControl, typeText } from './render-app';

let server: FakeServer;
let context: TestContext;

beforeEach(async () => {
  server = startInProcessServer();
  setDriveReply(server);
  setWeatherReply(server);
  context = await createTestContext({ serverUrl: server.url });
});

afterEach(() => server.stopServer());

async function openBookingForm() {
  await renderApp(context, `/bookings/new?venueId=${(await addVenue(context)).id}&date=2027-06-19`);
}

async function listReminderKinds() {
  return (await context.ports.notifier.listReminders()).map((reminder) => reminder.kind);
}

describe('an outdoor gig tomorrow', () => {
  function addOutdoorBooking() {
    return addPinnedBooking(context, { date: '2027-06-12', outdoorOverride: true });
  }

  test('shows the temperature and rain chance at its start', async () => {
    await renderApp(context, `/bookings/${(await addOutdoorBooking()).id}`);

    await expectText('71°F');
    await expectText('20% chance of rain');
  });

  test('shows the cached forecast and its age offline', async () => {
    const booking = await addOutdoorBooking();
    await refreshTravel(context);
    context.ports.device.nowMs += 3 * HOUR_MS;
    server.failure = 'timeout';

    await renderApp(context, `/bookings/${booking.id}`);

    await expectText('71°F');
    await expectText('3 hr ago');
  });

  test('is unavailable while the server refuses, until Retry succeeds', async () => {
    server.failure = 'unauthorized';
    await renderApp(context, `/bookings/${(await addOutdoorBooking()).id}`);
    await expectText('Unavailable');
    await expectText('Forecast not yet available');

    server.failure = null;
    await tapControl('Retry');

    await expectText('71°F');
    await expectText('6:09 PM');
  });
});

describe('leave by', () => {
  test('appears on Home, with its alert, once location is turned on', async () => {
    context.ports.locator.permission.status = 'undetermined';
    await addPinnedBooking(context);
    await renderApp(context);

    await tapControl(/Location off/);
    await tapControl('Continue');

    await expectText('Leave by 6:09 PM');
    await expectText('without traffic · just now');
    expect(await listReminderKinds()).toContain('leaveNow');
  });
});

describe('reminders', () => {
  test('the first gig asks for notifications, then for exact alarms', async () => {
    const { notifier } = context.ports;
    notifier.permission.status = 'undetermined';
    notifier.hasExactAlarms = false;
    await openBookingForm();

    await tapControl('Book gig');
    await advanceTime(1_000);
    await tapControl('Continue');
    await tapControl('Open Settings');

    expect(await listReminderKinds()).toEqual(['dayOf', 'wrapUp']);
    expect(notifier.hasExactAlarms).toBe(true);
  });

  test('"Not now" is not asked again', async () => {
    context.ports.notifier.permission.status = 'undetermined';
    await addBooking(context);
    await renderApp(context);
    await advanceTime(1_000);

    await tapControl('Not now');
    await advanceTime(2_000);

    expect(screen.queryByText('Never miss a gig')).toBeNull();
  });

  test('the form links to Settings when notifications are denied', async () => {
    context.ports.notifier.permission.status = 'denied';
    await openBookingForm();

    await tapControl('Notifications are off');
    await tapControl('Open Settings');

    expect(context.ports.externalApps.openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
  });

  test('a tap that launches the app opens the wrap-up', async () => {
    const { notifier } = context.ports;
    const booking = await addBooking(context, { reminderKinds: ['wrapUp'] });
    await syncReminders(context);
    notifier.tapReminder((await notifier.listReminders())[0]!);

    await renderApp(context);

    expect(screen).toHavePathname('/bookings/wrap-up');
    await expectText(booking.venueName);
  });
});

describe('calendar export', () => {
  test('a gig booked with pay unchecked has no fee in its event', async () => {
    context.ports.deviceCalendar.permission.status = 'undetermined';
    await openBookingForm();

    await typeText('Pay', '500');
    await tapControl('Calendar event');
    await tapControl('Continue');
    await tapControl(SHARED_CALENDAR.title);
    expect(screen.getByRole('checkbox', { name: 'Pay' })).not.toBeChecked();
    await tapControl('Done');
    await tapControl('Book gig');

    await expectLabel('In calendar');
    expect(context.ports.deviceCalendar.events).toMatchObject([
      {
        systemCalendarId: SHARED_CALENDAR.systemId,
        title: 'Gig at The Lantern Room',
        location: 'The Lantern Room',
        notes: '',
      },
    ]);
  });

  test('"Do this for new gigs" exports the next gig without a question', async () => {
    const booking = await addBooking(context);
    await renderApp(context, `/bookings/${booking.id}`);
    await tapControl('To calendar');
    await tapControl('Personal');
    fireEvent(screen.getByLabelText('Do this for new gigs'), 'valueChange', true);
    await tapControl('Add to calendar');

    act(() => router.push(`/bookings/new?venueId=${booking.venueId}&date=2027-06-26`));
    await tapControl('Book gig');

    await expectLabel('In calendar');
    expect(context.ports.deviceCalendar.events).toHaveLength(2);
  });

  test('fixing one restored gig offers to move the others', async () => {
    const restoredFields = { calendarId: 'chosen-on-the-previous-phone' };
    const booking = await addBooking(context, restoredFields);
    await addBooking(context, { ...restoredFields, date: '2027-06-26' });
    await renderApp(context, `/bookings/${booking.id}`);

    await tapControl('Fix calendar');
    await tapControl('Personal');
    await tapControl('Add to calendar');
    await tapControl('Move gigs');

    expect(context.ports.deviceCalendar.events).toHaveLength(2);
  });

  test('denied access shows a message that links to Settings', async () => {
    context.ports.deviceCalendar.permission.status = 'denied';
    await renderApp(context, `/bookings/${(await addBooking(context)).id}`);

    await tapControl('To calendar');
    await expectText('Calendar access is off');
    await tapControl('Open Settings');

    expect(context.ports.externalApps.openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
  });
});
