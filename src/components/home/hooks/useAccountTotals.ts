import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readData } from '../../../api/client';
import { PERSISTED_QUERY } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';

export function useAccountTotals(): UseQueryResult<Schemas['AccountTotals']> {
  const { api } = useRuntime();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.accountTotals,
    queryFn: () => readData(api.GET('/history/account-totals')),
  });
}
