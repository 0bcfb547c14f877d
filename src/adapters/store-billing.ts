import { Mutex } from 'async-mutex';

import {
  applyStoreReport,
  getOwnedTier,
  mapPaidTiers,
  PAID_TIERS,
  type ReportedStatus,
  type StoreReport,
} from '@/lib/billing/purchases';
import type { PaidTier } from '@/lib/tiers';
import type { Billing, StoreFailure } from '@/ports/billing';
import type { KeyValueStore } from '@/ports/key-value-store';

import { createPurchaseCache } from './purchase-cache';

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PaidTier, string> = {
  premium: 'app.showtally.premium',
  business: 'app.showtally.business',
};

/** modules/store-billing. Its records are keyed by product id. */
export interface StoreModule {
  getPrices(productIds: string[]): Promise<Record<string, string>>;
  getStatuses(productIds: string[]): Promise<Record<string, ReportedStatus>>;
  purchaseProduct(productId: string): Promise<'owned' | 'pending'>;
  syncPurchases(): Promise<void>;
  addListener(eventName: 'onTransaction', listener: () => void): { remove(): void };
}

const FAILURES_BY_ERROR_CODE = new Map<unknown, StoreFailure>([
  ['ERR_STORE_CANCELLED', 'cancelled'],
  ['ERR_STORE_REFUSED', 'refused'],
  ['ERR_STORE_OFFLINE', 'offline'],
]);

/** `storeModule` is null in a build without the native module, where the store is unavailable. */
export function createStoreBilling(storeModule: StoreModule | null, storage: KeyValueStore): Billing {
  const { getPurchases, setPurchases } = createPurchaseCache(storage);
  // Without it, a query that started before a purchase and ended after it would revoke that purchase.
  const reportMutex = new Mutex();

  async function callStore<Result>(
    sendRequest: (store: StoreModule) => Promise<Result>,
  ): Promise<Result | StoreFailure> {
    if (!storeModule) return 'unavailable';
    return sendRequest(storeModule).catch(
      (error: { code?: string }) => FAILURES_BY_ERROR_CODE.get(error.code) ?? 'unavailable',
    );
  }

  /** Returns whether `report` changed a status. */
  async function saveReport(report: StoreReport): Promise<boolean> {
    const previous = await getPurchases();
    const next = applyStoreReport(previous, report);
    const hasChanged = PAID_TIERS.some((tier) => next[tier] !== previous[tier]);
    if (hasChanged) await setPurchases(next);
    return hasChanged;
  }

  function verifyPurchases(store: StoreModule): Promise<boolean> {
    return reportMutex.runExclusive(async () => {
      const statuses = await store.getStatuses(Object.values(PRODUCT_IDS));
      return saveReport(mapPaidTiers((tier) => statuses[PRODUCT_IDS[tier]]));
    });
  }

  return {
    purchase: (tier) =>
      callStore(async (store) => {
        const status = await store.purchaseProduct(PRODUCT_IDS[tier]);
        await reportMutex.runExclusive(() => saveReport({ [tier]: status }));
        return status === 'owned' ? 'purchased' : 'pending';
      }),
    restore: () =>
      callStore(async (store) => {
        await store.syncPurchases();
        await verifyPurchases(store);
        return 'restored' as const;
      }),
    currentTier: async () => getOwnedTier(await getPurchases()),
    getPurchases,
    refreshPurchases: async () => (await callStore(verifyPurchases)) === true,
    async fetchPrices() {
      const result = await callStore((store) => store.getPrices(Object.values(PRODUCT_IDS)));
      if (typeof result === 'string') return { prices: {}, failure: result };
      if (Object.keys(result).length === 0) return { prices: {}, failure: 'unavailable' };
      return { prices: mapPaidTiers((tier) => result[PRODUCT_IDS[tier]]) };
    },
    addTransactionListener(listener) {
      const subscription = storeModule?.addListener('onTransaction', listener);
      return () => subscription?.remove();
    },
  };
}
