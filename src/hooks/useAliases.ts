import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readItems } from '../api/client';
import { PERSISTED_QUERY } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../types/api';
import { useRuntime } from './useRuntime';

const REGISTRATION_POLL_INTERVAL_MS = 5000;

export function useAliases(): UseQueryResult<Schemas['ReceiveAlias'][]> {
  const { api } = useRuntime();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.aliases,
    queryFn: () => readItems(api.GET('/aliases')),
    refetchInterval: ({ state }) =>
      state.data?.some(({ verified, isRemoving }) => !verified || isRemoving) &&
      REGISTRATION_POLL_INTERVAL_MS,
  });
}
