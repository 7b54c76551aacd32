import { readData, readItems } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { PaymentRequest, Schemas } from '../../../types/api';

/** A link that is sent today should still work when its recipient gets round to it. */
const MIN_REUSED_LIFETIME_MS = 7 * 24 * 3_600_000;

interface RequestActions {
  /** Creates a request. One without an amount can be paid again and again, so an open one is reused. */
  obtainRequest: (
    input: Schemas['PaymentRequestInput']
  ) => Promise<PaymentRequest>;
  setCashShareCount: (
    id: string,
    cashShareCount: number
  ) => Promise<PaymentRequest>;
  cancelRequest: (id: string) => Promise<PaymentRequest>;
}

export function useRequestActions(): RequestActions {
  const { api, connectivity, queryClient } = useRuntime();

  function cacheRequest(request: PaymentRequest): PaymentRequest {
    const queryKey = queryKeys.paymentRequest(request.id);
    // A response that is still in flight would restore the earlier state.
    queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, request);
    queryClient.invalidateQueries({ queryKey: queryKeys.openPaymentRequests });
    return request;
  }

  async function findReusableRequest({
    accountId,
    amountYen,
    split,
    message = '',
  }: Schemas['PaymentRequestInput']): Promise<PaymentRequest | undefined> {
    if (amountYen || split) {
      return undefined;
    }
    const requests = await readItems(api.GET('/payment-requests'));
    const minExpiryMs = connectivity.getServerTimeMs() + MIN_REUSED_LIFETIME_MS;
    return requests.find(
      (request) =>
        request.accountId === accountId &&
        request.amountYen === null &&
        request.message === message &&
        Date.parse(request.expiresAt) > minExpiryMs
    );
  }

  return {
    obtainRequest: async (body) =>
      cacheRequest(
        (await findReusableRequest(body)) ??
          (await readData(api.POST('/payment-requests', { body })))
      ),
    setCashShareCount: (id, cashShareCount) =>
      readData(
        api.PATCH('/payment-requests/{id}', {
          params: { path: { id } },
          body: { cashShareCount },
        })
      ).then(cacheRequest),
    cancelRequest: (id) =>
      readData(
        api.DELETE('/payment-requests/{id}', { params: { path: { id } } })
      ).then(cacheRequest),
  };
}
