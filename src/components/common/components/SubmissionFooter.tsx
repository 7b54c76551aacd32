import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { describeError } from '../../../api/describeError';
import { getRefusalCode } from '../../../api/errors';
import type { LinkedAccount } from '../../../types/api';
import { Notice } from '../../ui';
import type { SubmissionDraft } from '../utils/submissionDraft';
import { ClosedMerchantFooter } from './ClosedMerchantFooter';
import { SubmissionButton } from './SubmissionButton';
import { SubmissionSheet } from './SubmissionSheet';

interface SubmissionFooterProps {
  label: string;
  account: LinkedAccount | undefined;
  isDisabled?: boolean;
  createDraft: (accountId: string) => SubmissionDraft;
  /** Returns the next step that the notice of a refusal offers. */
  getRefusalAction?: (
    error: Error
  ) => { label: string; onPress: () => void } | undefined;
}

/** The primary action of every screen that moves money. */
export function SubmissionFooter({
  label,
  account,
  isDisabled,
  createDraft,
  getRefusalAction,
}: SubmissionFooterProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<SubmissionDraft>();
  const [refusal, setRefusal] = useState<Error>();

  function handlePress(): void {
    Keyboard.dismiss();
    setRefusal(undefined);
    setDraft(account && createDraft(account.id));
  }

  function handleRefusal(error: Error): void {
    setDraft(undefined);
    setRefusal(error);
  }

  function describeRefusal(error: Error): string {
    return t('submission.refused', { reason: describeError(t, error) });
  }

  if (refusal && getRefusalCode(refusal) === 'MERCHANT_CLOSED') {
    return <ClosedMerchantFooter message={describeRefusal(refusal)} />;
  }
  return (
    <>
      <SubmissionButton
        label={label}
        account={account}
        isDisabled={isDisabled}
        refusalNotice={
          refusal && (
            <Notice
              tone="danger"
              message={describeRefusal(refusal)}
              action={getRefusalAction?.(refusal)}
            />
          )
        }
        onPress={handlePress}
      />
      {draft && account && (
        <SubmissionSheet
          draft={draft}
          account={account}
          onRefusal={handleRefusal}
          onClose={() => setDraft(undefined)}
        />
      )}
    </>
  );
}
