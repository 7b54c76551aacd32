import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readData } from '../api/client';
import { PERSISTED_QUERY } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { cacheSavedSlip } from '../api/taxSlipCache';
import type { SavedTaxSlip, Schemas } from '../types/api';
import { useRuntime } from './useRuntime';

/** With `pendingPollIntervalMs`, it polls while a slip's payment is pending. */
export function useSavedTaxSlips(
  pendingPollIntervalMs?: number
): UseQueryResult<Schemas['SavedTaxSlipList']> {
  const { api } = useRuntime();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.savedTaxSlips,
    queryFn: () => readData(api.GET('/tax-slips')),
    refetchInterval: ({ state }) =>
      state.data?.items.some(({ isPaymentPending }) => isPaymentPending) &&
      pendingPollIntervalMs,
  });
}

export function useSaveTaxSlip(): (qrPayload: string) => Promise<SavedTaxSlip> {
  const { api, queryClient } = useRuntime();
  return async (qrPayload) => {
    const slip = await readData(
      api.POST('/tax-slips', { body: { qrPayload } })
    );
    cacheSavedSlip(queryClient, slip);
    return slip;
  };
}
