import type { ComponentProps } from 'react';

import type { PurchaseStatus } from '@/lib/billing/purchases';
import { type PaidTier, TIER_LABELS } from '@/lib/tiers';
import type { StoreFailure } from '@/ports/billing';

import type { Notice } from '../Notice';

type NoticeContent = ComponentProps<typeof Notice>;

export const FAILURE_NOTICES: Record<StoreFailure, NoticeContent> = {
  cancelled: {
    icon: 'x-circle',
    color: 'textSecondary',
    title: 'Purchase cancelled',
    message: 'Your plan hasn’t changed.',
  },
  refused: {
    icon: 'credit-card',
    color: 'expense',
    title: 'The purchase didn’t go through',
    message: 'Check your payment method, and that this phone allows purchases.',
  },
  offline: {
    icon: 'wifi-off',
    title: 'Can’t reach the store',
    message: 'Check your connection. What you already own keeps working offline.',
  },
  unavailable: {
    icon: 'shopping-bag',
    title: 'The store isn’t available',
    message: 'Check that you’re signed in to your phone’s app store, or try later.',
  },
};

export function getStatusNotice(tier: PaidTier, status: PurchaseStatus): NoticeContent | null {
  if (status === 'pending') {
    return {
      icon: 'clock',
      title: `${TIER_LABELS[tier]} is waiting for approval`,
      message: 'It unlocks as soon as your payment goes through.',
    };
  }
  if (status === 'revoked') {
    return {
      icon: 'rotate-ccw',
      title: `${TIER_LABELS[tier]} is no longer active`,
      message: 'It was refunded, or your store account changed. All your records are still here.',
    };
  }
  return null;
}
