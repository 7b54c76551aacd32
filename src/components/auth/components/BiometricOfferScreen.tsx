import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBiometrics } from '../../../hooks/useBiometrics';
import { useRuntime, useSessionStore } from '../../../hooks/useRuntime';
import {
  Button,
  EmptyState,
  ErrorNotice,
  ScanFaceIcon,
  Screen,
} from '../../ui';

export function BiometricOfferScreen(): ReactElement {
  const { t } = useTranslation();
  const { sessionStore } = useRuntime();
  const pin = useSessionStore((state) => state.enrollmentPin ?? '');
  const { enableBiometrics } = useBiometrics();
  const enrollment = useMutation({
    mutationFn: enableBiometrics,
    onSuccess: (isEnabled) => isEnabled && closeOffer(),
  });

  function closeOffer(): void {
    sessionStore.setState({ enrollmentPin: undefined });
  }

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={enrollment.error} />
          <Button
            label={t('auth.biometricOffer.accept')}
            isLoading={enrollment.isPending}
            onPress={() => enrollment.mutate(pin)}
          />
          <Button
            variant="secondary"
            label={t('common.notNow')}
            isDisabled={enrollment.isPending}
            onPress={closeOffer}
          />
        </>
      }
    >
      <EmptyState
        icon={ScanFaceIcon}
        title={t('auth.biometricOffer.title')}
        description={t('auth.biometricOffer.description')}
      />
    </Screen>
  );
}
