import { screen } from '@testing-library/react-native';

import { addBooking } from '@test/factories';
import { createTestContext } from '@test/test-context';

import { expectLabel, expectText, renderApp, tapControl } from './render-app';

describe('Home', () => {
  test('a gig in 20 days appears under Month and not under 15 days', async () => {
    const context = await createTestContext();
    await addBooking(context, { date: '2027-07-01' });
    await renderApp(context);
    await expectText('Free for the next 15 days');

    await tapControl('Month');

    await expectText('Jul 1 · 8:00–11:00 PM');
  });

  test('privacy mode leaves no amount in any text or label', async () => {
    const context = await createTestContext();
    await addBooking(context);
    await renderApp(context);
    await expectText('$500');

    await tapControl('Hide amounts');

    expect([...screen.queryAllByText(/\$\d/), ...screen.queryAllByLabelText(/\$\d/)]).toHaveLength(0);
  });

  test('a past gig that is still open needs attention', async () => {
    const context = await createTestContext();
    await addBooking(context, { date: '2027-06-10' });

    await renderApp(context);

    await expectText('Wrap up The Lantern Room');
  });
});

describe('the calendar', () => {
  test('tapping a day lists its gigs', async () => {
    const context = await createTestContext();
    await addBooking(context);
    await renderApp(context, '/calendar');

    await tapControl('Saturday, June 19, 1 booked gig');

    await expectText('The Lantern Room');
  });

  test('a new gig takes the tapped day', async () => {
    await renderApp(await createTestContext(), '/calendar');

    await tapControl('Thursday, June 24');
    await tapControl('Book this day');

    await expectLabel('Date: Thu, Jun 24, 2027');
  });
});
