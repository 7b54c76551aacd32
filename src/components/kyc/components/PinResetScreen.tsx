import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readData } from '../../../api/client';
import { usePinReset } from '../../../hooks/usePinReset';
import { useRuntime, useSessionStore } from '../../../hooks/useRuntime';
import { submitNewPin } from '../../../runtime/session';
import type { ScreenProps } from '../../../types/navigation';
import { NewPinPad, QueryPlaceholder } from '../../common';
import {
  Button,
  ErrorNotice,
  KeyRoundIcon,
  Notice,
  Screen,
  StatusScreen,
  StatusSkeleton,
  TitleBar,
} from '../../ui';
import { KycRequirements } from './KycRequirements';
import { KycStatusHeader } from './KycStatusHeader';

export function PinResetScreen({
  navigation,
}: ScreenProps<'PinReset'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const updateSession = useSessionStore((state) => state.updateSession);
  const query = usePinReset();
  const restart = useMutation({ mutationFn: restartSignUp });
  const header = (
    <TitleBar
      title={t('pin.resetTitle')}
      onBack={() => updateSession({ step: 'verifyPin' })}
    />
  );

  async function restartSignUp(): Promise<void> {
    const { token, nextStep } = await readData(
      runtime.api.POST('/auth/restart')
    );
    await runtime.sessionStore.getState().startSession(token, nextStep);
  }

  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryPlaceholder query={query} skeleton={<StatusSkeleton />} />
      </Screen>
    );
  }

  const { method, status, rejectReason, applicant } = query.data;
  if (method === 'restart') {
    return (
      <StatusScreen
        header={header}
        icon={KeyRoundIcon}
        tone="accent"
        title={t('pin.restartTitle')}
        description={t('pin.restartDescription')}
        action={{
          label: t('pin.restartAction'),
          isLoading: restart.isPending,
          onPress: restart.mutate,
        }}
      >
        <ErrorNotice error={restart.error} />
      </StatusScreen>
    );
  }
  if (status === 'approved') {
    return (
      <Screen header={header}>
        <NewPinPad
          onSubmit={(pin) =>
            submitNewPin(runtime, '/auth/pin-reset/complete', pin)
          }
        />
      </Screen>
    );
  }
  return (
    <Screen
      isCentered
      header={header}
      footer={
        status !== 'pending' && (
          <Button
            label={status === 'none' ? t('kyc.start') : t('kyc.resubmit')}
            onPress={() =>
              navigation.navigate('KycForm', { purpose: 'pinReset', applicant })
            }
          />
        )
      }
    >
      {query.data.isFrozen && (
        <Notice tone="warning" message={t('freeze.resetNotice')} />
      )}
      <KycStatusHeader status={status} rejectReason={rejectReason} />
      {status !== 'pending' && <KycRequirements />}
      <Notice message={t('pin.resetAfterReview')} />
    </Screen>
  );
}
