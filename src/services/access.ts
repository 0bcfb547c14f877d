import type { Db } from '@/db/database';
import { countTypedEntries } from '@/db/money-entries';
import { countVenues } from '@/db/venues';
import { type Feature, hasAccess, TierError } from '@/lib/tiers';

import type { ServiceContext } from './context';

export const RECORD_COUNTERS = {
  venues: countVenues,
  moneyEntries: (db: Db) => countTypedEntries(db, ['income', 'expense', 'tip']),
  mileageEntries: (db: Db) => countTypedEntries(db, ['mileage']),
};

/** A feature that the free tier allows up to a number of records. */
export type LimitedFeature = keyof typeof RECORD_COUNTERS;

export function hasFeature(context: ServiceContext, feature: Exclude<Feature, LimitedFeature>): boolean {
  return hasAccess(context.tierStore.getState().tier, feature);
}

export function assertFeature(context: ServiceContext, feature: Exclude<Feature, LimitedFeature>) {
  if (!hasFeature(context, feature)) throw new TierError(feature);
}

/** Whether the tier allows `addedCount` more records. */
export async function hasCapacity(context: ServiceContext, db: Db, feature: LimitedFeature, addedCount = 1) {
  const { tier } = context.tierStore.getState();
  if (addedCount === 0 || hasAccess(tier, feature, Infinity)) return true;
  return hasAccess(tier, feature, (await RECORD_COUNTERS[feature](db)) + addedCount);
}

/** Call it inside the transaction that adds the records. */
export async function assertCapacity(
  context: ServiceContext,
  db: Db,
  feature: LimitedFeature,
  addedCount = 1,
) {
  if (!(await hasCapacity(context, db, feature, addedCount))) throw new TierError(feature);
}

export function canAddRecord(context: ServiceContext, feature: LimitedFeature): Promise<boolean> {
  return context.database.runQuery((db) => hasCapacity(context, db, feature));
}
