import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useMaintenanceEnd } from '../../../hooks/useMaintenanceEnd';
import type { LinkedAccount } from '../../../types/api';
import { Button, Footnote, Notice } from '../../ui';

interface SubmissionButtonProps {
  label: string;
  account: LinkedAccount | undefined;
  isDisabled?: boolean;
  /** It replaces the notice of an inactive account, which it may repeat. */
  refusalNotice?: ReactNode;
  onPress: () => void;
}

/** The button that debits `account`, with the reason why it is disabled and the compensation note. */
export function SubmissionButton({
  label,
  account,
  isDisabled,
  refusalNotice,
  onPress,
}: SubmissionButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isAccountActive = account?.status === 'active';
  const maintenanceEnd = useMaintenanceEnd(account);
  const isUnderMaintenance = maintenanceEnd !== undefined;

  return (
    <>
      {refusalNotice}
      {!refusalNotice && !isAccountActive && (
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
        onPress={onPress}
      />
      <Footnote text={t('submission.compensation')} />
    </>
  );
}
