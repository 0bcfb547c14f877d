import { getOwnedTier, NO_PURCHASES, type Purchases } from '@/lib/billing/purchases';
import type { Billing } from '@/ports/billing';
import type { KeyValueStore } from '@/ports/key-value-store';

const PURCHASES_KEY = 'instant-billing-purchases';

/** Grants every purchase at once, and keeps it in `store`. */
export function createInstantBilling(store: KeyValueStore): Billing {
  async function getPurchases(): Promise<Purchases> {
    return { ...NO_PURCHASES, ...JSON.parse((await store.getItem(PURCHASES_KEY)) ?? '{}') };
  }

  return {
    async purchase(tier) {
      await store.setItem(PURCHASES_KEY, JSON.stringify({ ...(await getPurchases()), [tier]: 'owned' }));
      return 'purchased';
    },
    restore: async () => 'restored',
    currentTier: async () => getOwnedTier(await getPurchases()),
    getPurchases,
    refreshPurchases: async () => undefined,
    fetchPrices: async () => ({ prices: { premium: '$24.99', business: '$39.99' } }),
    addTransactionListener: () => () => undefined,
  };
}
