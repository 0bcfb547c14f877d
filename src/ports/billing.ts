import type { PaidTier, Tier } from '@/lib/tiers';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused' | 'unavailable';

export interface Billing {
  purchase(tier: PaidTier): Promise<PurchaseOutcome>;
  /** Asks the store for earlier purchases and returns the resulting tier. */
  restore(): Promise<Tier>;
  /** The last verified tier. It resolves without a network. */
  currentTier(): Promise<Tier>;
}
