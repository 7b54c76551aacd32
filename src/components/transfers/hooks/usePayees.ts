import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readItems } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { PERSISTED_QUERY } from '../../../api/queryClient';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';

export function usePayees(): UseQueryResult<Schemas['Payee'][]> {
  const { api } = useRuntime();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.payees,
    queryFn: () => readItems(api.GET('/payees')),
    // A transfer invalidates the payees, and they reload when they are next shown.
    subscribed: useIsFocused(),
  });
}
