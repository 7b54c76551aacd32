import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/useRuntime';
import type { ScreenProps } from '../../../types/navigation';
import { CredentialPad, NewPinPad, useCredentialPrompt } from '../../common';
import { Button, KeyRoundIcon, Screen, StatusHeader, TitleBar } from '../../ui';

type Step =
  { name: 'current' } | { name: 'new'; currentPin: string } | { name: 'done' };

export function ChangePinScreen({
  navigation,
}: ScreenProps<'ChangePin'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const [step, setStep] = useState<Step>({ name: 'current' });
  const prompt = useCredentialPrompt({ onPin: verifyCurrentPin });

  async function verifyCurrentPin(pin: string): Promise<void> {
    await api.POST('/me/pin/verify', { body: { pin } });
    setStep({ name: 'new', currentPin: pin });
  }

  async function changePin(pin: string, newPin: string): Promise<void> {
    await api.PUT('/me/pin', { body: { pin, newPin } });
    setStep({ name: 'done' });
  }

  return (
    <Screen
      isCentered
      header={
        <TitleBar title={t('settings.changePin')} onBack={navigation.goBack} />
      }
      footer={
        step.name === 'done' && (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }
    >
      {step.name === 'current' && (
        <CredentialPad description={t('pin.enterCurrent')} prompt={prompt} />
      )}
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
    </Screen>
  );
}
