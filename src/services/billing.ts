import type { PaidTier } from '@/lib/tiers';
import type { PurchaseOutcome, StoreFailure } from '@/ports/billing';

import type { ServiceContext } from './context';

/** It notifies subscribers even of an equal tier, so that screens reload a pending or revoked status. */
async function publishTier({ ports, tierStore }: ServiceContext) {
  tierStore.setState({ tier: await ports.billing.currentTier() });
}

/** Any outcome but `purchased` leaves the tier unchanged. */
export async function purchaseTier(context: ServiceContext, tier: PaidTier): Promise<PurchaseOutcome> {
  const outcome = await context.ports.billing.purchase(tier);
  await publishTier(context);
  return outcome;
}

export async function restorePurchases(context: ServiceContext): Promise<'restored' | StoreFailure> {
  const outcome = await context.ports.billing.restore();
  await publishTier(context);
  return outcome;
}

/** Applies what happened outside the app: an approval, a refund, or a purchase on another phone. */
export async function refreshTier(context: ServiceContext) {
  if (await context.ports.billing.refreshPurchases()) await publishTier(context);
}
