import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { includesTier, type Tier, TIER_LABELS } from '@/lib/tiers';
import { useTier } from '@/state/tier';
import { spacing } from '@/theme';

import { Badge } from '../Badge';
import { Card } from '../Card';
import { Row } from '../Flex';
import { HeroCard } from '../HeroCard';
import { Text } from '../Text';
import { BenefitList } from './BenefitList';

interface TierCardProps {
  tier: Tier;
  price?: string;
  isFeatured?: boolean;
  /** The purchase controls. */
  children?: ReactNode;
}

export function TierCard({ tier, price, isFeatured = false, children }: TierCardProps) {
  const currentTier = useTier();
  const isIncluded = includesTier(currentTier, tier);
  const content = (
    <>
      <Row isWrapping gap="sm" justify="space-between">
        <Text variant="subtitle" role="heading">
          {TIER_LABELS[tier]}
        </Text>
        {isIncluded && (
          <Badge
            icon="check"
            label={tier === currentTier ? 'Your plan' : 'Included'}
            color={isFeatured ? 'onHero' : 'income'}
          />
        )}
        {!isIncluded && price !== undefined && (
          <Row gap="xs" align="baseline">
            <Text variant="heading">{price}</Text>
            <Text variant="caption" color={isFeatured ? 'onHero' : 'textSecondary'}>
              once
            </Text>
          </Row>
        )}
      </Row>
      {!isIncluded && children}
      <BenefitList tier={tier} isOnHero={isFeatured} />
    </>
  );
  return isFeatured ? <HeroCard>{content}</HeroCard> : <Card style={styles.card}>{content}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
