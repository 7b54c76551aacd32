import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { PagedQuery } from '../../../hooks/usePagedQuery';
import { spacing } from '../../../theme';
import { CardRow, ListSkeleton, Notice, Screen } from '../../ui';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { LastUpdated } from './LastUpdated';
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
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(() => query.refetch());
  const items = query.data;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  function renderNextPagePlaceholder(): ReactElement {
    if (!isOnline) {
      return <Notice message={t('common.offlineDescription')} />;
    }
    if (query.isFetchNextPageError) {
      return (
        <Notice
          tone="danger"
          message={t('common.loadFailed')}
          action={{ label: t('common.retry'), onPress: loadNextPage }}
        />
      );
    }
    return <ListSkeleton rowCount={2} />;
  }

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

  const isOutdated = !isOnline || query.isRefetchError;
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
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.xxl }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        isOutdated ? (
          <LastUpdated updatedAtMs={query.dataUpdatedAt} />
        ) : undefined
      }
      ListFooterComponent={
        <View style={{ paddingBottom: insets.bottom }}>
          {query.hasNextPage && renderNextPagePlaceholder()}
        </View>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
