import { useIsFocused } from '@react-navigation/native';
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readData } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { PaymentRequest } from '../../../types/api';

const POLL_INTERVAL_MS = 5000;

/** An arrival is pushed, and refetches the request at once. A share that is reserved or freed is not, so an open request is polled. */
export function usePaymentRequest(
  id: string | undefined
): UseQueryResult<PaymentRequest> {
  const { api } = useRuntime();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: queryKeys.paymentRequest(id),
    queryFn: id
      ? () =>
          readData(
            api.GET('/payment-requests/{id}', { params: { path: { id } } })
          )
      : skipToken,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      isFocused && state.data?.status === 'open' && POLL_INTERVAL_MS,
  });
}
