import { screen } from '@testing-library/react-native';

import { listMonthBookings } from '@/services/bookings/booking-lists';
import { createBooking } from '@/services/bookings/save-booking';
import {
  addBand,
  addBandBooking,
  addBooking,
  addPerson,
  addVenue,
  buildBookingInput,
  buildCutTerms,
} from '@test/factories';
import { createTestContext } from '@test/test-context';

import { answerPicker, expectLabel, expectText, renderApp, tapControl, typeText } from './render-app';

/** Opens the booking form at a known venue, with June 19 chosen. */
async function openBookingForm(options?: Parameters<typeof createTestContext>[0]) {
  const context = await createTestContext(options);
  const venue = await addVenue(context);
  await addBand(context);
  await renderApp(context, `/bookings/new?venueId=${venue.id}&date=2027-06-19`);
  return context;
}

describe('cuts', () => {
  test('choosing a band of two at 20% gives cuts of 100 on a pay of 500', async () => {
    await openBookingForm();

    await typeText('Pay', '500');
    await tapControl('Band');
    await tapControl('The Night Owls');
    await tapControl('Book gig');

    expect(await screen.findAllByText(/^20% of pay · \$100/)).toHaveLength(2);
  });

  test('changing the pay to 600 makes each cut 120', async () => {
    const context = await createTestContext();
    const booking = await addBandBooking(context, { payCents: 50_000 });
    await renderApp(context, `/bookings/${booking.id}`);

    await tapControl('Edit');
    await typeText('Pay', '600');
    await tapControl('Save gig');

    expect(await screen.findAllByText(/^20% of pay · \$120/)).toHaveLength(2);
  });

  test('a cut set by hand to 150 stays when the pay changes', async () => {
    const context = await createTestContext();
    const booking = await addBandBooking(context, { payCents: 50_000 });
    await renderApp(context, `/bookings/${booking.id}`);

    await tapControl('Edit');
    await tapControl('Dana Reyes');
    await typeText('Fixed amount', '150');
    await typeText('Pay', '600');
    await tapControl('Save gig');

    await expectText(/^Set by hand · \$150/);
    await expectText(/^20% of pay · \$120/);
  });

  test('one tap returns a cut set by hand to its percent', async () => {
    const context = await createTestContext();
    const booking = await addBandBooking(context, { payCents: 50_000 });
    await renderApp(context, `/bookings/edit?id=${booking.id}`);
    await tapControl('Dana Reyes');
    await typeText('Fixed amount', '150');

    await tapControl('Back to percent');

    await expectLabel('Dana Reyes, 20% of pay, $100');
  });

  test('percentages over 100 in total are refused', async () => {
    const context = await createTestContext();
    const booking = await addBandBooking(context);
    await renderApp(context, `/bookings/edit?id=${booking.id}`);

    await tapControl('Dana Reyes');
    await typeText('Percent', '90');
    await tapControl('Save gig');

    await expectText('The cuts add up to 110%. Keep them to 100% or less.');
  });

  test('a sub takes over the cut of the player they replace', async () => {
    const context = await createTestContext();
    const booking = await addBandBooking(context, { payCents: 50_000 });
    await renderApp(context, `/bookings/edit?id=${booking.id}`);

    await tapControl('Dana Reyes');
    await tapControl('Sub');
    await typeText('Find or add a name', 'Wes Holloway');
    await tapControl('Add “Wes Holloway”');

    await expectLabel('Wes Holloway, 20% of pay, $100');
  });

  test('tapping a bandmate on the gig sheet lists their gigs', async () => {
    const context = await createTestContext();
    const booking = await addBandBooking(context);
    await renderApp(context, `/bookings/${booking.id}`);

    await tapControl('Dana Reyes');

    expect(screen).toHavePathname(`/people/${booking.cuts[0]!.personId}`);
    await expectText('The Lantern Room');
  });
});

