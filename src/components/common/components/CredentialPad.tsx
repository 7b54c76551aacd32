import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsReceivingInput } from '../../../hooks/useIsAppActive';
import { useRuntime } from '../../../hooks/useRuntime';
import { signOut } from '../../../runtime/session';
import { Confirmation, KeyRoundIcon, StatusHeader, TextButton } from '../../ui';
import type { CredentialPrompt } from '../hooks/useCredentialPrompt';
import { PinLockNotice } from './PinLockNotice';
import { PinPad } from './PinPad';

interface CredentialPadProps {
  description: string;
  prompt: CredentialPrompt;
  /** By default the user is signed out, after asking, because a PIN reset starts with an SMS check. */
  onForgottenPin?: () => void;
}

/** Asks for biometrics at once if `prompt` accepts them, with the PIN pad behind. */
export function CredentialPad({
  description,
  prompt,
  onForgottenPin,
}: CredentialPadProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const isReceivingInput = useIsReceivingInput();

  // A system prompt that starts in the background never returns.
  useEffect(() => {
    if (isReceivingInput) {
      prompt.requestInitialBiometrics();
    }
  }, [isReceivingInput, prompt]);

  if (isConfirmingReset) {
    return (
      <>
        <StatusHeader
          icon={KeyRoundIcon}
          tone="accent"
          title={t('pin.resetTitle')}
        />
        <Confirmation
          message={t('pin.resetMessage')}
          confirmLabel={t('pin.resetAction')}
          onConfirm={() => signOut(runtime, { type: 'forgottenPin' })}
          onCancel={() => setIsConfirmingReset(false)}
        />
      </>
    );
  }
  return (
    <>
      {prompt.lockDeadlineMs ? (
        <PinLockNotice
          deadlineMs={prompt.lockDeadlineMs}
          refusalMessage={prompt.errorMessage}
          onBiometricsPress={prompt.requestBiometrics}
        />
      ) : (
        <PinPad
          description={description}
          errorMessage={prompt.errorMessage}
          isBusy={prompt.isBusy}
          onComplete={prompt.submitPin}
          onBiometricsPress={prompt.requestBiometrics}
        />
      )}
      <TextButton
        label={t('pin.forgotten')}
        isDisabled={prompt.isBusy}
        onPress={onForgottenPin ?? (() => setIsConfirmingReset(true))}
      />
    </>
  );
}
