import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readData } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';

/** Asks again on every scan, because the slip may have been paid meanwhile. */
export function useTaxSlip(
  qrPayload: string
): UseQueryResult<Schemas['ResolvedTaxSlip']> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.taxSlip(qrPayload),
    queryFn: () =>
      readData(
        api.GET('/tax-slips/resolve', { params: { query: { qrPayload } } })
      ),
    staleTime: Infinity,
    gcTime: 0,
  });
}
