import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readData } from '../../../api/client';
import { usePinReset } from '../../../hooks/usePinReset';
import { useRuntime, useSessionStore } from '../../../hooks/useRuntime';
import { completeSignIn, signOut } from '../../../runtime/session';
import { CredentialPad, useCredentialPrompt } from '../../common';
import { ConfirmationSheet, Screen, TitleBar } from '../../ui';

export function SignInPinScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const updateSession = useSessionStore((state) => state.updateSession);
  const isPinJustSet = useSessionStore(
    (state) => state.session?.unconfirmedWrite === 'newPin'
  );
  const prompt = useCredentialPrompt({ onPin: verifyPin });
  const resetStatus = usePinReset().data?.status;
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  async function verifyPin(pin: string): Promise<void> {
    const user = await readData(
      runtime.api.POST('/auth/pin/verify', { body: { pin } })
    );
    await completeSignIn(runtime, user, pin);
  }

  // A sign-out cancels this token's PIN reset, so it is confirmed unless none can be open.
  function handleClose(): void {
    if (resetStatus === 'none' || resetStatus === 'rejected') {
      signOut(runtime);
    } else {
      setIsConfirmingClose(true);
    }
  }

  return (
    <Screen
      header={<TitleBar title={t('pin.enterTitle')} onClose={handleClose} />}
    >
      <CredentialPad
        description={
          isPinJustSet ? t('auth.pinAlreadySet') : t('auth.signInPin')
        }
        prompt={prompt}
        onForgottenPin={() => updateSession({ step: 'resetPin' })}
      />
      {isConfirmingClose && (
        <ConfirmationSheet
          title={t('pin.abandonResetTitle')}
          message={t('pin.abandonResetMessage')}
          confirmLabel={t('pin.abandonResetAction')}
          onConfirm={() => signOut(runtime)}
          onCancel={() => setIsConfirmingClose(false)}
        />
      )}
    </Screen>
  );
}
