import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readData } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';

/** Not persisted, because a rejected case holds the applicant's details. */
export function useKycCase(
  isSubmitted: boolean
): UseQueryResult<Schemas['KycCase']> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.kycCase,
    queryFn: () => readData(api.GET('/kyc')),
    enabled: isSubmitted,
  });
}
