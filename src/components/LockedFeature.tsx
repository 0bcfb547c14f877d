import { type Feature, FEATURE_RULES, TIER_LABELS } from '@/lib/tiers';
import { openUpgrade } from '@/state/actions';

import { StateMessage } from './StateMessage';

interface LockedFeatureProps {
  feature: Feature;
  title: string;
  /** What the tier unlocks here. */
  message: string;
}

export function LockedFeature({ feature, title, message }: LockedFeatureProps) {
  const label = `Unlock with ${TIER_LABELS[FEATURE_RULES[feature].requiredTier]}`;
  return (
    <StateMessage
      icon="lock"
      color="date"
      title={title}
      message={message}
      action={{ label, onPress: () => openUpgrade(feature) }}
    />
  );
}
