import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../api/describeError';
import { getRefusalCode, RefusalError } from '../../../api/errors';
import { useHasDeadlinePassed } from '../../../hooks/useClock';
import type { ErrorCode } from '../../../types/api';
import { useBiometricCheck } from './useBiometricCheck';

const LOCKOUT_CODES: (ErrorCode | undefined)[] = [
  'PIN_LOCKED',
  'PIN_RESET_REQUIRED',
  'USER_FROZEN',
];
const CREDENTIAL_CODES: (ErrorCode | undefined)[] = [
  ...LOCKOUT_CODES,
  'PIN_INCORRECT',
  'BIOMETRIC_SECRET_INVALID',
];

export interface CredentialHandlers {
  onPin: (pin: string) => Promise<unknown>;
  /** Omit it for an action that takes only the PIN. */
  onBiometricSecret?: (biometricSecret: string) => Promise<unknown>;
  /** Receives the errors that are not about the credential. Without it, the prompt shows them. */
  onOtherError?: (error: Error) => void;
}

export interface CredentialPrompt {
  isBusy: boolean;
  isLockedOut: boolean;
  errorMessage: string | undefined;
  submitPin: (pin: string) => void;
  /** Undefined if biometrics are off or not accepted. */
  requestBiometrics: (() => void) | undefined;
  /** Requests biometrics on the first call only, so that a pad shown again does not authorize unasked. */
  requestInitialBiometrics: () => void;
}

/** Returns Infinity unless `error` is a lockout that ends by itself. */
function getLockoutDurationMs(error: Error | null): number {
  return error instanceof RefusalError && error.body.code === 'PIN_LOCKED'
    ? (error.body.retryAfterSeconds ?? Infinity) * 1000
    : Infinity;
}

export function useCredentialPrompt({
  onPin,
  onBiometricSecret,
  onOtherError,
}: CredentialHandlers): CredentialPrompt {
  const { t } = useTranslation();
  const biometricCheck = useBiometricCheck();
  // `isPending` changes only with the next render, which a double tap can precede.
  const isRunningRef = useRef(false);
  const hasStartedRef = useRef(false);
  const attempt = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onError: (error) => {
      if (!CREDENTIAL_CODES.includes(getRefusalCode(error))) {
        onOtherError?.(error);
      }
    },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  // The lock screen cannot be closed and reopened, so the pad has to return by itself.
  const { reset: resetAttempt } = attempt;
  const hasLockoutEnded = useHasDeadlinePassed(
    attempt.submittedAt + getLockoutDurationMs(attempt.error)
  );
  useEffect(() => {
    if (hasLockoutEnded) {
      resetAttempt();
    }
  }, [hasLockoutEnded, resetAttempt]);

  function startAttempt(action: () => Promise<unknown>): void {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      biometricCheck.discardCheck();
      attempt.mutate(action);
    }
  }

  const requestBiometrics =
    onBiometricSecret && biometricCheck.isEnabled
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
    isLockedOut: LOCKOUT_CODES.includes(getRefusalCode(attempt.error)),
    errorMessage: attempt.error
      ? describeError(t, attempt.error)
      : biometricMessage,
    submitPin: (pin) => startAttempt(() => onPin(pin)),
    requestBiometrics,
    requestInitialBiometrics,
  };
}
