import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Schemas, Transaction } from '../types/api';
import { queryKeys } from './queryKeys';

export type HistoryData = InfiniteData<Schemas['TransactionPage']>;

/** A transaction only ever moves to a higher stage. */
function getStage({ status, isUnderReview }: Transaction): number {
  return isUnderReview
    ? 0
    : { pending: 1, completed: 2, failed: 2, refunded: 3, returned: 3 }[status];
}

function selectLaterState(
  cached: Transaction | undefined,
  received: Transaction
): Transaction {
  return cached && getStage(cached) > getStage(received) ? cached : received;
}

export function listHistoryItems(data: HistoryData | undefined): Transaction[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function findCachedTransaction(
  queryClient: QueryClient,
  transactionId: string
): Transaction | undefined {
  return queryClient
    .getQueriesData<HistoryData>({ queryKey: queryKeys.allHistories })
    .flatMap(([, data]) => listHistoryItems(data))
    .find(({ id }) => id === transactionId);
}

function replaceItem(data: HistoryData, transaction: Transaction): HistoryData {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((item) =>
      item.id === transaction.id ? selectLaterState(item, transaction) : item
    ),
  }));
  return { ...data, pages };
}

/** Adds the transaction if it belongs on the first page and is missing from it. */
function insertItem(data: HistoryData, transaction: Transaction): HistoryData {
  const [firstPage, ...laterPages] = data.pages;
  if (!firstPage || firstPage.items.some(({ id }) => id === transaction.id)) {
    return data;
  }
  const items = [transaction, ...firstPage.items].sort(
    (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt)
  );
  const belongsOnLaterPage =
    firstPage.nextCursor !== null && items.at(-1) === transaction;
  return belongsOnLaterPage
    ? data
    : { ...data, pages: [{ ...firstPage, items }, ...laterPages] };
}

/** Shows a transaction's new state on every screen at once, and returns the latest known state. */
export function cacheTransaction(
  queryClient: QueryClient,
  received: Transaction
): Transaction {
  const queryKey = queryKeys.transaction(received.id);
  const cached = queryClient.getQueryData<Transaction>(queryKey);
  if (cached && getStage(cached) >= getStage(received)) {
    return cached;
  }
  const latest = selectLaterState(
    findCachedTransaction(queryClient, received.id),
    received
  );
  queryClient.setQueryData(queryKey, latest);
  // A page request in flight would restore the pages that it started from.
  queryClient.cancelQueries({ queryKey: queryKeys.allHistories });
  queryClient.setQueriesData<HistoryData>(
    { queryKey: queryKeys.allHistories },
    (data) => data && replaceItem(data, latest)
  );
  queryClient.setQueryData<HistoryData>(
    queryKeys.history({}),
    (data) => data && insertItem(data, latest)
  );

  queryClient.invalidateQueries({ queryKey: queryKeys.allHistories });
  queryClient.invalidateQueries({ queryKey: queryKeys.allMonthlyTotals });
  if (received.type === 'transfer') {
    queryClient.invalidateQueries({ queryKey: queryKeys.payees });
  }
  return latest;
}
