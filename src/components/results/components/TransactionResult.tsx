import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTransaction } from '../../../hooks/useTransaction';
import type { RootParamList } from '../../../types/navigation';
import { getDisplayStatus } from '../../../utils/transactions';
import {
  CancelHoldButton,
  describeFailure,
  ExitButton,
  explainStatus,
  QueryPlaceholder,
} from '../../common';
import { Screen, StatusSkeleton } from '../../ui';
import { CompletedResult } from './CompletedResult';
import { FailedResult } from './FailedResult';
import { PaymentCompleteResult } from './PaymentCompleteResult';
import { PendingResult } from './PendingResult';
import { ResultLayout } from './ResultLayout';

/** Follows the transaction, and changes by itself when its status does. */
export function TransactionResult({
  transactionId,
  retryRoute,
  isReopened = false,
}: RootParamList['TransactionResult']): ReactElement {
  const { t } = useTranslation();
  const query = useTransaction(transactionId);
  const transaction = query.data;
  const historyButton = (
    <ExitButton
      variant="secondary"
      label={t('results.viewHistory')}
      tab="History"
    />
  );

  if (!transaction) {
    return (
      <Screen footer={historyButton}>
        <QueryPlaceholder query={query} skeleton={<StatusSkeleton />} />
      </Screen>
    );
  }

  const status = getDisplayStatus(transaction);
  switch (status) {
    case 'completed':
      return transaction.type === 'payment' ? (
        <PaymentCompleteResult payment={transaction} isReopened={isReopened} />
      ) : (
        <CompletedResult transaction={transaction} />
      );
    case 'pending':
      return <PendingResult entry={transaction} />;
    case 'failed':
    case 'cancelled':
      return (
        <FailedResult
          entry={transaction}
          title={
            status === 'cancelled'
              ? t('results.cancelledTitle')
              : t('results.failedTitle')
          }
          description={t('results.noMoneyMoved')}
          reason={describeFailure(t, transaction)}
          failureCode={transaction.failureCode}
          retryRoute={retryRoute}
        />
      );
    case 'underReview':
      return (
        <ResultLayout
          entry={transaction}
          title={t('results.underReviewTitle')}
          description={t('results.underReviewDescription')}
          notice={explainStatus(t, transaction)}
          footer={
            <>
              <CancelHoldButton transactionId={transaction.id} />
              {historyButton}
            </>
          }
        />
      );
    default:
      return (
        <ResultLayout
          entry={transaction}
          title={t(`transactions.statuses.${status}`)}
          notice={explainStatus(t, transaction)}
          footer={historyButton}
        />
      );
  }
}
