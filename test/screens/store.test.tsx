import { screen } from '@testing-library/react-native';

import { PRODUCT_IDS } from '@/adapters/store-billing';
import { purchaseTier } from '@/services/billing';

import { addVenue } from '../factories';
import { createStoreContext } from '../store-context';
import { createTestContext } from '../test-context';
import { advanceTime, expectText, renderApp, tapControl, typeText } from './render-app';

describe('upgrade', () => {
  test('names the limit that opened it', async () => {
    await renderApp(await createTestContext({ tier: 'free' }), '/upgrade?feature=mileageEntries');

    await expectText('The free plan holds 10 mileage logs.');
  });

  test('a purchase returns to the filled form', async () => {
    const { context } = await createStoreContext();
    for (const name of ['One', 'Two', 'Three', 'Four']) await addVenue(context, { name });
    await renderApp(context, '/venues/form');
    await typeText('Name', 'Harbor Hall');
    await addVenue(context, { name: 'Five' });
    await tapControl('Save venue');

    await tapControl('Get Premium');

    expect(screen).toHavePathname('/venues/form');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbor Hall');
  });

  test('a purchase that ends after Upgrade was closed leaves the screen beneath open', async () => {
    const { context, store } = await createStoreContext();
    store.purchaseProduct = () => new Promise((resolve) => setTimeout(resolve, 3_000, 'owned'));
    await renderApp(context, '/settings');
    await tapControl('Upgrade or restore');
    await tapControl('Get Premium');

    await tapControl('Close');
    await advanceTime(3_000);

    await expectText('Premium is yours. Thank you!');
    expect(screen).toHavePathname('/settings');
  });

  test('a refused purchase says what to check', async () => {
    const { context, store } = await createStoreContext();
    jest.spyOn(store, 'purchaseProduct').mockRejectedValue({ code: 'ERR_STORE_REFUSED' });
    await renderApp(context, '/upgrade');

    await tapControl('Get Business');

    await expectText(/Check your payment method/);
  });

  test('a pending purchase is displayed until the store approves it', async () => {
    const { context, store } = await createStoreContext();
    store.purchaseStatus = 'pending';
    await renderApp(context, '/upgrade');
    await tapControl('Get Premium');
    await expectText('Premium is waiting for approval');

    store.emitTransaction('premium', 'owned');
    await advanceTime();

    expect(screen.queryByText('Premium is waiting for approval')).toBeNull();
  });

  test('the store’s prices appear when a retry succeeds', async () => {
    const { context, store } = await createStoreContext();
    store.errorCode = 'ERR_STORE_OFFLINE';
    await renderApp(context, '/upgrade');
    await expectText('Can’t reach the store');
    store.errorCode = null;

    await tapControl('Try again');

    await expectText('21,99 €');
  });

  test('a restore that lifts the limit closes the screen', async () => {
    const { context, store } = await createStoreContext();
    await renderApp(context, '/upgrade?feature=setlists');
    store.statuses[PRODUCT_IDS.premium] = 'owned';

    await tapControl('Restore purchases');

    expect(screen).toHavePathname('/');
  });

  test('Settings explains a refund', async () => {
    const { context, store } = await createStoreContext();
    await purchaseTier(context, 'premium');
    store.statuses[PRODUCT_IDS.premium] = 'none';

    await renderApp(context, '/settings');

    await expectText('Premium is no longer active');
  });
});

describe('app icon', () => {
  test('a tap changes the icon', async () => {
    await renderApp(await createTestContext(), '/settings/app-icon');

    await tapControl('Vinyl');

    expect(screen.getByRole('radio', { name: 'Vinyl' })).toBeChecked();
  });

  test('where a switch can close the app, cancelling the warning keeps the icon', async () => {
    const context = await createTestContext();
    context.ports.appIcons.canCloseApp = true;
    await renderApp(context, '/settings/app-icon');

    await tapControl('Vinyl');
    await tapControl('Cancel');

    expect(await context.ports.appIcons.getIconId()).toBe('encore');
  });
});
