import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readData } from '../api/client';
import { PERSISTED_QUERY } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { User } from '../types/api';
import { useRuntime } from './useRuntime';

export function useUser(): UseQueryResult<User> {
  const { api } = useRuntime();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.user,
    queryFn: () => readData(api.GET('/me')),
  });
}
