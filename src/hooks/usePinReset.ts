import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readData } from '../api/client';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../types/api';
import { useRuntime } from './useRuntime';

// Push messages need a verified session, so the decision is polled.
const REVIEW_POLL_INTERVAL_MS = 3000;

/** The PIN reset that this sign-in has submitted. */
export function usePinReset(): UseQueryResult<Schemas['PinReset']> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.pinReset,
    queryFn: () => readData(api.GET('/auth/pin-reset')),
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending' && REVIEW_POLL_INTERVAL_MS,
  });
}
