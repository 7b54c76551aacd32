import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readData } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';

/** Not persisted, because the app's storage is not encrypted. */
export function useProfile(
  isApproved: boolean
): UseQueryResult<Schemas['Profile']> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.profile,
    queryFn: () => readData(api.GET('/me/profile')),
    enabled: isApproved,
  });
}
