import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../api/describeError';
import { getRefusalCode, type RefusalError } from '../../../api/errors';
import { useBiometricCheck } from './useBiometricCheck';
import { usePinLock } from './usePinLock';

export interface CredentialHandlers {
  onPin: (pin: string) => Promise<unknown>;
  /** Omit it for an action that takes only the PIN. */
  onBiometricSecret?: (biometricSecret: string) => Promise<unknown>;
  /** Set it if `onBiometricSecret` makes no request. The server refuses the secret during a PIN lock. */
  isBiometricCheckLocal?: boolean;
  /** Receives the errors that are not about the credential. Without it, the prompt shows them. */
  onOtherError?: (error: Error) => void;
}

export interface CredentialPrompt {
  isBusy: boolean;
  /** Undefined unless the PIN is locked. Infinity if only a reset ends the lock. */
  lockDeadlineMs: number | undefined;
  errorMessage: string | undefined;
  submitPin: (pin: string) => void;
  /** Undefined if biometrics are off or not accepted. */
  requestBiometrics: (() => void) | undefined;
  /** Requests biometrics on the first call only, so that a pad shown again does not authorize unasked. */
  requestInitialBiometrics: () => void;
}

function isLockRefusal(error: Error): error is RefusalError {
  const code = getRefusalCode(error);
  return (
    code === 'PIN_LOCKED' ||
    code === 'PIN_RESET_REQUIRED' ||
    code === 'USER_FROZEN'
  );
}

function isWrongCredential(error: Error): boolean {
  const code = getRefusalCode(error);
  return code === 'PIN_INCORRECT' || code === 'BIOMETRIC_SECRET_INVALID';
}

export function useCredentialPrompt({
  onPin,
  onBiometricSecret,
  isBiometricCheckLocal,
  onOtherError,
}: CredentialHandlers): CredentialPrompt {
  const { t } = useTranslation();
  const biometricCheck = useBiometricCheck();
  const { lockDeadlineMs, recordLock } = usePinLock();
  // `isPending` changes only with the next render, which a double tap can precede.
  const isRunningRef = useRef(false);
  const hasStartedRef = useRef(false);
  const attempt = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onError: (error) => {
      if (isLockRefusal(error)) {
        recordLock(error);
      } else if (!isWrongCredential(error)) {
        onOtherError?.(error);
      }
    },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function startAttempt(action: () => Promise<unknown>): void {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      biometricCheck.discardCheck();
      attempt.mutate(action);
    }
  }

  const canUseBiometrics =
    biometricCheck.isEnabled && (isBiometricCheckLocal || !lockDeadlineMs);
  const requestBiometrics =
    onBiometricSecret && canUseBiometrics
      ? () =>
          biometricCheck.startCheck((secret) =>
            startAttempt(() => onBiometricSecret(secret))
          )
      : undefined;

  function requestInitialBiometrics(): void {
    if (!hasStartedRef.current) {
      hasStartedRef.current = true;
      requestBiometrics?.();
    }
  }

  const biometricMessage = biometricCheck.hasFailed
    ? t('errors.BIOMETRIC_SECRET_INVALID')
    : undefined;
  return {
    isBusy: attempt.isPending,
    lockDeadlineMs,
    errorMessage:
      attempt.error && getRefusalCode(attempt.error) !== 'PIN_LOCKED'
        ? describeError(t, attempt.error)
        : biometricMessage,
    submitPin: (pin) => startAttempt(() => onPin(pin)),
    requestBiometrics,
    requestInitialBiometrics,
  };
}
