import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readData } from '../api/client';
import { queryKeys } from '../api/queryKeys';
import {
  cacheFetchedTransaction,
  findCachedTransaction,
} from '../api/transactionCache';
import type { Transaction } from '../types/api';
import { useRuntime } from './useRuntime';

const PENDING_POLL_INTERVAL_MS = 3000;

/** Starts from History's cached row, and polls while the transaction is pending. */
export function useTransaction(id: string): UseQueryResult<Transaction> {
  const { api, queryClient } = useRuntime();
  return useQuery({
    queryKey: queryKeys.transaction(id),
    queryFn: async ({ signal }) =>
      cacheFetchedTransaction(
        queryClient,
        await readData(
          api.GET('/transactions/{id}', { params: { path: { id } }, signal })
        )
      ),
    initialData: () => findCachedTransaction(queryClient, id),
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
  });
}
