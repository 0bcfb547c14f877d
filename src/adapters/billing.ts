import { NO_PURCHASES } from '@/lib/billing/purchases';
import type { Billing } from '@/ports/billing';

/** A build without a store connection stays on the free tier. */
export const billing: Billing = {
  purchase: async () => 'unavailable',
  restore: async () => 'unavailable',
  currentTier: async () => 'free',
  getPurchases: async () => NO_PURCHASES,
  refreshPurchases: async () => undefined,
  fetchPrices: async () => ({ failure: 'unavailable' }),
  addTransactionListener: () => () => undefined,
};
