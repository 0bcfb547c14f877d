import { z } from 'zod';

import type { PaidTier, Tier } from '../tiers';

/** In ascending order. Each is one product in the stores. */
export const PAID_TIERS = ['premium', 'business'] as const satisfies PaidTier[];

/** `revoked` is a product that was owned and that the store has withdrawn, as after a refund. */
export const purchasesSchema = z.record(z.enum(PAID_TIERS), z.enum(['none', 'pending', 'owned', 'revoked']));

export type Purchases = z.output<typeof purchasesSchema>;
export type PurchaseStatus = Purchases[PaidTier];
export type ReportedStatus = Exclude<PurchaseStatus, 'revoked'>;

/** What the store says about each product. A product that it has no record of is absent. */
export type StoreReport = Partial<Record<PaidTier, ReportedStatus>>;

export const NO_PURCHASES: Purchases = { premium: 'none', business: 'none' };

export function mapPaidTiers<Value>(getValue: (tier: PaidTier) => Value): Record<PaidTier, Value> {
  return { premium: getValue('premium'), business: getValue('business') };
}

export function getOwnedTier(purchases: Purchases): Tier {
  return PAID_TIERS.findLast((tier) => purchases[tier] === 'owned') ?? 'free';
}

export function applyStoreReport(purchases: Purchases, report: StoreReport): Purchases {
  return mapPaidTiers((tier) => {
    const wasOwned = purchases[tier] === 'owned' || purchases[tier] === 'revoked';
    return report[tier] === 'none' && wasOwned ? 'revoked' : (report[tier] ?? purchases[tier]);
  });
}
