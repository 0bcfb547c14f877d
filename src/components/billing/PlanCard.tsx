import { router } from 'expo-router';

import { PAID_TIERS } from '@/lib/billing/purchases';
import { includesTier, type Tier, TIER_LABELS } from '@/lib/tiers';
import { usePurchases } from '@/state/billing';
import { useTier } from '@/state/tier';

import { Button } from '../Button';
import { Column, Row } from '../Flex';
import { HeroCard } from '../HeroCard';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { getStatusNotice } from './store-notices';
import { UsageMeters } from './UsageMeters';

const PLAN_SUMMARIES: Record<Tier, string> = {
  free: 'One purchase lifts every limit. No subscription.',
  premium: 'Yours to keep. Business adds invoices and 1099 summaries.',
  business: 'Everything is unlocked, and yours to keep.',
};

/** The user's tier, and any pending or revoked purchase above it. */
export function PlanCard() {
  const currentTier = useTier();
  const purchases = usePurchases();
  return (
    <>
      <HeroCard>
        <Row isWrapping gap="sm" justify="space-between">
          <Column>
            <Text variant="label" color="onHero">
              Your plan
            </Text>
            <Text variant="subtitle" role="heading">
              {TIER_LABELS[currentTier]}
            </Text>
          </Column>
          <Button
            isCompact
            variant={currentTier === 'free' ? 'onHero' : 'secondary'}
            label={currentTier === 'free' ? 'Upgrade or restore' : 'See plans'}
            onPress={() => router.push('/upgrade')}
          />
        </Row>
        {currentTier === 'free' && <UsageMeters />}
        <Text variant="caption" color="onHero">
          {PLAN_SUMMARIES[currentTier]}
        </Text>
      </HeroCard>
      {PAID_TIERS.filter((tier) => !includesTier(currentTier, tier)).map((tier) => {
        const notice = getStatusNotice(tier, purchases[tier]);
        return notice && <Notice key={tier} {...notice} />;
      })}
    </>
  );
}
