import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { keepFirstPage } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import type { HistoryData } from '../../../api/transactionCache';
import { useHistory } from '../../../hooks/useHistory';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRuntime } from '../../../hooks/useRuntime';
import { colors, radii, spacing } from '../../../theme';
import type { HistoryFilter } from '../../../types/api';
import {
  LastUpdated,
  QueryPlaceholder,
  TransactionItem,
  usePullToRefresh,
} from '../../common';
import { ListSkeleton, Notice, Screen } from '../../ui';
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
  const { t } = useTranslation();
  const { queryClient } = useRuntime();
  const isOnline = useIsOnline();
  const { query, entries } = useHistory(filter);
  const totals = useMonthlyTotals(filter);
  const rows = useMemo(() => groupByMonth(entries), [entries]);
  const refreshControl = usePullToRefresh(refreshList);

  function refreshList(): Promise<unknown> {
    queryClient.setQueryData<HistoryData>(
      queryKeys.history(filter),
      (data) => data && keepFirstPage(data)
    );
    queryClient.invalidateQueries({ queryKey: queryKeys.allMonthlyTotals });
    return query.refetch();
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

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
      <View
        style={[
          styles.row,
          row.isFirst && styles.firstRow,
          row.isLast && styles.lastRow,
        ]}
      >
        <View style={!row.isFirst && styles.divider}>
          <TransactionItem entry={row.entry} />
        </View>
      </View>
    );
  }

  function renderFooter(): ReactElement {
    if (!isOnline) {
      return <Notice message={t('history.olderOffline')} />;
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
      ListFooterComponent={query.hasNextPage ? renderFooter() : undefined}
      onEndReached={loadNextPage}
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
  row: { backgroundColor: colors.surface, paddingHorizontal: spacing.lg },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    marginBottom: spacing.md,
  },
  divider: { borderTopColor: colors.divider, borderTopWidth: 1 },
});
