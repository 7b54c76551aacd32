import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { readItems } from '../api/client';
import { queryKeys } from '../api/queryKeys';
import type { LinkedAccount } from '../types/api';
import { useRuntime } from './useRuntime';

interface AccountChanges {
  id: string;
  nickname?: string;
  isDefault?: true;
}

export function useUpdateAccount(): UseMutationResult<
  LinkedAccount[],
  Error,
  AccountChanges
> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      readItems(
        api.PATCH('/accounts/{id}', { params: { path: { id } }, body })
      ),
    onSuccess: (accounts) =>
      queryClient.setQueryData(queryKeys.accounts, accounts),
  });
}
