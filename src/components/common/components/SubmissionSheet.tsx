import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkedAccount } from '../../../types/api';
import { formatYen } from '../../../utils/formatNumbers';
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
  const { hasPendingDuplicate, submitDraft } = useSubmission(draft, account);
  const duplicateQuestion = {
    title: t('submission.duplicateTitle'),
    message: t('submission.duplicateMessage', { name: draft.title }),
    confirmLabel: t('submission.duplicateAction'),
  };
  return (
    <PinSheet
      description={t(`submission.descriptions.${draft.request.type}`, {
        name: draft.title,
        amount: formatYen(draft.amountYen),
      })}
      question={hasPendingDuplicate ? duplicateQuestion : undefined}
      onPin={(pin) => submitDraft({ pin })}
      onBiometricSecret={(biometricSecret) => submitDraft({ biometricSecret })}
      onOtherError={onRefusal}
      onClose={onClose}
    />
  );
}
