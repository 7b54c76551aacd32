import { useAccounts } from './useAccounts';
import { useSavedTaxSlips } from './useSavedTaxSlips';

/**
 * Returns the account that a tax payment starts with: the one last used for tax, unless
 * `accountId` is not the default account and was therefore chosen by the user.
 */
export function useTaxAccountId(accountId?: string): string | undefined {
  const { data: accounts = [] } = useAccounts();
  const lastUsedAccountId = useSavedTaxSlips().data?.lastUsedAccountId;
  const chosenAccount = accounts.find(
    ({ id, isDefault }) => id === accountId && !isDefault
  );
  const lastUsedAccount = accounts.find(
    ({ id, status }) => id === lastUsedAccountId && status === 'active'
  );
  return (chosenAccount ?? lastUsedAccount)?.id ?? accountId;
}
