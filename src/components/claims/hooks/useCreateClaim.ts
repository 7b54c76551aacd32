import { readData } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';

export function useCreateClaim(): (
  input: Schemas['ClaimInput']
) => Promise<Schemas['Claim']> {
  const { api, queryClient } = useRuntime();
  return async (body) => {
    const claim = await readData(api.POST('/claims', { body }));
    queryClient.invalidateQueries({ queryKey: queryKeys.allClaims });
    queryClient.setQueryData(queryKeys.claim(claim.id), claim);
    return claim;
  };
}
