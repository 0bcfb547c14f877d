import type { PaidTier } from '@/lib/tiers';
import type { PurchaseOutcome, StoreFailure } from '@/ports/billing';

import type { ServiceContext } from './context';

/** Copies the last verified tier to `tierStore`, whose subscribers are called only for a change. */
async function publishTier({ ports, tierStore }: ServiceContext) {
  const tier = await ports.billing.currentTier();
  if (tier !== tierStore.getState().tier) tierStore.setState({ tier });
}

/** Any outcome but `purchased` leaves the tier unchanged. */
export async function purchaseTier(context: ServiceContext, tier: PaidTier): Promise<PurchaseOutcome> {
  const outcome = await context.ports.billing.purchase(tier);
  await publishTier(context);
  return outcome;
}

export async function restorePurchases(
  context: ServiceContext,
): Promise<'restored' | 'notFound' | StoreFailure> {
  const outcome = await context.ports.billing.restore();
  await publishTier(context);
  return outcome === 'restored' && context.tierStore.getState().tier === 'free' ? 'notFound' : outcome;
}

/** Applies what happened outside the app: an approval, a refund, or a purchase on another phone. */
export async function refreshTier(context: ServiceContext) {
  await context.ports.billing.refreshPurchases();
  await publishTier(context);
}
