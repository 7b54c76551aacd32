import { useQuery } from '@tanstack/react-query';
import { readItems } from '../../../api/client';
import { PERSISTED_QUERY } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { HistoryFilter, Schemas } from '../../../types/api';
import { isFilterEmpty } from '../../../utils/historyFilter';

export function useMonthlyTotals(
  filter: HistoryFilter
): Schemas['MonthlyTotal'][] | undefined {
  const { api } = useRuntime();
  return useQuery({
    ...(isFilterEmpty(filter) && PERSISTED_QUERY),
    queryKey: queryKeys.monthlyTotals(filter),
    queryFn: () =>
      readItems(
        api.GET('/history/monthly-totals', { params: { query: filter } })
      ),
  }).data;
}
