import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeError } from '../../../api/describeError';
import { DEVICE_QUERY } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { useBiometrics } from '../../../hooks/useBiometrics';
import { useServices } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme';
import { PinSheet } from '../../common';
import { AppText, ScanFaceIcon, SwitchItem } from '../../ui';

export function BiometricsItem(): ReactElement {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { isEnabled, enableBiometrics, disableBiometrics } = useBiometrics();
  const [isEnrolling, setIsEnrolling] = useState(false);
  const disabling = useMutation({ mutationFn: disableBiometrics });
  const { data: isSupported } = useQuery({
    ...DEVICE_QUERY,
    queryKey: queryKeys.biometricSupport,
    queryFn: () => biometrics.isSupported(),
  });
  const isUnavailable = isSupported === false && !isEnabled;
  const errorMessage = disabling.error
    ? describeError(t, disabling.error)
    : undefined;

  async function handlePin(pin: string): Promise<void> {
    await enableBiometrics(pin);
    setIsEnrolling(false);
  }

  return (
    <>
      <SwitchItem
        icon={ScanFaceIcon}
        title={t('settings.biometrics')}
        subtitle={errorMessage}
        isOn={isEnabled}
        isDisabled={isUnavailable || disabling.isPending}
        onChange={(isOn) => (isOn ? setIsEnrolling(true) : disabling.mutate())}
      />
      {/* A disabled row is dimmed, so its reason stands outside it. */}
      {isUnavailable && (
        <AppText variant="caption" color="muted" style={styles.reason}>
          {t('settings.biometricsUnavailable')}
        </AppText>
      )}
      {isEnrolling && (
        <PinSheet
          description={t('settings.biometricsPinDescription')}
          onPin={handlePin}
          onClose={() => setIsEnrolling(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { paddingBottom: spacing.md },
});
