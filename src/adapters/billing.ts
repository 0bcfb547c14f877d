import type { Billing } from '@/ports/billing';

/** A build without a store connection stays on the free tier. */
export const billing: Billing = {
  purchase: async () => 'unavailable',
  restore: async () => 'free',
  currentTier: async () => 'free',
};
