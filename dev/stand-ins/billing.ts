import { z } from 'zod';

import { getOwnedTier, NO_PURCHASES, type Purchases } from '@/lib/billing/purchases';
import type { Billing } from '@/ports/billing';
import type { KeyValueStore } from '@/ports/key-value-store';

const PURCHASES_KEY = 'instant-purchases';
const OUTCOME_KEY = 'instant-outcome';

const outcomeSchema = z
  .enum(['purchased', 'pending', 'cancelled', 'refused', 'offline', 'unavailable'])
  .catch('purchased');

/** Grants every purchase at once and keeps it in `store`. A value at `OUTCOME_KEY` selects another outcome. */
export function createInstantBilling(store: KeyValueStore): Billing {
  async function getPurchases(): Promise<Purchases> {
    return { ...NO_PURCHASES, ...JSON.parse((await store.getItem(PURCHASES_KEY)) ?? '{}') };
  }

  async function getOutcome() {
    return outcomeSchema.parse(await store.getItem(OUTCOME_KEY));
  }

  return {
    async purchase(tier) {
      const outcome = await getOutcome();
      if (outcome === 'purchased' || outcome === 'pending') {
        const status = outcome === 'purchased' ? 'owned' : 'pending';
        await store.setItem(PURCHASES_KEY, JSON.stringify({ ...(await getPurchases()), [tier]: status }));
      }
      return outcome;
    },
    async restore() {
      const outcome = await getOutcome();
      return outcome === 'offline' || outcome === 'unavailable' ? outcome : 'restored';
    },
    currentTier: async () => getOwnedTier(await getPurchases()),
    getPurchases,
    refreshPurchases: async () => false,
    async fetchPrices() {
      const outcome = await getOutcome();
      if (outcome === 'offline' || outcome === 'unavailable') return { prices: {}, failure: outcome };
      return { prices: { premium: '$24.99', business: '$39.99' } };
    },
    addTransactionListener: () => () => undefined,
  };
}
