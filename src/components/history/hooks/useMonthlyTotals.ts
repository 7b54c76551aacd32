import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readItems } from '../../../api/client';
import { PERSISTED_QUERY } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import { useToday } from '../../../hooks/useToday';
import type { HistoryFilter, MonthlyTotal } from '../../../types/api';
import { isFilterEmpty } from '../../../utils/historyFilter';
import { listWindowMonths, WINDOW_MONTH_COUNT } from '../utils/periods';

interface MonthlyTotals {
  query: UseQueryResult<MonthlyTotal[]>;
  /** Newest first. */
  months: string[];
  /** Returns undefined until the totals have loaded. */
  getTotal: (month: string) => MonthlyTotal | undefined;
}

function findTotal(totals: MonthlyTotal[], month: string): MonthlyTotal {
  return (
    totals.find((total) => total.month === month) ?? {
      month,
      spentYen: 0,
      spentYenByType: { payment: 0, transfer: 0, taxPayment: 0 },
      receivedYen: 0,
    }
  );
}

/** Loads the totals of the six-month window that holds `month`. */
export function useMonthlyTotals(
  historyFilter: HistoryFilter,
  month: string
): MonthlyTotals {
  const { api } = useRuntime();
  const today = useToday();
  const months = listWindowMonths(today, month);
  const filter = {
    ...historyFilter,
    // The current window names no month, so that its stored copy keeps one key.
    month: months.some((candidate) => today.startsWith(candidate))
      ? undefined
      : months[0],
  };
  const query = useQuery({
    ...(isFilterEmpty(filter) && PERSISTED_QUERY),
    queryKey: queryKeys.monthlyTotals(filter),
    queryFn: () =>
      readItems(
        api.GET('/history/monthly-totals', {
          params: { query: { ...filter, monthCount: WINDOW_MONTH_COUNT } },
        })
      ),
    // A payment invalidates the totals, and they reload when History is next shown.
    subscribed: useIsFocused(),
  });
  return {
    query,
    months,
    getTotal: (totalMonth) => query.data && findTotal(query.data, totalMonth),
  };
}
