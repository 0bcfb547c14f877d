import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { PagedQuery } from '@/state/queries';
import { spacing } from '@/theme';

import { Column } from './Flex';
import { GroupedRow } from './GroupedRow';
import { LoadFailure } from './LoadFailure';
import { LoadingState } from './LoadingState';
import { useBodyPadding } from './screen/use-body-padding';

const RENDERED_SCREEN_COUNT = 7;

interface PagedListProps<Item> {
  /** A list that is already loaded whole passes `{ items }`. */
  query: Pick<PagedQuery<Item>, 'items'> & Partial<PagedQuery<Item>>;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactElement | null;
  /** Draws the items as the rows of one card, rather than as separate cards. */
  isGrouped?: boolean;
}

/** A screen's virtualized body, with its loading, failure and empty states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  footer,
  emptyState,
  isGrouped,
}: PagedListProps<Item>) {
  const items = query.status === 'error' ? [] : query.items;
  const placeholders = {
    pending: <LoadingState />,
    error: <LoadFailure onRetry={() => query.refetch?.()} />,
    success: emptyState,
  };

  function renderRow({ item, index }: { item: Item; index: number }) {
    if (!isGrouped) return <View style={styles.spaced}>{renderItem(item)}</View>;
    return (
      <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item)}
      </GroupedRow>
    );
  }

  // Not FlashList, which can throw "index out of bounds" when a filter shrinks its data.
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.spaced}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={
        footer ? (
          <Column gap="md" style={styles.footer}>
            {footer}
          </Column>
        ) : null
      }
      ListEmptyComponent={placeholders[query.status ?? 'success']}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={1}
      windowSize={RENDERED_SCREEN_COUNT}
      // On Android, clipping detaches a text field in the header, which closes the keyboard.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useBodyPadding()}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
  spaced: { paddingBottom: spacing.md },
});
