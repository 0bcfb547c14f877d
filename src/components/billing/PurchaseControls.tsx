import { StyleSheet, View } from 'react-native';

import { type PaidTier, TIER_LABELS } from '@/lib/tiers';
import { usePurchases } from '@/state/billing';
import { colors, radii } from '@/theme';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { FAILURE_NOTICES, getStatusNotice } from './store-notices';
import type { Checkout } from './use-checkout';

interface PurchaseControlsProps {
  tier: PaidTier;
  checkout: Checkout;
  isOnHero: boolean;
  isOnSale: boolean;
}

export function PurchaseControls({ tier, checkout, isOnHero, isOnSale }: PurchaseControlsProps) {
  const status = usePurchases()[tier];
  const attempt = checkout.attempt?.tier === tier ? checkout.attempt : null;
  const isPurchasing = checkout.isPurchasing && attempt !== null;
  const notice = attempt?.failure ? FAILURE_NOTICES[attempt.failure] : getStatusNotice(tier, status);
  return (
    <>
      <Button
        label={`Get ${TIER_LABELS[tier]}`}
        variant={isOnHero ? 'onHero' : 'secondary'}
        isBusy={isPurchasing}
        isDisabled={!isOnSale || (checkout.isBusy && !isPurchasing)}
        onPress={() => checkout.startPurchase(tier)}
      />
      {notice && (
        <View role="alert" style={styles.noticeBackground}>
          <Notice {...notice} />
        </View>
      )}
      {tier === 'business' && (
        <Text variant="caption" color={isOnHero ? 'onHero' : 'textSecondary'}>
          It costs the same whether or not you already own Premium.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A notice is translucent, and its text lacks contrast on the hero gradient.
  noticeBackground: { borderRadius: radii.card, backgroundColor: colors.sheetBackground },
});
