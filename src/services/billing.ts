import type { PaidTier, Tier } from '@/lib/tiers';
import type { PurchaseOutcome } from '@/ports/billing';

import type { ServiceContext } from './context';

/** Any outcome but `purchased` leaves the tier unchanged. */
export async function purchaseTier(
  { ports, tierStore }: ServiceContext,
  tier: PaidTier,
): Promise<PurchaseOutcome> {
  const outcome = await ports.billing.purchase(tier);
  if (outcome === 'purchased') tierStore.setState({ tier: await ports.billing.currentTier() });
  return outcome;
}

export async function restorePurchases({ ports, tierStore }: ServiceContext): Promise<Tier> {
  const tier = await ports.billing.restore();
  tierStore.setState({ tier });
  return tier;
}
