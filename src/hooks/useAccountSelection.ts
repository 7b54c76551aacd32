import { useState } from 'react';
import type { LinkedAccount } from '../types/api';
import { sortByPreference } from '../utils/sortAccounts';
import { useAccounts } from './useAccounts';

interface AccountSelection {
  account: LinkedAccount | undefined;
  selectAccount: (accountId: string) => void;
}

/** An account stays selected if it is suspended meanwhile, so that another is never debited unasked. */
export function useAccountSelection(
  initialAccountId?: string
): AccountSelection {
  const { data: accounts = [] } = useAccounts();
  const [accountId, selectAccount] = useState(initialAccountId);
  const [preferredAccount] = sortByPreference(accounts);
  if (!accountId && preferredAccount) {
    selectAccount(preferredAccount.id);
  }
  const account = accounts.find(({ id }) => id === accountId);
  return { account, selectAccount };
}