describe('the gig sheet', () => {
  test('a 15% override on a pay of 400 records a commission of 60', async () => {
    await openBookingForm({ settings: { defaultCommissionBasisPoints: 1_000 } });

    await typeText('Pay', '400');
    await typeText('Commission', '15');
    await tapControl('Book gig');

    await expectLabel('Commission, 15% −$60');
    await expectText('Jun 19 · Automatic');
  });

  test('pay 300, tips 50 and cuts 100 give a take of 250', async () => {
    const context = await createTestContext();
    const { id: personId } = await addPerson(context);
    const lineup = [buildCutTerms({ personId, amountCents: 10_000, isManual: true })];
    const booking = await addBooking(context, { payCents: 30_000, type: 'duo', lineup });
    await renderApp(context, `/bookings/${booking.id}`);

    await tapControl('Quick actions');
    await tapControl('Add tips');
    await typeText('Amount', '50');
    await tapControl('Save');

    await expectLabel('Your take $250');
  });

  test('Tell band shares the date, times and address', async () => {
    const context = await createTestContext();
    const venue = await addVenue(context, { address: '418 Mill Street, Salem, OR' });
    const booking = await addBooking(context, { venueId: venue.id, type: 'band', arrivalTime: '18:30' });
    await renderApp(context, `/bookings/${booking.id}`);

    await tapControl('Tell band');

    expect(context.ports.externalApps.sharedTexts).toEqual([
      'The Lantern Room\nSat, Jun 19, 2027\nArrive: 6:30 PM\nShow: 8:00–11:00 PM\n418 Mill Street, Salem, OR',
    ]);
  });

  test('cancelling a repeating gig can include the later ones', async () => {
    const context = await createTestContext();
    const input = buildBookingInput({ venueId: (await addVenue(context)).id });
    await renderApp(
      context,
      `/bookings/${await createBooking(context, input, { frequency: 'weekly', count: 2 })}`,
    );

    await tapControl('More');
    await tapControl('Cancel gig');
    await tapControl('This and later gigs');
    await tapControl('Cancel gigs');

    expect(await listMonthBookings(context, '2027-06')).toMatchObject([
      { status: 'cancelled' },
      { status: 'cancelled' },
    ]);
  });

  test('a link to a deleted gig says that it is gone', async () => {
    await renderApp(await createTestContext(), '/bookings/deleted');

    await expectText('This gig is gone');
  });
});

describe('the booking form', () => {
  test('rebooking a known venue takes four taps from Home, and brings its times and pay', async () => {
    const context = await createTestContext();
    await addBooking(context, { date: '2027-05-14', payCents: 60_000 });
    await renderApp(context);

    await tapControl('Book gig');
    await tapControl('The Lantern Room');
    await answerPicker(context, '2027-07-09');
    await tapControl('Book gig');

    expect(await listMonthBookings(context, '2027-07')).toMatchObject([
      { date: '2027-07-09', startTime: '20:00', payCents: 60_000 },
    ]);
  });

  test('choosing a venue keeps a pay that was already typed', async () => {
    const context = await createTestContext();
    await addBooking(context, { date: '2027-05-14', payCents: 60_000 });
    await renderApp(context, '/bookings/new?date=2027-07-09');

    await typeText('Pay', '750');
    await tapControl('The Lantern Room');

    expect(screen.getByLabelText('Pay')).toHaveDisplayValue('750');
  });

  test('a venue can be created without leaving the form', async () => {
    await renderApp(await createTestContext(), '/bookings/new?date=2027-07-09');

    await tapControl('Choose or add a venue');
    await typeText('Find or add a venue', 'Copper Kettle');
    await tapControl('Add “Copper Kettle”');
    await tapControl('Save venue');

    await expectLabel('Venue: Copper Kettle');
  });

  test('an overlap is named', async () => {
    const context = await createTestContext();
    const booking = await addBooking(context, { title: 'Lee wedding' });

    await renderApp(context, `/bookings/new?venueId=${booking.venueId}&date=${booking.date}`);

    await expectText('Overlaps Lee wedding');
  });

  test('an invalid pay gets a message and keeps its text', async () => {
    await openBookingForm();

    await typeText('Pay', '-50');
    await tapControl('Book gig');

    await expectText('Enter it without a minus sign.');
    expect(screen.getByLabelText('Pay')).toHaveDisplayValue('-50');
  });

  test('a failed write says so and keeps the form', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const context = await openBookingForm();
    context.ports.sqlite.failingPattern = /^insert into "bookings"/;

    await typeText('Pay', '500');
    await tapControl('Book gig');

    await expectText('That couldn’t be saved, so nothing was changed. Try again.');
    expect(screen.getByLabelText('Pay')).toHaveDisplayValue('500');
  });

  test('closing it with edits asks before discarding them', async () => {
    await openBookingForm();
    await typeText('Pay', '500');

    await tapControl('Close');

    await expectText('Discard your changes?');
  });
});
