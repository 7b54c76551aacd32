import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnknownOutcomeError } from '../../../api/errors';
import { useServices } from '../../../hooks/useRuntime';
import { useCardReading } from '../hooks/useCardReading';
import type { KycSubmission } from '../hooks/useKycSubmission';
import { describeCardFailure } from '../utils/cardFailures';
import type { KycDraft } from '../utils/kycDraft';
import { CardFailureView } from './CardFailureView';
import { CardProgressView } from './CardProgressView';

interface CardReadingStepProps {
  draft: KycDraft;
  submission: KycSubmission;
  onBack: () => void;
  onChangeMethod: () => void;
}

export function CardReadingStep({
  draft,
  submission,
  onBack,
  onChangeMethod,
}: CardReadingStepProps): ReactElement {
  const { t } = useTranslation();
  const { nfc } = useServices();
  const reading = useCardReading(draft, {
    onSigned: submission.mutate,
    onCancel: onBack,
  });
  const error = submission.error ?? reading.error;

  function handleRetry(): void {
    // The signature is still valid, so the card need not be read again.
    if (submission.error instanceof UnknownOutcomeError) {
      submission.mutate(submission.variables);
    } else {
      submission.reset();
      reading.readCard({ isLastAttemptAllowed: false });
    }
  }

  if (error) {
    return (
      <CardFailureView
        failure={describeCardFailure(t, error)}
        handlers={{
          retry: handleRetry,
          enterPassword: onBack,
          useLastAttempt: () =>
            reading.readCard({ isLastAttemptAllowed: true }),
          openSettings: () => nfc.openSettings(),
          changeMethod: onChangeMethod,
        }}
      />
    );
  }
  return (
    <CardProgressView
      progress={reading.progress}
      isSigned={!submission.isIdle}
      onCancel={onBack}
    />
  );
}
