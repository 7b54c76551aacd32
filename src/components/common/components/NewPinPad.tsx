import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../api/describeError';
import { UnknownOutcomeError } from '../../../api/errors';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { EmptyState, WifiOffIcon } from '../../ui';
import { PinPad } from './PinPad';

interface NewPinPadProps {
  /** The PIN that is being replaced, if the user has just entered it. */
  currentPin?: string;
  onSubmit: (pin: string) => Promise<unknown>;
}

/** The server's rule, applied here so that the user does not type a refused PIN twice. */
function isWeakPin(pin: string): boolean {
  return (
    /^(\d)\1+$/.test(pin) ||
    '0123456789'.includes(pin) ||
    '9876543210'.includes(pin)
  );
}

/** Takes a new PIN twice. A mismatch or a refusal starts over. */
export function NewPinPad({
  currentPin,
  onSubmit,
}: NewPinPadProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [firstPin, setFirstPin] = useState<string>();
  const [unconfirmedPin, setUnconfirmedPin] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const submission = useMutation({
    mutationFn: onSubmit,
    onError: (error, pin) =>
      error instanceof UnknownOutcomeError
        ? setUnconfirmedPin(pin)
        : restartEntry(describeError(t, error)),
  });

  function restartEntry(message: string): void {
    setFirstPin(undefined);
    setUnconfirmedPin(undefined);
    setErrorMessage(message);
  }

  function handleFirstEntry(pin: string): void {
    if (isWeakPin(pin)) {
      setErrorMessage(t('errors.PIN_TOO_WEAK'));
    } else if (pin === currentPin) {
      setErrorMessage(t('errors.PIN_UNCHANGED'));
    } else {
      setErrorMessage(undefined);
      setFirstPin(pin);
    }
  }

  function handleSecondEntry(pin: string): void {
    if (pin === firstPin) {
      submission.mutate(pin);
    } else {
      restartEntry(t('pin.mismatch'));
    }
  }

  // Only the same request can find out whether the PIN is set, so the pad takes no other.
  if (unconfirmedPin) {
    return (
      <EmptyState
        icon={WifiOffIcon}
        title={t('pin.unconfirmedTitle')}
        description={t('pin.unconfirmedDescription')}
        action={{
          label: t('pin.checkResult'),
          isDisabled: !isOnline,
          isLoading: submission.isPending,
          onPress: () => submission.mutate(unconfirmedPin),
        }}
      />
    );
  }
  return (
    <PinPad
      description={firstPin ? t('pin.repeatNew') : t('pin.enterNew')}
      errorMessage={errorMessage}
      isBusy={submission.isPending}
      onComplete={firstPin ? handleSecondEntry : handleFirstEntry}
    />
  );
}
