import { NO_PURCHASES, type Purchases } from '@/lib/billing/purchases';
import { listFreeUsage } from '@/services/free-usage';

import { useServiceQuery } from './queries';

export function usePriceList() {
  return useServiceQuery(['priceList'], ({ ports }) => ports.billing.fetchPrices());
}

export function usePurchases(): Purchases {
  return useServiceQuery(['purchases'], ({ ports }) => ports.billing.getPurchases()).data ?? NO_PURCHASES;
}

export function useFreeUsage() {
  return useServiceQuery(['freeUsage'], listFreeUsage);
}
