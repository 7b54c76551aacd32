import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRuntime } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme';
import type { Credential } from '../../../types/api';
import { CredentialPad, useCredentialPrompt } from '../../common';
import { AppText, Logo, Screen } from '../../ui';
import { useExitOnBack } from '../hooks/useExitOnBack';

interface LockScreenProps {
  /** Fires just before the lock opens. */
  onUnlock: (credential: Credential) => void;
}

export function LockScreen({ onUnlock }: LockScreenProps): ReactElement {
  const { t } = useTranslation();
  const { api, sessionStore } = useRuntime();
  const isOnline = useIsOnline();
  // Reading the secret takes a biometric check, so that needs no connection.
  const prompt = useCredentialPrompt({
    onPin: unlockWithPin,
    onBiometricSecret: async (biometricSecret) =>
      unlockApp({ biometricSecret }),
    isBiometricCheckLocal: true,
  });

  useExitOnBack();

  function unlockApp(credential: Credential): void {
    onUnlock(credential);
    sessionStore.setState({ isLocked: false });
  }

  async function unlockWithPin(pin: string): Promise<void> {
    await api.POST('/me/pin/verify', { body: { pin } });
    unlockApp({ pin });
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen>
        <View style={styles.header}>
          <Logo size={56} />
          <AppText role="heading" variant="heading">
            {t('auth.lock.title')}
          </AppText>
        </View>
        <CredentialPad
          description={
            isOnline
              ? t('auth.lock.description')
              : t('auth.lock.offlineDescription')
          }
          prompt={prompt}
        />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: 'flex-end',
    paddingTop: spacing.sm,
  },
});
