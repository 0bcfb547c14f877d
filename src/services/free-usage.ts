import { FEATURE_RULES } from '@/lib/tiers';

import { type LimitedFeature, RECORD_COUNTERS } from './access';
import type { ServiceContext } from './context';

interface FreeUsage {
  feature: LimitedFeature;
  recordCount: number;
  freeLimit: number;
}

/** How much of each free limit is in use. */
export function listFreeUsage({ database }: ServiceContext): Promise<FreeUsage[]> {
  const features = Object.keys(RECORD_COUNTERS) as LimitedFeature[];
  return Promise.all(
    features.map(async (feature) => ({
      feature,
      recordCount: await database.runQuery(RECORD_COUNTERS[feature]),
      freeLimit: FEATURE_RULES[feature].freeLimit,
    })),
  );
}
