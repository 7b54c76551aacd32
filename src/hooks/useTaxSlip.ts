import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readData } from '../api/client';
import { getRefusalCode, RefusalError } from '../api/errors';
import { queryKeys } from '../api/queryKeys';
import { evictSavedSlip } from '../api/taxSlipCache';
import type { Runtime } from '../runtime/Runtime';
import type { Schemas } from '../types/api';
import { useRuntime } from './useRuntime';

const IN_PROGRESS_POLL_INTERVAL_MS = 3000;

/** A refusal is data and not the query's error, which every refetch would clear. */
type SlipResolution = Schemas['ResolvedTaxSlip'] | RefusalError;

async function resolveSlip(
  { api, queryClient }: Runtime,
  qrPayload: string
): Promise<SlipResolution> {
  try {
    return await readData(
      api.GET('/tax-slips/resolve', { params: { query: { qrPayload } } })
    );
  } catch (error) {
    if (!(error instanceof RefusalError)) {
      throw error;
    }
    if (error.body.code === 'TAX_SLIP_ALREADY_PAID') {
      evictSavedSlip(queryClient, qrPayload);
    }
    return error;
  }
}

/** Asks again on every scan, because the slip may have been paid meanwhile, and polls while its payment is pending. */
export function createTaxSlipQuery(
  runtime: Runtime,
  qrPayload: string
): UseQueryOptions<SlipResolution> {
  return {
    queryKey: queryKeys.taxSlip(qrPayload),
    queryFn: () => resolveSlip(runtime, qrPayload),
    staleTime: Infinity,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      getRefusalCode(state.data) === 'TAX_SLIP_IN_PROGRESS' &&
      IN_PROGRESS_POLL_INTERVAL_MS,
  };
}

export function useTaxSlip(qrPayload: string): UseQueryResult<SlipResolution> {
  return useQuery(createTaxSlipQuery(useRuntime(), qrPayload));
}
