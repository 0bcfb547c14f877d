import { router } from 'expo-router';

import { selectHomeItems } from '@/lib/attention';
import { useAttentionItems } from '@/state/attention';

import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';
import { AttentionRow } from './AttentionRow';

export function AttentionSection() {
  const { data: items = [] } = useAttentionItems();
  if (items.length === 0) return null;

  const visibleItems = selectHomeItems(items);
  const seeAllAction = { label: `See all ${items.length}`, onPress: () => router.push('/attention') };
  return (
    <>
      <SectionHeader
        title="Needs attention"
        action={visibleItems.length < items.length ? seeAllAction : undefined}
      />
      <RowGroup>
        {visibleItems.map((item) => (
          <AttentionRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </>
  );
}
