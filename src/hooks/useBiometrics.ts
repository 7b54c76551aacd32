import { useTranslation } from 'react-i18next';
import { readData } from '../api/client';
import type { BiometricResult } from '../services/BiometricService';
import { useRuntime, useSessionStore } from './useRuntime';

interface Biometrics {
  isEnabled: boolean;
  readSecret: () => Promise<BiometricResult>;
  /** Resolves to false if the user cancels the system's prompt. */
  enableBiometrics: (pin: string) => Promise<boolean>;
  /** Replaces the secret that a PIN change revoked. If that fails, it turns biometrics off. */
  renewSecret: (newPin: string) => Promise<void>;
  disableBiometrics: () => Promise<void>;
}

export function useBiometrics(): Biometrics {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const isEnabled = useSessionStore(
    (state) => state.session?.hasBiometrics ?? false
  );
  const updateSession = useSessionStore((state) => state.updateSession);
  const prompt = {
    title: t('pin.biometricPrompt'),
    cancelLabel: t('common.cancel'),
  };

  async function enableBiometrics(pin: string): Promise<boolean> {
    const { biometricSecret } = await readData(
      api.POST('/me/biometrics', { body: { pin } })
    );
    const isSaved = await services.biometrics.saveSecret(
      biometricSecret,
      prompt
    );
    await (isSaved
      ? updateSession({ hasBiometrics: true })
      : disableBiometrics());
    return isSaved;
  }

  async function disableBiometrics(): Promise<void> {
    await updateSession({ hasBiometrics: false });
    await services.biometrics.deleteSecret();
    // No copy of the secret remains, so biometrics are off even if this request fails.
    await api.DELETE('/me/biometrics').catch(() => undefined);
  }

  async function renewSecret(newPin: string): Promise<void> {
    if (isEnabled) {
      await enableBiometrics(newPin).catch(disableBiometrics);
    }
  }

  return {
    isEnabled,
    readSecret: () => services.biometrics.readSecret(prompt),
    enableBiometrics,
    renewSecret,
    disableBiometrics,
  };
}
