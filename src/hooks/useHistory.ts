import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { readData } from '../api/client';
import { PERSISTED_QUERY, STALE_TIME_MS } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import {
  invalidateTotalsOnChange,
  listHistoryItems,
  type HistoryData,
} from '../api/transactionCache';
import type { HistoryFilter } from '../types/api';
import { isFilterEmpty, mergeSubmissions } from '../utils/historyFilter';
import type { HistoryEntry } from '../utils/transactions';
import { useRuntime, useSubmissionStore } from './useRuntime';

/** Every launch downloads the first page, so it is short. */
const FIRST_PAGE_SIZE = 20;
const PAGE_SIZE = 50;
const PENDING_POLL_INTERVAL_MS = 5000;

/** A refetch requests every loaded page in turn. A longer list is kept current by push messages, unless it is a search. */
const MAX_REFETCHED_PAGE_COUNT = 4;

const NO_FILTER: HistoryFilter = {};

interface History {
  query: UseInfiniteQueryResult<HistoryData>;
  /** The server's rows and this device's unanswered submissions, newest first. */
  entries: HistoryEntry[];
}

function canRefetch(data: HistoryData | undefined): boolean {
  return (data?.pages.length ?? 0) <= MAX_REFETCHED_PAGE_COUNT;
}

function isAwaitingResult(data: HistoryData | undefined): boolean {
  return listHistoryItems(data).some(
    ({ status, isUnderReview }) => status === 'pending' && !isUnderReview
  );
}

export function useHistory(filter: HistoryFilter = NO_FILTER): History {
  const { api, queryClient } = useRuntime();
  const submissions = useSubmissionStore((state) => state.submissions);
  const query = useInfiniteQuery({
    ...(isFilterEmpty(filter) && PERSISTED_QUERY),
    queryKey: queryKeys.history(filter),
    queryFn: async ({ pageParam: cursor }) => {
      const limit = cursor ? PAGE_SIZE : FIRST_PAGE_SIZE;
      const page = await readData(
        api.GET('/history', { params: { query: { ...filter, cursor, limit } } })
      );
      invalidateTotalsOnChange(queryClient, page.items);
      return page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: ({ state }) =>
      filter.query || canRefetch(state.data) ? STALE_TIME_MS : 'static',
    // Home keeps the unfiltered list current, so a money flow that reads it downloads nothing.
    refetchOnMount: ({ state }) =>
      state.isInvalidated || !isFilterEmpty(filter),
    refetchInterval: ({ state }) =>
      canRefetch(state.data) &&
      isAwaitingResult(state.data) &&
      PENDING_POLL_INTERVAL_MS,
  });
  const entries = useMemo(
    () => mergeSubmissions(listHistoryItems(query.data), submissions, filter),
    [query.data, submissions, filter]
  );
  return { query, entries };
}
