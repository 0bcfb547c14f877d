import { useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { goBack } from '@/components/screen/navigation';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { PAID_TIERS } from '@/lib/billing/purchases';
import { FEATURE_RULES, isFeature, type PaidTier, TIER_LABELS } from '@/lib/tiers';
import { purchaseTier, restorePurchases } from '@/services/billing';
import { useAction } from '@/state/actions';

export default function UpgradeScreen() {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  const [buyTier] = useAction(async (context, tier: PaidTier) => {
    if ((await purchaseTier(context, tier)) === 'purchased') goBack();
  });
  const [restoreTier] = useAction(restorePurchases);
  return (
    <Screen header={<ScreenHeader title="Upgrade" isModal />}>
      <ScrollBody>
        {isFeature(feature) && <Notice icon="lock" title={FEATURE_RULES[feature].lockedMessage} />}
        {PAID_TIERS.map((tier) => (
          <Button key={tier} label={`Get ${TIER_LABELS[tier]}`} onPress={() => buyTier(tier)} />
        ))}
        <Button variant="secondary" label="Restore purchases" onPress={restoreTier} />
      </ScrollBody>
    </Screen>
  );
}
