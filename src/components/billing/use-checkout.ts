import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { includesTier, type PaidTier, TIER_LABELS } from '@/lib/tiers';
import type { StoreFailure } from '@/ports/billing';
import { purchaseTier, restorePurchases } from '@/services/billing';
import { useAction } from '@/state/actions';
import { showToast } from '@/state/toast';

import { playSuccessHaptic } from '../haptics';
import { goBack } from '../screen/navigation';

const RESTORE_FAILURE_MESSAGES: Record<StoreFailure, string> = {
  // StoreKit also reports a restore without a network as cancelled.
  cancelled: 'Nothing was restored. It needs a connection and your store sign-in.',
  refused: 'The store didn’t accept the request. Try again later.',
  offline: 'Can’t reach the store. Check your connection and try again.',
  unavailable: 'The store isn’t available. Check that you’re signed in to it.',
};

export type Checkout = ReturnType<typeof useCheckout>;

/** The actions of Upgrade. A purchase closes the screen, as does a restore that reaches `requiredTier`. */
export function useCheckout(requiredTier: PaidTier | undefined) {
  const navigation = useNavigation();
  const [attempt, setAttempt] = useState<{ tier: PaidTier; failure?: StoreFailure } | null>(null);

  /** The user can leave before the store answers. Going back then would close the screen beneath. */
  function closeUpgrade() {
    if (navigation.isFocused()) goBack();
  }

  const [startPurchase, isPurchasing] = useAction(async (context, tier: PaidTier) => {
    setAttempt({ tier });
    const outcome = await purchaseTier(context, tier);
    if (outcome === 'purchased') {
      playSuccessHaptic();
      showToast({ message: `${TIER_LABELS[tier]} is yours. Thank you!` });
      closeUpgrade();
    } else if (outcome !== 'pending') {
      setAttempt({ tier, failure: outcome });
    }
  });

  const [startRestore, isRestoring] = useAction(async (context) => {
    setAttempt(null);
    const outcome = await restorePurchases(context);
    const { tier } = context.tierStore.getState();
    if (outcome !== 'restored') {
      showToast({ message: RESTORE_FAILURE_MESSAGES[outcome], isError: true });
    } else if (tier === 'free') {
      showToast({ message: 'This store account has no Showtally purchases.', isError: true });
    } else {
      showToast({ message: `${TIER_LABELS[tier]} restored` });
      if (requiredTier && includesTier(tier, requiredTier)) closeUpgrade();
    }
  });

  const isBusy = isPurchasing || isRestoring;
  return { attempt, isPurchasing, isRestoring, isBusy, startPurchase, startRestore };
}
