import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PagedQuery } from '../../../hooks/usePagedQuery';
import { spacing } from '../../../theme';
import { CardRow, ListSkeleton, Screen } from '../../ui';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { LastUpdated } from './LastUpdated';
import { loadNextPage, NextPageFooter } from './NextPageFooter';
import { QueryPlaceholder } from './QueryPlaceholder';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  emptyState: ReactElement;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** A card of rows that loads its next page while scrolling. Its screen sets `isScrollable` to false. */
export function PagedList<Item>({
  query,
  emptyState,
  getKey,
  renderItem,
}: PagedListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(() => query.refetch());
  const items = query.data;

  if (!items?.length) {
    return (
      <Screen refreshControl={refreshControl}>
        {items ? (
          emptyState
        ) : (
          <QueryPlaceholder
            query={query}
            skeleton={<ListSkeleton rowCount={6} />}
          />
        )}
      </Screen>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderItem(item)}
        </CardRow>
      )}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.xxl }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<LastUpdated query={query} />}
      ListFooterComponent={
        <View style={{ paddingBottom: insets.bottom }}>
          <NextPageFooter query={query} />
        </View>
      }
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
