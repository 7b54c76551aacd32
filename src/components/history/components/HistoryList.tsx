import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { refreshHistory } from '../../../api/transactionCache';
import { useHistory } from '../../../hooks/useHistory';
import { useIsOnline } from '../../../hooks/useIsOnline';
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
import { CardRow, ListSkeleton, Screen } from '../../ui';
import { useMonthlyTotals } from '../hooks/useMonthlyTotals';
import { groupByMonth, type HistoryRow } from '../utils/groupByMonth';
import { HistoryEmptyState } from './HistoryEmptyState';
import { MonthHeader } from './MonthHeader';

interface HistoryListProps {
  filter: HistoryFilter;
  onClearFilter: () => void;
}

export function HistoryList({
  filter,
  onClearFilter,
}: HistoryListProps): ReactElement {
  const { queryClient } = useRuntime();
  const isOnline = useIsOnline();
  const { query, entries } = useHistory(filter);
  const totals = useMonthlyTotals(filter);
  const rows = useMemo(() => groupByMonth(entries), [entries]);
  const refreshControl = usePullToRefresh(() => refreshHistory(queryClient));

  function renderRow(row: HistoryRow): ReactElement {
    if (row.type === 'month') {
      return (
        <MonthHeader
          month={row.month}
          total={totals?.find(({ month }) => month === row.month)}
        />
      );
    }
    return (
      <CardRow isFirst={row.isFirst} isLast={row.isLast}>
        <TransactionItem entry={row.entry} />
      </CardRow>
    );
  }

  if (rows.length === 0) {
    return (
      <Screen refreshControl={refreshControl}>
        {query.data ? (
          <HistoryEmptyState filter={filter} onClearFilter={onClearFilter} />
        ) : (
          <QueryPlaceholder
            query={query}
            skeleton={<ListSkeleton rowCount={7} />}
          />
        )}
      </Screen>
    );
  }

  const isOutdated =
    query.dataUpdatedAt > 0 && (!isOnline || query.isRefetchError);
  return (
    <FlashList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => renderRow(item)}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.xxl }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        isOutdated ? (
          <LastUpdated updatedAtMs={query.dataUpdatedAt} />
        ) : undefined
      }
      ListFooterComponent={<NextPageFooter query={query} />}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={2}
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
});
