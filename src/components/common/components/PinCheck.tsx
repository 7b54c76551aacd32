import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/useRuntime';
import { useCredentialPrompt } from '../hooks/useCredentialPrompt';
import { Screen } from '../../ui';
import { CredentialPad } from './CredentialPad';

interface PinCheckProps {
  header: ReactElement;
  onVerified: (pin: string) => void;
}

/** Opens a flow whose last request carries the PIN, so that a wrong one is noticed before any other input. */
export function PinCheck({ header, onVerified }: PinCheckProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const prompt = useCredentialPrompt({ onPin: verifyPin });

  async function verifyPin(pin: string): Promise<void> {
    await api.POST('/me/pin/verify', { body: { pin } });
    onVerified(pin);
  }

  return (
    <Screen header={header}>
      <CredentialPad description={t('pin.enterCurrent')} prompt={prompt} />
    </Screen>
  );
}
