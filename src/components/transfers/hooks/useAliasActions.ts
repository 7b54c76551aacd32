import { readData, readItems } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';
import { readResendDelay } from '../../common';

export type AliasProof =
  { kind: 'phone' } | { kind: 'email'; email: string; code: string };

interface AliasActions {
  /** Resolves to the seconds until the next code can be requested. */
  requestEmailCode: (email: string) => Promise<number>;
  createAlias: (proof: AliasProof, accountId: string) => Promise<void>;
  changeAliasAccount: (id: string, accountId: string) => Promise<void>;
  deleteAlias: (id: string) => Promise<void>;
}

export function useAliasActions(): AliasActions {
  const { api, queryClient } = useRuntime();

  async function cacheAliases(
    request: Promise<Schemas['ReceiveAlias'][]>
  ): Promise<void> {
    queryClient.setQueryData(queryKeys.aliases, await request);
  }

  return {
    requestEmailCode: (email) =>
      readResendDelay(
        readData(api.POST('/aliases/email-verifications', { body: { email } }))
      ),
    createAlias: (proof, accountId) =>
      cacheAliases(
        readItems(api.POST('/aliases', { body: { ...proof, accountId } }))
      ),
    changeAliasAccount: (id, accountId) =>
      cacheAliases(
        readItems(
          api.PATCH('/aliases/{id}', {
            params: { path: { id } },
            body: { accountId },
          })
        )
      ),
    deleteAlias: (id) =>
      cacheAliases(
        readItems(api.DELETE('/aliases/{id}', { params: { path: { id } } }))
      ),
  };
}
