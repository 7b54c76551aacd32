import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readData, type ApiClient } from '../api/client';
import { getRefusalCode, RefusalError } from '../api/errors';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../types/api';
import { useRuntime } from './useRuntime';

const IN_PROGRESS_POLL_INTERVAL_MS = 3000;

/** A refusal is data and not the query's error, which every refetch would clear. */
type SlipResolution = Schemas['ResolvedTaxSlip'] | RefusalError;

async function resolveSlip(
  api: ApiClient,
  qrPayload: string
): Promise<SlipResolution> {
  try {
    return await readData(
      api.GET('/tax-slips/resolve', { params: { query: { qrPayload } } })
    );
  } catch (error) {
    if (error instanceof RefusalError) {
      return error;
    }
    throw error;
  }
}

/** Asks again on every scan, because the slip may have been paid meanwhile, and polls while its payment is pending. */
export function useTaxSlip(qrPayload: string): UseQueryResult<SlipResolution> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.taxSlip(qrPayload),
    queryFn: () => resolveSlip(api, qrPayload),
    staleTime: Infinity,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      getRefusalCode(state.data) === 'TAX_SLIP_IN_PROGRESS' &&
      IN_PROGRESS_POLL_INTERVAL_MS,
  });
}
