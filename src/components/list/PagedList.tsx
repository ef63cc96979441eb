import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { PagedQueryState } from '../../types/paging';
import { QueryFallback } from '../ui';

/** Anchoring to the first visible row would scroll the header away when a row is added above it. */
const SCROLL_ANCHORING = { disabled: true };

interface PagedListProps<Item> {
  query: PagedQueryState<Item>;
  getKey(item: Item): string;
  renderItem: ListRenderItem<Item>;
  header?: ReactElement;
  emptyView: ReactElement;
}

/** A virtualised list that loads its next page near the end, with loading and failed states. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  header,
  emptyView,
}: PagedListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const nextPageQuery = { hasFailed: query.hasNextPageFailed, reloadData: query.loadNextPage };

  return (
    <FlashList
      ref={listRef}
      testID="paged-list"
      tabIndex={0}
      data={query.data}
      keyExtractor={getKey}
      renderItem={renderItem}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header}
      ListEmptyComponent={query.data ? emptyView : <QueryFallback query={query} />}
      ListFooterComponent={query.hasNextPage ? <QueryFallback query={nextPageQuery} /> : null}
      onEndReached={query.hasNextPageFailed ? undefined : query.loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.md },
  separator: { height: spacing.smd },
});
