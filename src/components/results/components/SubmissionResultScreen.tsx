import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFinalization } from '../../../hooks/useFinalization';
import type { ScreenProps } from '../../../types/navigation';
import { explainNotSent } from '../../common';
import { FailedResult } from './FailedResult';
import { PendingResult } from './PendingResult';
import { TransactionResult } from './TransactionResult';

/** Shows a submission whose response was lost: pending until the server says what became of it. */
export function SubmissionResultScreen({
  route,
}: ScreenProps<'SubmissionResult'>): ReactElement {
  const { t } = useTranslation();
  const { submission, retryRoute } = route.params;
  const transactionId = useFinalization(submission);

  if (transactionId === undefined) {
    return <PendingResult entry={submission} />;
  }
  if (transactionId === null) {
    return (
      <FailedResult
        entry={{ ...submission, state: 'notSent' }}
        title={t('results.notSentTitle')}
        reason={explainNotSent(t, submission)}
        retryRoute={retryRoute}
      />
    );
  }
  return (
    <TransactionResult transactionId={transactionId} retryRoute={retryRoute} />
  );
}
