import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../api/limits';
import { useAccounts } from '../../../hooks/useAccounts';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useRuntime } from '../../../hooks/useRuntime';
import type { LinkedAccount } from '../../../types/api';
import { getMaintenanceEnd } from '../../../utils/maintenance';
import { AccountRadioList, ExitButton } from '../../common';
import { Button, Sheet } from '../../ui';
import type { Recovery } from '../utils/recovery';

interface RecoveryButtonProps {
  recovery: Recovery;
  failedAccountId: string;
  /** Undefined if the form cannot be reopened. */
  onRetry: ((accountId: string) => void) | undefined;
}

/** The primary action after a failure. It offers only what can succeed. */
export function RecoveryButton({
  recovery: { action, advice },
  failedAccountId,
  onRetry,
}: RecoveryButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { connectivity } = useRuntime();
  const navigation = useRootNavigation();
  const { data: accounts = [] } = useAccounts();
  const [isChoosingAccount, setIsChoosingAccount] = useState(false);
  const failedAccount = accounts.find(({ id }) => id === failedAccountId);

  function isAlternative(account: LinkedAccount): boolean {
    const isAffected =
      action === 'otherBank'
        ? account.bankCode === failedAccount?.bankCode
        : account === failedAccount;
    return (
      !isAffected &&
      account.status === 'active' &&
      !getMaintenanceEnd(account, connectivity.getServerTimeMs())
    );
  }

  if (action === 'support') {
    return (
      <Button
        label={t('settings.contactSupport')}
        onPress={() => navigation.navigate('Support')}
      />
    );
  }
  if (!action || !onRetry) {
    return null;
  }
  if (action === 'retry') {
    return (
      <Button
        label={t('common.retry')}
        onPress={() => onRetry(failedAccountId)}
      />
    );
  }
  if (!accounts.some(isAlternative)) {
    return advice === 'relink' || accounts.length >= LIMITS.maxAccountCount ? (
      <ExitButton label={t('payments.openAccounts')} tab="Accounts" />
    ) : (
      <Button
        label={t('payments.linkOtherAccount')}
        onPress={() => navigation.navigate('LinkAccount')}
      />
    );
  }
  return (
    <>
      <Button
        label={t('results.useOtherAccount')}
        onPress={() => setIsChoosingAccount(true)}
      />
      {isChoosingAccount && (
        <Sheet
          title={t('accounts.choose')}
          onClose={() => setIsChoosingAccount(false)}
        >
          <AccountRadioList
            selectedAccountId={undefined}
            isSelectable={isAlternative}
            onSelect={onRetry}
          />
        </Sheet>
      )}
    </>
  );
}
