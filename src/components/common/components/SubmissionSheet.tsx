import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenResult } from '../../../hooks/useOpenResult';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Credential, LinkedAccount } from '../../../types/api';
import { formatYen } from '../../../utils/formatNumbers';
import { getCounterpartyKey } from '../../../utils/transactions';
import { useDuplicateQuestion } from '../hooks/useDuplicateQuestion';
import { sendDraft, type SubmissionDraft } from '../utils/submissionDraft';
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
  const runtime = useRuntime();
  const openResult = useOpenResult();
  const duplicateQuestion = useDuplicateQuestion(
    (entry) => getCounterpartyKey(entry) === draft.counterpartyKey
  );
  async function submitDraft(credential: Credential): Promise<void> {
    const entry = await sendDraft(runtime, draft, account, credential);
    if (entry) {
      openResult(entry, draft.retryRoute);
    }
  }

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
