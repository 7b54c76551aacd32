import { useState } from 'react';
import type { LinkedAccount } from '../types/api';
import { useAccounts } from './useAccounts';

interface AccountSelection {
  account: LinkedAccount | undefined;
  selectAccount: (accountId: string) => void;
}

/** A chosen account stays selected if it is suspended, so that another is never debited unasked. */
export function useAccountSelection(
  initialAccountId?: string
): AccountSelection {
  const { data: accounts = [] } = useAccounts();
  const [accountId, selectAccount] = useState(initialAccountId);
  const account = accounts.find(({ id, isDefault }) =>
    accountId ? id === accountId : isDefault
  );
  return { account, selectAccount };
}
