import { type Feature, FEATURE_RULES } from '@/lib/tiers';
import { openUpgrade } from '@/state/actions';

import { SuggestionRow } from './SuggestionRow';

interface LockedRowProps {
  feature: Feature;
  title: string;
}

/** Stands where a part of a screen is beyond the user's tier, and opens Upgrade. */
export function LockedRow({ feature, title }: LockedRowProps) {
  return (
    <SuggestionRow
      icon="lock"
      iconColor="date"
      title={title}
      subtitle={FEATURE_RULES[feature].lockedMessage}
      onPress={() => openUpgrade(feature)}
    />
  );
}
