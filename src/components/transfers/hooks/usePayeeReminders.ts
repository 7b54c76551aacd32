import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readItems } from '../../../api/client';
import { PERSISTED_QUERY } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { useReminders } from '../../../hooks/useReminders';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';
import { listMonthlyReminders } from '../utils/monthlyReminders';

export function usePayeeReminders(): UseQueryResult<
  Schemas['PayeeReminder'][]
> {
  const { api } = useRuntime();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.payeeReminders,
    queryFn: () => readItems(api.GET('/payee-reminders')),
  });
}

/** Keeps the notifications of the user's monthly reminders scheduled. */
export function usePayeeReminderSchedule(): void {
  useReminders('payees', usePayeeReminders().data, listMonthlyReminders);
}
