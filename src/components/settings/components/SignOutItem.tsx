import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime, useSubmissionStore } from '../../../hooks/useRuntime';
import { useUser } from '../../../hooks/useUser';
import { signOut } from '../../../runtime/session';
import { ConfirmationSheet, LogOutIcon, MenuItem } from '../../ui';

export function SignOutItem(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const hasUnknownOutcome = useSubmissionStore(({ submissions }) =>
    submissions.some(({ state }) => state === 'unknown')
  );
  const isPhoneReleased = useUser().data?.phoneVerified === false;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <MenuItem
        icon={LogOutIcon}
        title={t('settings.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('settings.signOutTitle')}
          message={
            isPhoneReleased
              ? t('profile.signOutWithoutPhone')
              : t('settings.signOutMessage')
          }
          warning={
            hasUnknownOutcome ? t('settings.signOutPendingWarning') : undefined
          }
          confirmLabel={t('settings.signOut')}
          onConfirm={() => signOut(runtime)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
