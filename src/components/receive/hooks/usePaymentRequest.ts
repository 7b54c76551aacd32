import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readData } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { PaymentRequest } from '../../../types/api';

const PENDING_POLL_INTERVAL_MS = 5000;

/** An arrival is pushed, and refetches the request. The failure of a pending share is not, so that is polled. */
export function usePaymentRequest(
  id: string | undefined
): UseQueryResult<PaymentRequest> {
  const { api } = useRuntime();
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
      state.data?.shares.some(({ status }) => status === 'pending') &&
      PENDING_POLL_INTERVAL_MS,
  });
}
