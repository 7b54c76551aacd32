import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { refreshHistory } from '../../../api/transactionCache';
import { useHistory } from '../../../hooks/useHistory';
import { useRuntime } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme';
import type { HistoryFilter } from '../../../types/api';
import {
  LastUpdated,
  loadNextPage,
  NextPageFooter,
  QueryPlaceholder,
  TransactionItem,
  usePullToRefresh,
} from '../../common';
import { CardRow, ListSkeleton } from '../../ui';
import { groupByMonth, type HistoryRow } from '../utils/groupByMonth';
import { MonthHeader } from './MonthHeader';

interface HistoryListProps {
  filter: HistoryFilter;
  /** Scrolls with the rows. */
  header: ReactElement;
  emptyState: ReactElement;
}

export function HistoryList({
  filter,
  header,
  emptyState,
}: HistoryListProps): ReactElement {
  const { queryClient } = useRuntime();
  const { query, entries } = useHistory(filter);
  const rows = useMemo(() => groupByMonth(entries), [entries]);
  const refreshControl = usePullToRefresh(() => refreshHistory(queryClient));
  const listRef = useRef<FlashListRef<HistoryRow>>(null);
  // With equal keys, the list would keep a row of the previous filter in view.
  const keyPrefix = JSON.stringify(filter);

  // The type is chosen just above the rows, so its change keeps the offset.
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filter.status, filter.accountId, filter.month, filter.query]);

  function renderRow(row: HistoryRow): ReactElement {
    return row.type === 'month' ? (
      <MonthHeader month={row.month} filter={filter} />
    ) : (
      <CardRow isFirst={row.isFirst} isLast={row.isLast}>
        <TransactionItem entry={row.entry} />
      </CardRow>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={({ key }) => keyPrefix + key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => renderRow(item)}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.xxl }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <>
          {header}
          <LastUpdated query={query} />
        </>
      }
      ListEmptyComponent={
        <View style={styles.placeholder}>
          {query.data ? (
            emptyState
          ) : (
            <QueryPlaceholder
              query={query}
              skeleton={<ListSkeleton rowCount={7} />}
            />
          )}
        </View>
      }
      ListFooterComponent={<NextPageFooter query={query} />}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      // A fast fling mounts extra rows, which the list would otherwise keep.
      maxItemsInRecyclePool={20}
    />
  );
}

const styles = StyleSheet.create({
  list: {
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
  placeholder: { paddingTop: spacing.md },
});
