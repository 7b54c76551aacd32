import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readItems } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';

/** The methods that the server offers today. */
export function useKycMethods(): UseQueryResult<Schemas['KycMethod'][]> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.kycMethods,
    queryFn: () => readItems(api.GET('/auth/kyc-methods')),
  });
}
