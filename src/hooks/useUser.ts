import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { SESSION_QUERY } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { fetchUser } from '../runtime/session';
import type { User } from '../types/api';
import { useRuntime, useSessionStore } from './useRuntime';

export function useUser(): UseQueryResult<User> {
  const runtime = useRuntime();
  const step = useSessionStore((state) => state.session?.step);
  return useQuery({
    ...SESSION_QUERY,
    queryKey: queryKeys.user,
    queryFn: () => fetchUser(runtime),
    enabled: step === 'signedIn',
  });
}
