import { useMutation } from '@tanstack/react-query';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { LinkedAccount } from '../../../types/api';
import { moveItem } from '../utils/moveItem';

interface AccountOrder {
  moveAccount: (fromIndex: number, toIndex: number) => void;
  error: Error | null;
}

/** Shows a new order at once, and restores the former one if the server does not store it. */
export function useAccountOrder(accounts: LinkedAccount[]): AccountOrder {
  const { api, queryClient } = useRuntime();
  const { mutate, error } = useMutation({
    mutationFn: (accountIds: string[]) =>
      api.PUT('/accounts/order', { body: { accountIds } }),
    scope: { id: 'accountOrder' },
  });

  function restoreOrder(): void {
    queryClient.setQueryData(queryKeys.accounts, accounts);
    // After a lost response, only the server knows which order it stored.
    queryClient.invalidateQueries({ queryKey: queryKeys.accounts });
  }

  function moveAccount(fromIndex: number, toIndex: number): void {
    const reorderedAccounts = moveItem(accounts, fromIndex, toIndex);
    queryClient.setQueryData(queryKeys.accounts, reorderedAccounts);
    mutate(
      reorderedAccounts.map(({ id }) => id),
      { onError: restoreOrder }
    );
  }

  return { moveAccount, error };
}
