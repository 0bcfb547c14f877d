import { type Tier, TIERS } from '@/lib/tiers';
import type { Billing } from '@/ports/billing';
import type { KeyValueStore } from '@/ports/key-value-store';

const TIER_KEY = 'instant-billing-tier';

/** Grants every purchase at once, and keeps the tier in `store`. */
export function createInstantBilling(store: KeyValueStore): Billing {
  async function readTier(): Promise<Tier> {
    const storedTier = await store.getItem(TIER_KEY);
    return TIERS.find((tier) => tier === storedTier) ?? 'free';
  }

  return {
    async purchase(tier) {
      await store.setItem(TIER_KEY, tier);
      return 'purchased';
    },
    restore: readTier,
    currentTier: readTier,
  };
}
