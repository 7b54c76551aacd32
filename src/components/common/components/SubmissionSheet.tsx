import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkedAccount } from '../../../types/api';
import { formatYen } from '../../../utils/formatNumbers';
import { getCounterpartyKey } from '../../../utils/transactions';
import { useDuplicateQuestion } from '../hooks/useDuplicateQuestion';
import { useSubmission, type SubmissionDraft } from '../hooks/useSubmission';
import { PinSheet } from './PinSheet';

interface SubmissionSheetProps {
  draft: SubmissionDraft;
  account: LinkedAccount;
  onRefusal: (error: Error) => void;
  onClose: () => void;
}

export function SubmissionSheet({
  draft,
  account,
  onRefusal,
  onClose,
}: SubmissionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { submitDraft } = useSubmission(draft, account);
  const duplicateQuestion = useDuplicateQuestion(
    (entry) => getCounterpartyKey(entry) === draft.counterpartyKey
  );
  return (
    <PinSheet
      description={t(`submission.descriptions.${draft.request.type}`, {
        name: draft.title,
        amount: formatYen(draft.amountYen),
      })}
      question={duplicateQuestion}
      onPin={(pin) => submitDraft({ pin })}
      onBiometricSecret={(biometricSecret) => submitDraft({ biometricSecret })}
      onOtherError={onRefusal}
      onClose={onClose}
    />
  );
}
