import { readData } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Declaration } from '../utils/kycDraft';

/** The returned function resolves to the declaration as it is stored. */
export function useSaveDeclaration(): (
  declaration: Declaration
) => Promise<Declaration> {
  const { api, queryClient } = useRuntime();
  return async (body) => {
    const declaration = await readData(api.PUT('/me/declaration', { body }));
    queryClient.invalidateQueries({ queryKey: queryKeys.user });
    queryClient.invalidateQueries({ queryKey: queryKeys.profile });
    return declaration;
  };
}
