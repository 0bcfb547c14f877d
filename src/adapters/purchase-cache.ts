import { mapPaidTiers, NO_PURCHASES, type Purchases, purchasesSchema } from '@/lib/billing/purchases';
import type { KeyValueStore } from '@/ports/key-value-store';

export const PURCHASES_KEY = 'verified-purchases';

/** The last verified purchases, in memory and in `storage`. */
export function createPurchaseCache(storage: KeyValueStore) {
  let cachedPurchases: Promise<Purchases> | undefined;

  /** An unreadable value must not stop the launch, whose refresh verifies the purchases again. */
  async function loadPurchases(): Promise<Purchases> {
    try {
      const json = await storage.getItem(PURCHASES_KEY);
      return json === null ? NO_PURCHASES : purchasesSchema.parse(JSON.parse(json));
    } catch (error) {
      console.warn(error);
      return NO_PURCHASES;
    }
  }

  function getPurchases(): Promise<Purchases> {
    cachedPurchases ??= loadPurchases();
    return cachedPurchases;
  }

  async function setPurchases(purchases: Purchases) {
    cachedPurchases = Promise.resolve(purchases);
    // The App Store never reports a declined approval, so a stored `pending` would never end.
    const settled = mapPaidTiers((tier) => (purchases[tier] === 'pending' ? 'none' : purchases[tier]));
    // The user has paid even when the write fails.
    await storage.setItem(PURCHASES_KEY, JSON.stringify(settled)).catch(console.warn);
  }

  return { getPurchases, setPurchases };
}
