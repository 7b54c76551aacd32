import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readData } from '../../../api/client';
import { useRuntime, useSessionStore } from '../../../hooks/useRuntime';
import { completeSignIn, signOut } from '../../../runtime/session';
import { CredentialPad, useCredentialPrompt } from '../../common';
import { Screen, TitleBar } from '../../ui';

export function SignInPinScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const updateSession = useSessionStore((state) => state.updateSession);
  const isPinJustSet = useSessionStore(
    (state) => state.session?.unconfirmedWrite === 'newPin'
  );
  const prompt = useCredentialPrompt({ onPin: verifyPin });

  async function verifyPin(pin: string): Promise<void> {
    const user = await readData(
      runtime.api.POST('/auth/pin/verify', { body: { pin } })
    );
    await completeSignIn(runtime, user, pin);
  }

  return (
    <Screen
      header={
        <TitleBar
          title={t('pin.enterTitle')}
          onClose={() => signOut(runtime)}
        />
      }
    >
      <CredentialPad
        description={
          isPinJustSet ? t('auth.pinAlreadySet') : t('auth.signInPin')
        }
        prompt={prompt}
        onForgottenPin={() => updateSession({ step: 'resetPin' })}
      />
    </Screen>
  );
}
