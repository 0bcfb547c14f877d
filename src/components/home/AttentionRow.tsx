import { type Href, router } from 'expo-router';

import type { AttentionItem, AttentionKind } from '@/lib/attention';
import { useFormatter } from '@/state/settings';
import type { ColorName } from '@/theme';

import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';

const KIND_STYLES: Record<
  AttentionKind,
  { icon: IconName; color: ColorName; getHref: (id: string) => Href }
> = {
  wrapUp: {
    icon: 'check-circle',
    color: 'income',
    getHref: (id) => ({ pathname: '/bookings/wrap-up', params: { id } }),
  },
  followUp: { icon: 'bell', color: 'date', getHref: (id) => ({ pathname: '/venues/[id]', params: { id } }) },
  overdueBalance: {
    icon: 'clock',
    color: 'expense',
    getHref: (id) => ({ pathname: '/bookings/[id]', params: { id } }),
  },
  overdueInvoice: {
    icon: 'file-text',
    color: 'expense',
    getHref: (id) => ({ pathname: '/invoices/[id]', params: { id } }),
  },
  unsentInvoice: {
    icon: 'send',
    color: 'booked',
    getHref: (id) => ({ pathname: '/invoices/[id]', params: { id } }),
  },
  backupProblem: { icon: 'cloud-off', color: 'expense', getHref: () => '/backup' },
  recoveryCode: { icon: 'key', color: 'person', getHref: () => '/backup/recovery-code' },
};

interface AttentionRowProps {
  item: AttentionItem;
}

export function AttentionRow({ item }: AttentionRowProps) {
  const { formatAmount } = useFormatter();
  const { icon, color, getHref } = KIND_STYLES[item.kind];
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={item.title}
      subtitle={item.detail}
      value={item.amountCents === undefined ? undefined : formatAmount(item.amountCents)}
      valueColor={color}
      onPress={() => router.push(getHref(item.recordId))}
    />
  );
}
