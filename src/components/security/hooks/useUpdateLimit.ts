import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { readData } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import {
  LIMIT_FIELDS,
  type DailyLimits,
  type LimitType,
} from '../../../utils/dailyLimits';

interface LimitChange {
  limitYen: number | null;
  pin?: string;
}

export function useUpdateLimit(
  limitType: LimitType
): UseMutationResult<DailyLimits, Error, LimitChange> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: ({ limitYen, pin }) =>
      readData(
        api.PUT('/me/limits', {
          body: { [LIMIT_FIELDS[limitType]]: limitYen, pin },
        })
      ),
    onSuccess: (limits) => {
      queryClient.setQueryData(queryKeys.dailyLimits, limits);
      queryClient.invalidateQueries({ queryKey: queryKeys.activities });
    },
  });
}
