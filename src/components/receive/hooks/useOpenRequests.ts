import { queryKeys } from '../../../api/queryKeys';
import { usePagedQuery, type PagedQuery } from '../../../hooks/usePagedQuery';
import { useRuntime } from '../../../hooks/useRuntime';
import type { PaymentRequest } from '../../../types/api';

export function useOpenRequests(): PagedQuery<PaymentRequest> {
  const { api } = useRuntime();
  return usePagedQuery(queryKeys.openPaymentRequests, (cursor) =>
    api.GET('/payment-requests', { params: { query: { cursor } } })
  );
}
