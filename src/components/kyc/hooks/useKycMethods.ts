import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readItems } from '../../../api/client';
import { DEVICE_QUERY } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime, useServices } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';

/** The methods that the server offers today. */
export function useKycMethods(): UseQueryResult<Schemas['KycMethod'][]> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.kycMethods,
    queryFn: () => readItems(api.GET('/auth/kyc-methods')),
  });
}

/** True also while NFC is turned off, because the user can turn it on. */
export function useHasNfc(): boolean {
  const { nfc } = useServices();
  const { data: status } = useQuery({
    ...DEVICE_QUERY,
    queryKey: queryKeys.nfcStatus,
    queryFn: () => nfc.getStatus(),
  });
  return status !== 'unsupported';
}
