import { router } from 'expo-router';

import { useAttentionItems } from '@/state/attention';

import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';
import { AttentionRow } from './AttentionRow';

const MIN_VISIBLE_COUNT = 3;

/** Displays the first item of every kind, so that a long backlog of one kind hides no other. */
export function AttentionSection() {
  const { data: items = [] } = useAttentionItems();
  if (items.length === 0) return null;

  const visibleItems =
    items.length <= MIN_VISIBLE_COUNT
      ? items
      : items.filter((item, index) => item.kind !== items[index - 1]?.kind);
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
