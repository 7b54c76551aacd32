import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../hooks/useAccounts';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Transaction } from '../../../types/api';
import type { RetryRoute } from '../../../types/navigation';
import type { HistoryEntry } from '../../../utils/transactions';
import { AccountRadioList } from '../../common';
import { Button, Sheet } from '../../ui';
import { getRecoveryAction } from '../utils/getRecoveryAction';
import { ExitButton } from './ExitButton';
import { ResultLayout } from './ResultLayout';

interface FailedResultProps {
  entry: HistoryEntry;
  title: string;
  description?: string;
  reason: string;
  failureCode?: Transaction['failureCode'];
  retryRoute: RetryRoute | undefined;
}

export function FailedResult({
  entry,
  title,
  description,
  reason,
  failureCode,
  retryRoute,
}: FailedResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: accounts = [] } = useAccounts();
  const [isChoosingAccount, setIsChoosingAccount] = useState(false);
  const recoveryAction = failureCode ? getRecoveryAction(failureCode) : 'retry';
  const hasOtherAccount = accounts.some(
    ({ id, status }) => id !== entry.accountId && status === 'active'
  );

  function reopenForm(accountId: string): void {
    if (retryRoute) {
      navigation.dispatch(
        StackActions.replace(retryRoute.name, {
          ...retryRoute.params,
          accountId,
        })
      );
    }
  }

  function renderRecoveryAction(): ReactElement | undefined {
    if (recoveryAction === 'support') {
      return (
        <Button
          label={t('settings.contactSupport')}
          onPress={() => navigation.navigate('Support')}
        />
      );
    }
    if (recoveryAction === 'none' || !retryRoute) {
      return undefined;
    }
    if (recoveryAction === 'otherAccount' && hasOtherAccount) {
      return (
        <Button
          label={t('results.useOtherAccount')}
          onPress={() => setIsChoosingAccount(true)}
        />
      );
    }
    return (
      <Button
        label={t('common.retry')}
        onPress={() => reopenForm(entry.accountId)}
      />
    );
  }

  return (
    <>
      <ResultLayout
        entry={entry}
        title={title}
        description={description}
        notice={reason}
        footer={
          <>
            {renderRecoveryAction()}
            <ExitButton
              variant="secondary"
              label={t('common.goHome')}
              tab="Home"
            />
          </>
        }
      />
      {isChoosingAccount && (
        <Sheet
          title={t('accounts.choose')}
          onClose={() => setIsChoosingAccount(false)}
        >
          <AccountRadioList
            selectedAccountId={entry.accountId}
            onSelect={reopenForm}
          />
        </Sheet>
      )}
    </>
  );
}
