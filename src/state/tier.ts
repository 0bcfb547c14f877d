import { type Href, router } from 'expo-router';
import { useStore } from 'zustand';

import { type Feature, hasAccess, type Tier } from '@/lib/tiers';
import { canAddRecord, type LimitedFeature } from '@/services/access';
import type { ServiceContext } from '@/services/context';

import { openUpgrade } from './actions';
import { useServiceContext } from './service-context';

export function useTier(): Tier {
  return useStore(useServiceContext().tierStore, (state) => state.tier);
}

export function useHasFeature(feature: Exclude<Feature, LimitedFeature>): boolean {
  return hasAccess(useTier(), feature);
}

/** Opens the form at `href`, or Upgrade when the free limit of `feature` is reached. */
export async function openFormWithinLimit(context: ServiceContext, feature: LimitedFeature, href: Href) {
  if (await canAddRecord(context, feature)) router.push(href);
  else openUpgrade(feature);
}
