import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../api/describeError';
import { PinPad } from './PinPad';

interface NewPinPadProps {
  onSubmit: (pin: string) => Promise<unknown>;
}

/** Takes a new PIN twice. A mismatch or a refusal starts over. */
export function NewPinPad({ onSubmit }: NewPinPadProps): ReactElement {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const submission = useMutation({
    mutationFn: onSubmit,
    onError: (error) => restartEntry(describeError(t, error)),
  });

  function restartEntry(message: string): void {
    setFirstPin(undefined);
    setErrorMessage(message);
  }

  function handleComplete(pin: string): void {
    setErrorMessage(undefined);
    if (!firstPin) {
      setFirstPin(pin);
    } else if (pin === firstPin) {
      submission.mutate(pin);
    } else {
      restartEntry(t('pin.mismatch'));
    }
  }

  return (
    <PinPad
      description={firstPin ? t('pin.repeatNew') : t('pin.enterNew')}
      errorMessage={errorMessage}
      isBusy={submission.isPending}
      onComplete={handleComplete}
    />
  );
}
