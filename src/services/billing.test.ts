import { describe, expect, test, vi } from 'vitest';

import { PURCHASES_KEY } from '@/adapters/purchase-cache';
import { createStoreBilling, PRODUCT_IDS } from '@/adapters/store-billing';
import { createFakeKeyValueStore } from '@test/fakes/key-value-store';
import { createStoreContext } from '@test/store-context';

import { purchaseTier, refreshTier, restorePurchases } from './billing';
import type { ServiceContext } from './context';
import { startTierJob } from './tier-job';

function getTier(context: ServiceContext) {
  return context.tierStore.getState().tier;
}

describe('purchaseTier', () => {
  test.each(['premium', 'business'] as const)('grants %s', async (tier) => {
    const { context } = await createStoreContext();

    expect(await purchaseTier(context, tier)).toBe('purchased');
    expect(getTier(context)).toBe(tier);
  });

  test.each([
    ['ERR_STORE_CANCELLED', 'cancelled'],
    ['ERR_STORE_REFUSED', 'refused'],
    ['ERR_STORE_OFFLINE', 'offline'],
    ['ERR_STORE_UNAVAILABLE', 'unavailable'],
    ['ERR_UNEXPECTED', 'unavailable'],
  ])('reports %s as %s and grants nothing', async (errorCode, expectedOutcome) => {
    const { context, store } = await createStoreContext();
    store.errorCode = errorCode;

    expect(await purchaseTier(context, 'premium')).toBe(expectedOutcome);
    expect(getTier(context)).toBe('free');
  });

  test('grants nothing while the payment is pending', async () => {
    const { context, store } = await createStoreContext();
    store.purchaseStatus = 'pending';

    expect(await purchaseTier(context, 'premium')).toBe('pending');
    expect(getTier(context)).toBe('free');
  });

  test('grants the tier when the cache cannot be written', async () => {
    const { context } = await createStoreContext();
    vi.spyOn(console, 'warn').mockReturnValueOnce();
    vi.spyOn(context.ports.preferences, 'setItem').mockRejectedValue(new Error('The disk is full.'));

    await purchaseTier(context, 'premium');

    expect(getTier(context)).toBe('premium');
  });

  test('is not revoked by a slower query that started before it', async () => {
    const { context, store } = await createStoreContext();
    const staleStatuses = { ...store.statuses };
    store.getStatuses = () => new Promise((resolve) => setTimeout(resolve, 10, staleStatuses));

    await Promise.all([refreshTier(context), purchaseTier(context, 'premium')]);

    expect(getTier(context)).toBe('premium');
  });
});

describe('restorePurchases', () => {
  test('grants a purchase from another phone', async () => {
    const { context, store } = await createStoreContext();
    store.statuses[PRODUCT_IDS.business] = 'owned';

    expect(await restorePurchases(context)).toBe('restored');
    expect(getTier(context)).toBe('business');
  });

  test('keeps the tier when it fails', async () => {
    const { context, store } = await createStoreContext();
    await purchaseTier(context, 'premium');
    store.errorCode = 'ERR_STORE_OFFLINE';

    expect(await restorePurchases(context)).toBe('offline');
    expect(getTier(context)).toBe('premium');
  });
});

describe('refreshTier', () => {
  test('keeps the last verified tier after an offline launch', async () => {
    const { context, store, launchApp } = await createStoreContext();
    await purchaseTier(context, 'business');
    store.errorCode = 'ERR_STORE_OFFLINE';

    const restarted = await launchApp();
    await refreshTier(restarted);

    expect(getTier(restarted)).toBe('business');
  });

  test('keeps a product that the store has no record of', async () => {
    const { context, store } = await createStoreContext();
    await purchaseTier(context, 'premium');
    store.statuses = {};

    await refreshTier(context);

    expect(getTier(context)).toBe('premium');
  });

  test('returns to Premium when only Business is refunded', async () => {
    const { context, store } = await createStoreContext();
    await purchaseTier(context, 'premium');
    await purchaseTier(context, 'business');
    store.statuses[PRODUCT_IDS.business] = 'none';

    await refreshTier(context);

    expect(getTier(context)).toBe('premium');
    expect(await context.ports.billing.getPurchases()).toEqual({ premium: 'owned', business: 'revoked' });
  });

  test('notifies no subscriber when nothing changed', async () => {
    const { context } = await createStoreContext();
    const listener = vi.fn();
    context.tierStore.subscribe(listener);

    await refreshTier(context);

    expect(listener).not.toHaveBeenCalled();
  });

  test('never opens the sign-in prompt', async () => {
    const { context, store } = await createStoreContext();
    const syncPurchases = vi.spyOn(store, 'syncPurchases');

    await refreshTier(context);

    expect(syncPurchases).not.toHaveBeenCalled();
  });
});

describe('launch', () => {
  test('does not carry over a pending payment', async () => {
    const { context, store, launchApp } = await createStoreContext();
    store.purchaseStatus = 'pending';
    await purchaseTier(context, 'premium');

    const restarted = await launchApp();

    expect((await restarted.ports.billing.getPurchases()).premium).toBe('none');
  });

  test('succeeds with a damaged cache', async () => {
    const { context, launchApp } = await createStoreContext();
    vi.spyOn(console, 'warn').mockReturnValueOnce();
    await context.ports.preferences.setItem(PURCHASES_KEY, '{"premium":');

    expect(getTier(await launchApp())).toBe('free');
  });
});

describe('tier job', () => {
  test('grants a payment that is approved while the app runs', async () => {
    const { context, store } = await createStoreContext();
    startTierJob(context);

    store.emitTransaction('premium', 'owned');

    await expect.poll(() => getTier(context)).toBe('premium');
  });

  test('applies a refund on return to the app', async () => {
    const { context, store } = await createStoreContext();
    await purchaseTier(context, 'premium');
    store.statuses[PRODUCT_IDS.premium] = 'none';

    startTierJob(context).handleEvent('foregrounded');

    await expect.poll(() => getTier(context)).toBe('free');
  });
});

describe('fetchPrices', () => {
  test('keeps the price of one product when the other is not on sale', async () => {
    const { context, store } = await createStoreContext();
    store.prices = { [PRODUCT_IDS.premium]: '¥3,800' };

    expect(await context.ports.billing.fetchPrices()).toEqual({ prices: { premium: '¥3,800' } });
  });

  test('reports a store without our products as unavailable', async () => {
    const { context, store } = await createStoreContext();
    store.prices = {};

    expect((await context.ports.billing.fetchPrices()).failure).toBe('unavailable');
  });
});

test('a build without the native module sells nothing', async () => {
  const billing = createStoreBilling(null, createFakeKeyValueStore());

  expect(await billing.purchase('premium')).toBe('unavailable');
  expect(await billing.currentTier()).toBe('free');
});
