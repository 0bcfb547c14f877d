import type { PaidTier, Tier } from '../tiers';

/** In ascending order. Each is one product in the stores. */
export const PAID_TIERS = ['premium', 'business'] as const satisfies PaidTier[];

export const PURCHASE_STATUSES = ['none', 'pending', 'owned', 'revoked'] as const;

/** `revoked` is a product that was owned and that the store no longer reports, as after a refund. */
export type PurchaseStatus = (typeof PURCHASE_STATUSES)[number];

export type Purchases = Record<PaidTier, PurchaseStatus>;

export const NO_PURCHASES: Purchases = { premium: 'none', business: 'none' };

export function getOwnedTier(purchases: Purchases): Tier {
  return PAID_TIERS.findLast((tier) => purchases[tier] === 'owned') ?? 'free';
}
