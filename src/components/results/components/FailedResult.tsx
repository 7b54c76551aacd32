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
import { getRemedy } from '../utils/getRemedy';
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
  const remedy = failureCode ? getRemedy(failureCode) : 'retry';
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

  function renderRemedy(): ReactElement | undefined {
    if (remedy === 'support') {
      return (
        <Button
          label={t('settings.contactSupport')}
          onPress={() => navigation.navigate('Support')}
        />
      );
    }
    if (remedy === 'none' || !retryRoute) {
      return undefined;
    }
    if (remedy === 'otherAccount' && hasOtherAccount) {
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
            {renderRemedy()}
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
