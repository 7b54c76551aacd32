import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readData } from '../api/client';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../types/api';
import { useRuntime } from './useRuntime';

/** The inbox's unread counts, and a PIN reset that another device has requested. */
export function useAlerts(): UseQueryResult<Schemas['Alerts']> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.alerts,
    queryFn: () => readData(api.GET('/me/alerts')),
  });
}
