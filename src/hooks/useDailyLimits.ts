import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readData } from '../api/client';
import { queryKeys } from '../api/queryKeys';
import {
  getLimitYen,
  getRemainingYen,
  type DailyLimits,
  type LimitType,
} from '../utils/dailyLimits';
import { useRuntime } from './useRuntime';

/** Refetches on every mount, unless `isCacheFinal` accepts the cached limits. */
export function useDailyLimits(
  isCacheFinal?: (limits: DailyLimits) => boolean
): UseQueryResult<DailyLimits> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.dailyLimits,
    queryFn: () => readData(api.GET('/me/limits')),
    gcTime: Infinity,
    staleTime: ({ state }) =>
      state.data && isCacheFinal?.(state.data) ? Infinity : 0,
  });
}

/** Infinity without a limit, and until the server has reported today's use: an outdated figure must not block a payment. */
export function useRemainingYen(limitType: LimitType): number {
  // Only the signed-in device can set a limit, so a cached "no limit" needs no request.
  const { data, isFetchedAfterMount, isSuccess } = useDailyLimits(
    (limits) => getLimitYen(limits, limitType) === null
  );
  return isFetchedAfterMount && isSuccess
    ? getRemainingYen(data, limitType)
    : Infinity;
}
