import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFinalization } from '../../../hooks/useFinalization';
import { useSubmissionStore } from '../../../hooks/useRuntime';
import type { ScreenProps } from '../../../types/navigation';
import { FailedResult } from './FailedResult';
import { PendingResult } from './PendingResult';
import { TransactionResult } from './TransactionResult';

/** Shows a submission whose response was lost: pending until the server says what became of it. */
export function SubmissionResultScreen({
  navigation,
  route,
}: ScreenProps<'SubmissionResult'>): ReactElement {
  const { t } = useTranslation();
  const { submission, retryRoute } = route.params;
  const transactionId = useFinalization(submission);
  const removeSubmission = useSubmissionStore(
    (state) => state.removeSubmission
  );

  // A submission that was not sent stays in History until the user has seen this screen.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (transactionId === null) {
          removeSubmission(submission.idempotencyKey);
        }
      }),
    [navigation, transactionId, removeSubmission, submission.idempotencyKey]
  );

  if (transactionId === undefined) {
    return <PendingResult entry={submission} />;
  }
  if (transactionId === null) {
    return (
      <FailedResult
        entry={{ ...submission, state: 'notSent' }}
        title={t('results.notSentTitle')}
        reason={t('results.notSentReason')}
        retryRoute={retryRoute}
      />
    );
  }
  return (
    <TransactionResult transactionId={transactionId} retryRoute={retryRoute} />
  );
}
