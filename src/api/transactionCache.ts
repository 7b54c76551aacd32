import {
  replaceEqualDeep,
  type InfiniteData,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import type { HistoryFilter, Schemas, Transaction } from '../types/api';
import { compareByNewest, matchesFilter } from '../utils/historyFilter';
import { getRefundedYen } from '../utils/transactions';
import { invalidateQueryKeys, keepFirstPage } from './queryClient';
import { queryKeys } from './queryKeys';
import { applyTaxPayment } from './taxSlipCache';

export type HistoryData = InfiniteData<Schemas['TransactionPage']>;

/**
 * A transaction never returns to a lower stage: under review, pending, result.
 * Results have no order, because an administrator can correct one, so the latest to arrive wins.
 */
function getStage({ status, isUnderReview }: Transaction): number {
  if (isUnderReview) {
    return 0;
  }
  return status === 'pending' ? 1 : 2;
}

export function listHistoryItems(data: HistoryData | undefined): Transaction[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Returns the latest state that the transaction's own query or any list holds. */
export function findCachedTransaction(
  queryClient: QueryClient,
  transactionId: string
): Transaction | undefined {
  return queryClient
    .getQueriesData<HistoryData>({ queryKey: queryKeys.allHistories })
    .flatMap(([, data]) => listHistoryItems(data))
    .filter(({ id }) => id === transactionId)
    .concat(
      queryClient.getQueryData<Transaction>(
        queryKeys.transaction(transactionId)
      ) ?? []
    )
    .sort((left, right) => getStage(right) - getStage(left))[0];
}

function hasItem(data: HistoryData, transaction: Transaction): boolean {
  return listHistoryItems(data).some(({ id }) => id === transaction.id);
}

function updatePages(
  data: HistoryData,
  updateItems: (items: Transaction[], pageIndex: number) => Transaction[]
): HistoryData {
  const pages = data.pages.map((page, pageIndex) => ({
    ...page,
    items: updateItems(page.items, pageIndex),
  }));
  return { ...data, pages };
}

/** A transaction that belongs on a page that is not loaded is left out. */
function upsertItem(data: HistoryData, transaction: Transaction): HistoryData {
  if (hasItem(data, transaction)) {
    return updatePages(data, (items) =>
      items.map((item) => (item.id === transaction.id ? transaction : item))
    );
  }
  const targetPageIndex = data.pages.findIndex(
    ({ items, nextCursor }) =>
      nextCursor === null ||
      items.some((item) => compareByNewest(transaction, item) <= 0)
  );
  return updatePages(data, (items, pageIndex) =>
    pageIndex === targetPageIndex
      ? [transaction, ...items].sort(compareByNewest)
      : items
  );
}

function applyToList(
  data: HistoryData,
  filter: HistoryFilter,
  transaction: Transaction
): HistoryData {
  // A search keeps the rows that it has until its refetch.
  const query = hasItem(data, transaction) ? undefined : filter.query;
  return matchesFilter(transaction, { ...filter, query })
    ? upsertItem(data, transaction)
    : updatePages(data, (items) =>
        items.filter(({ id }) => id !== transaction.id)
      );
}

function updateList(
  queryClient: QueryClient,
  { queryKey, state }: Query,
  transaction: Transaction
): void {
  const [, filter] = queryKey as ReturnType<typeof queryKeys.history>;
  // A request in flight would restore the pages that it started from, so it starts again.
  const needsRefetch = state.isInvalidated || state.fetchStatus !== 'idle';
  queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData<HistoryData>(
    queryKey,
    (data) => data && applyToList(data, filter, transaction),
    { updatedAt: state.dataUpdatedAt }
  );
  if (needsRefetch || filter.query) {
    queryClient.invalidateQueries({ queryKey, exact: true });
  }
}

function invalidateTotals(queryClient: QueryClient): Promise<unknown> {
  return invalidateQueryKeys(queryClient, [
    queryKeys.accountTotals,
    queryKeys.allMonthlyTotals,
  ]);
}

/** A result that a list finds before its push message also changes the totals. */
export function invalidateTotalsOnChange(
  queryClient: QueryClient,
  fetchedItems: Transaction[]
): void {
  const hasChanged = fetchedItems.some((item) => {
    const cached = findCachedTransaction(queryClient, item.id);
    return (
      cached &&
      (cached.status !== item.status ||
        getRefundedYen(cached) !== getRefundedYen(item))
    );
  });
  if (hasChanged) {
    invalidateTotals(queryClient);
  }
}

/** Refetches the totals, and the first page of every list. */
export function refreshHistory(queryClient: QueryClient): Promise<unknown> {
  const lists = { queryKey: queryKeys.allHistories };
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll(lists)) {
    queryClient.setQueryData<HistoryData>(
      queryKey,
      (data) => data && keepFirstPage(data),
      { updatedAt: state.dataUpdatedAt }
    );
  }
  return Promise.all([
    queryClient.invalidateQueries(lists),
    invalidateTotals(queryClient),
  ]);
}

/** Like `cacheTransaction`, for the response of the transaction's own query. */
export function cacheFetchedTransaction(
  queryClient: QueryClient,
  received: Transaction
): Transaction {
  const queryKey = queryKeys.transaction(received.id);
  const applied = queryClient.getQueryData<Transaction>(queryKey);
  const cached = findCachedTransaction(queryClient, received.id);
  const latest = replaceEqualDeep(
    applied,
    cached && getStage(cached) > getStage(received) ? cached : received
  );
  if (latest === applied) {
    return latest;
  }

  queryClient.setQueryData(queryKey, latest);
  queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.allHistories })
    .forEach((list) => updateList(queryClient, list, latest));

  invalidateTotals(queryClient);
  if (received.type === 'transfer') {
    queryClient.invalidateQueries({ queryKey: queryKeys.payees });
  }
  if (latest.type === 'taxPayment') {
    applyTaxPayment(queryClient, latest);
  }
  return latest;
}

/** Shows a transaction's new state on every screen without downloading a list, and returns the latest known state. */
export function cacheTransaction(
  queryClient: QueryClient,
  received: Transaction
): Transaction {
  // A request in flight would restore the earlier state.
  queryClient.cancelQueries({ queryKey: queryKeys.transaction(received.id) });
  return cacheFetchedTransaction(queryClient, received);
}
