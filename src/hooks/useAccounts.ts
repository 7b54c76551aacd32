import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readItems } from '../api/client';
import { SESSION_QUERY } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { LinkedAccount } from '../types/api';
import { useRuntime } from './useRuntime';

export function useAccounts(): UseQueryResult<LinkedAccount[]> {
  const { api } = useRuntime();
  return useQuery({
    ...SESSION_QUERY,
    queryKey: queryKeys.accounts,
    queryFn: () => readItems(api.GET('/accounts')),
  });
}
