import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBiometrics } from '../../../hooks/useBiometrics';
import { useRuntime } from '../../../hooks/useRuntime';
import type { ScreenProps } from '../../../types/navigation';
import { NewPinPad, PinCheck } from '../../common';
import {
  Button,
  KeyRoundIcon,
  Notice,
  Screen,
  StatusHeader,
  TitleBar,
} from '../../ui';

type Step =
  { name: 'current' } | { name: 'new'; currentPin: string } | { name: 'done' };

export function ChangePinScreen({
  navigation,
}: ScreenProps<'ChangePin'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const biometrics = useBiometrics();
  const [hadBiometrics] = useState(biometrics.isEnabled);
  const [step, setStep] = useState<Step>({ name: 'current' });
  const header = (
    <TitleBar title={t('settings.changePin')} onBack={navigation.goBack} />
  );

  async function changePin(pin: string, newPin: string): Promise<void> {
    await api.PUT('/me/pin', { body: { pin, newPin } });
    await biometrics.renewSecret(newPin);
    setStep({ name: 'done' });
  }

  if (step.name === 'current') {
    return (
      <PinCheck
        header={header}
        onVerified={(currentPin) => setStep({ name: 'new', currentPin })}
      />
    );
  }
  return (
    <Screen
      isCentered
      header={header}
      footer={
        step.name === 'done' && (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }
    >
      {step.name === 'new' && (
        <NewPinPad
          currentPin={step.currentPin}
          onSubmit={(newPin) => changePin(step.currentPin, newPin)}
        />
      )}
      {step.name === 'done' && (
        <StatusHeader
          icon={KeyRoundIcon}
          tone="accent"
          title={t('pin.changedTitle')}
          description={t('pin.changedDescription')}
        />
      )}
      {hadBiometrics && !biometrics.isEnabled && (
        <Notice tone="warning" message={t('pin.biometricsTurnedOff')} />
      )}
    </Screen>
  );
}
