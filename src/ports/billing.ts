import type { Purchases } from '@/lib/billing/purchases';
import type { PaidTier, Tier } from '@/lib/tiers';

/** `refused` is a declined payment or a restriction on purchases. */
export type StoreFailure = 'cancelled' | 'refused' | 'offline' | 'unavailable';

export type PurchaseOutcome = 'purchased' | 'pending' | StoreFailure;

interface PriceList {
  /** Formatted by the store, in the currency of the user's account. A product not on sale is absent. */
  prices: Partial<Record<PaidTier, string>>;
  /** Why `prices` is empty. */
  failure?: StoreFailure;
}

export interface Billing {
  purchase(tier: PaidTier): Promise<PurchaseOutcome>;
  /** Asks the store for earlier purchases. It can ask the user to sign in. */
  restore(): Promise<'restored' | StoreFailure>;
  /** The last verified tier. It resolves without a network. */
  currentTier(): Promise<Tier>;
  /** The last verified status of each product. It resolves without a network. */
  getPurchases(): Promise<Purchases>;
  /** Verifies the purchases without a prompt, and returns whether a status changed. */
  refreshPurchases(): Promise<boolean>;
  fetchPrices(): Promise<PriceList>;
  /** Calls `listener` when the store reports a transaction. Returns the function that removes it. */
  addTransactionListener(listener: () => void): () => void;
}
