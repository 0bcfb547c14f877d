import { screen } from '@testing-library/react-native';

import { addBandBooking, addBooking, addEntry, reloadBooking } from '@test/factories';
import { createTestContext } from '@test/test-context';

import { expectLabel, expectText, renderApp, setSwitch, tapControl, typeText } from './render-app';

const PAST_DATE = '2027-06-04';

test('a gig line of the monthly audit opens the gig sheet, which displays the loss', async () => {
  const context = await createTestContext();
  const booking = await addBooking(context, { date: PAST_DATE, payCents: 10_000 });
  await addEntry(context, { bookingId: booking.id, amountCents: 14_600 });
  await renderApp(context, '/money');

  await tapControl('Money & Taxes');
  await tapControl('Monthly audit');
  await tapControl('The Lantern Room');

  expect(screen).toHavePathname(`/bookings/${booking.id}`);
  await expectText('$46 loss');
});

test.each([
  ['Tips', 5, 'tip', 'moneyEntries'],
  ['Miles', 10, 'mileage', 'mileageEntries'],
] as const)('adding %s after %i on the free tier opens Upgrade', async (label, limit, kind, feature) => {
  const context = await createTestContext({ tier: 'free' });
  for (let index = 0; index < limit; index++) await addEntry(context, { kind, distance: 1 });
  await renderApp(context, '/money');

  await tapControl('Add money entry');
  await tapControl(label);

  expect(screen).toHavePathnameWithParams(`/upgrade?feature=${feature}`);
});

test('a deleted entry returns with Undo', async () => {
  const context = await createTestContext();
  await addEntry(context, { vendor: 'Eastside Music' });
  await renderApp(context, '/money');
  await tapControl('Eastside Music');
  await tapControl('Delete entry');
  await expectText('Tips, costs and miles');

  await tapControl('Undo');

  await expectText('Eastside Music');
});

test('income for a gig asks whether it is gig pay', async () => {
  const context = await createTestContext();
  await renderApp(context, `/money/entry-form?kind=income&bookingId=${(await addBooking(context)).id}`);

  await typeText('Amount', '500');
  await tapControl('Save');

  await expectText('Choose one, so it isn’t counted twice.');
});

test('an agent’s net payment of 900 is recorded as the fee of 1,000', async () => {
  const context = await createTestContext();
  const booking = await addBooking(context, { payCents: 100_000, commissionOverrideBasisPoints: 1_000 });
  await renderApp(context, `/bookings/${booking.id}`);

  await tapControl('Add payment');
  await typeText('Amount', '900');
  await setSwitch('Agent kept their 10%', true);
  await tapControl('Save payment');

  await expectText('+$1,000');
});

test('the agent switch keeps a suggested balance of 1,000 at 1,000', async () => {
  const context = await createTestContext();
  const booking = await addBooking(context, { payCents: 100_000, commissionOverrideBasisPoints: 1_000 });
  await renderApp(context, `/bookings/${booking.id}`);

  await tapControl('Add payment');
  await setSwitch('Agent kept their 10%', true);
  await tapControl('Save payment');

  await expectText('+$1,000');
});

test('wrapping up with the defaults takes two taps from Home', async () => {
  const context = await createTestContext();
  const booking = await addBooking(context, { date: PAST_DATE });
  await renderApp(context);

  await tapControl('Wrap up The Lantern Room');
  await tapControl('Done');

  expect(await reloadBooking(context, booking)).toMatchObject({
    status: 'completed',
    totals: { balanceCents: 0 },
  });
});

test('Settle up pays a person for every gig that was played', async () => {
  const context = await createTestContext();
  const { cuts, venueId } = await addBandBooking(context, { date: PAST_DATE });
  await addBooking(context, { date: '2027-05-01', venueId, type: 'band', lineup: cuts });
  await renderApp(context, `/people/${cuts[0]!.personId}`);
  await expectLabel('You owe $200');

  await tapControl('Settle up');
  await tapControl('Cash');

  await expectLabel('2027 $200 paid');
});
