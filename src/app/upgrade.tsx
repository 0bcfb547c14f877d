import { useLocalSearchParams } from 'expo-router';

import { PurchaseControls } from '@/components/billing/PurchaseControls';
import { FAILURE_NOTICES } from '@/components/billing/store-notices';
import { TierCard } from '@/components/billing/TierCard';
import { UpgradeHeadline } from '@/components/billing/UpgradeHeadline';
import { useCheckout } from '@/components/billing/use-checkout';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { Text } from '@/components/Text';
import { PAID_TIERS } from '@/lib/billing/purchases';
import { FEATURE_RULES, includesTier, isFeature } from '@/lib/tiers';
import { usePriceList } from '@/state/billing';
import { useTier } from '@/state/tier';

export default function UpgradeScreen() {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  const rule = isFeature(feature) ? FEATURE_RULES[feature] : undefined;
  const currentTier = useTier();
  const { data: priceList, isFetching, refetch } = usePriceList();
  const checkout = useCheckout(rule?.requiredTier);
  const featuredTier = currentTier === 'free' ? (rule?.requiredTier ?? 'premium') : 'business';
  const orderedTiers = [featuredTier, ...PAID_TIERS.filter((tier) => tier !== featuredTier)];

  return (
    <Screen header={<ScreenHeader title={currentTier === 'business' ? 'Your plan' : 'Upgrade'} isModal />}>
      <ScrollBody>
        <UpgradeHeadline />
        {rule && !includesTier(currentTier, rule.requiredTier) && (
          <Notice icon="lock" title={rule.lockedMessage} />
        )}
        {priceList?.failure && currentTier !== 'business' && (
          <>
            <Notice {...FAILURE_NOTICES[priceList.failure]} />
            <Button variant="secondary" label="Try again" isBusy={isFetching} onPress={refetch} />
          </>
        )}
        {orderedTiers.map((tier) => (
          <TierCard key={tier} tier={tier} price={priceList?.prices[tier]} isFeatured={tier === featuredTier}>
            <PurchaseControls
              tier={tier}
              checkout={checkout}
              isOnHero={tier === featuredTier}
              isOnSale={!priceList || priceList.prices[tier] !== undefined}
            />
          </TierCard>
        ))}
        <TierCard tier="free" />
        <Button
          variant="secondary"
          icon="refresh-cw"
          label="Restore purchases"
          isBusy={checkout.isRestoring}
          isDisabled={checkout.isPurchasing}
          onPress={checkout.startRestore}
        />
        <Text variant="caption">
          A purchase belongs to your store account, so you can restore it on a new phone. It doesn’t move
          between iPhone and Android.
        </Text>
      </ScrollBody>
    </Screen>
  );
}
