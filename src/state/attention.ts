import { MINUTE_MS } from '@/lib/calendar-date';
import { listAttentionItems } from '@/services/attention';

import { useServiceQuery } from './queries';

export function useAttentionItems() {
  return useServiceQuery(['attentionItems'], listAttentionItems, { refetchIntervalMs: MINUTE_MS });
}
