import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readData } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';

const POLL_INTERVAL_MS = 2000;

type CodeStatus = Schemas['PresentCodeStatus'];

/** Polls a code while it is active, so that its charge is noticed without push messages. */
export function useCodeStatus(
  id: string | undefined
): UseQueryResult<CodeStatus> {
  const { api } = useRuntime();
  return useQuery<CodeStatus>({
    queryKey: queryKeys.presentCode(id),
    queryFn: id
      ? () =>
          readData(api.GET('/present-codes/{id}', { params: { path: { id } } }))
      : skipToken,
    initialData: { status: 'active' },
    retry: false,
    refetchInterval: ({ state }) =>
      state.data?.status === 'active' && POLL_INTERVAL_MS,
  });
}
