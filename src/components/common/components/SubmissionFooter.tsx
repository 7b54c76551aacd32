import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { describeError } from '../../../api/describeError';
import { getRefusalCode } from '../../../api/errors';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useMaintenanceEnd } from '../../../hooks/useMaintenanceEnd';
import type { LinkedAccount } from '../../../types/api';
import { Button, Footnote, Notice } from '../../ui';
import type { SubmissionDraft } from '../hooks/useSubmission';
import { ClosedMerchantFooter } from './ClosedMerchantFooter';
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
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState<SubmissionDraft>();
  const [refusal, setRefusal] = useState<Error>();
  const isAccountActive = account?.status === 'active';
  const maintenanceEnd = useMaintenanceEnd(account);
  const isUnderMaintenance = maintenanceEnd !== undefined;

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
      {refusal && (
        <Notice
          tone="danger"
          message={describeRefusal(refusal)}
          action={getRefusalAction?.(refusal)}
        />
      )}
      {!refusal && !isAccountActive && (
        <Notice tone="warning" message={t('errors.ACCOUNT_NOT_ACTIVE')} />
      )}
      {isAccountActive && isUnderMaintenance && (
        <Notice
          tone="warning"
          message={t('maintenance.notice', { time: maintenanceEnd })}
        />
      )}
      <Button
        label={label}
        isDisabled={
          isDisabled || !isOnline || !isAccountActive || isUnderMaintenance
        }
        onPress={handlePress}
      />
      <Footnote text={t('submission.compensation')} />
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
