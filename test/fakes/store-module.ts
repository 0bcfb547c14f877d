import { PRODUCT_IDS, type StoreModule } from '@/adapters/store-billing';
import type { ReportedStatus } from '@/lib/billing/purchases';
import type { PaidTier } from '@/lib/tiers';

interface FakeStoreModule extends StoreModule {
  /** While it is set, every request rejects with this code. */
  errorCode: string | null;
  /** The status that a purchase ends in. */
  purchaseStatus: 'owned' | 'pending';
  prices: Record<string, string>;
  statuses: Record<string, ReportedStatus>;
  /** A change outside the app, which the store reports to the listeners. */
  emitTransaction(tier: PaidTier, status: ReportedStatus): void;
}

/** Stands in for modules/store-billing. */
export function createFakeStoreModule(): FakeStoreModule {
  const listeners = new Set<() => void>();

  async function sendResponse<Value>(value: Value): Promise<Value> {
    if (store.errorCode) throw Object.assign(new Error('Request failed.'), { code: store.errorCode });
    return value;
  }

  const store: FakeStoreModule = {
    errorCode: null,
    purchaseStatus: 'owned',
    prices: { [PRODUCT_IDS.premium]: '21,99 €', [PRODUCT_IDS.business]: '34,99 €' },
    statuses: { [PRODUCT_IDS.premium]: 'none', [PRODUCT_IDS.business]: 'none' },
    getPrices: () => sendResponse(store.prices),
    getStatuses: () => sendResponse({ ...store.statuses }),
    syncPurchases: () => sendResponse(undefined),
    async purchaseProduct(productId) {
      const status = await sendResponse(store.purchaseStatus);
      store.statuses[productId] = status;
      return status;
    },
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitTransaction(tier, status) {
      store.statuses[PRODUCT_IDS[tier]] = status;
      listeners.forEach((listener) => listener());
    },
  };
  return store;
}
