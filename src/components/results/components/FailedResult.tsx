import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Transaction } from '../../../types/api';
import type { RetryRoute } from '../../../types/navigation';
import type { HistoryEntry } from '../../../utils/transactions';
import { ExitButton } from '../../common';
import { getFailureRecovery } from '../utils/recovery';
import { RecoveryButton } from './RecoveryButton';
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
  const recovery = getFailureRecovery(failureCode);
  const isOutage = failureCode === 'BANK_UNAVAILABLE';
  const reopenForm =
    retryRoute &&
    ((accountId: string): void =>
      navigation.dispatch(
        StackActions.replace(retryRoute.name, {
          ...retryRoute.params,
          accountId,
        })
      ));
  const retryAction =
    reopenForm && recovery.advice === 'addMoney'
      ? { label: t('common.retry'), onPress: () => reopenForm(entry.accountId) }
      : undefined;

  return (
    <ResultLayout
      entry={entry}
      title={isOutage ? t('payments.outageTitle') : title}
      description={isOutage ? t('payments.outageDescription') : description}
      notice={reason}
      noticeOptions={{
        ...(isOutage && { tone: 'warning' }),
        advice: recovery.advice && t(`payments.advice.${recovery.advice}`),
        action: retryAction,
      }}
      footer={
        <>
          <RecoveryButton
            recovery={recovery}
            failedAccountId={entry.accountId}
            onRetry={reopenForm}
          />
          <ExitButton
            variant="secondary"
            label={t('common.goHome')}
            tab="Home"
          />
        </>
      }
    />
  );
}
