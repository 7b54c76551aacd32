import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readData } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useAlerts } from '../../../hooks/useAlerts';
import { useRuntime } from '../../../hooks/useRuntime';
import type { ScreenProps } from '../../../types/navigation';
import { formatRelativeTime } from '../../../utils/formatDates';
import { QueryPlaceholder } from '../../common';
import {
  Button,
  DetailList,
  EmptyState,
  ErrorNotice,
  KeyRoundIcon,
  Notice,
  Screen,
  ShieldCheckIcon,
  StatusHeader,
  StatusSkeleton,
  TitleBar,
} from '../../ui';

export function PinResetAlertScreen({
  navigation,
}: ScreenProps<'PinResetAlert'>): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const query = useAlerts();
  const objection = useMutation({
    mutationFn: () => readData(api.POST('/me/pin-reset-objections')),
    onSuccess: (alerts) => queryClient.setQueryData(queryKeys.alerts, alerts),
  });
  const request = query.data?.pinResetRequest;
  const header = (
    <TitleBar title={t('pinResetAlert.title')} onBack={navigation.goBack} />
  );

  if (!request) {
    return (
      <Screen header={header}>
        {query.isSuccess && !query.isFetching ? (
          <EmptyState
            icon={ShieldCheckIcon}
            title={t('pinResetAlert.endedTitle')}
            description={t('pinResetAlert.endedDescription')}
            action={{
              label: t('activity.title'),
              variant: 'secondary',
              onPress: () => navigation.replace('Activity'),
            }}
          />
        ) : (
          <QueryPlaceholder query={query} skeleton={<StatusSkeleton />} />
        )}
      </Screen>
    );
  }

  const { status, submittedAt } = request;
  return (
    <Screen
      isCentered
      header={header}
      footer={
        <>
          <ErrorNotice error={objection.error} />
          {status === 'pending' && (
            <Button
              label={t('pinResetAlert.object')}
              isLoading={objection.isPending}
              onPress={objection.mutate}
            />
          )}
          <Button
            variant={status === 'approved' ? 'destructive' : 'secondary'}
            label={t('freeze.menuTitle')}
            onPress={() => navigation.navigate('Freeze')}
          />
        </>
      }
    >
      <StatusHeader
        icon={status === 'objected' ? ShieldCheckIcon : KeyRoundIcon}
        tone={status === 'objected' ? 'accent' : 'warning'}
        title={t(`pinResetAlert.${status}.title`)}
        description={t(`pinResetAlert.${status}.description`)}
      />
      <DetailList
        details={[
          {
            label: t('pinResetAlert.submittedAt'),
            value: formatRelativeTime(t, submittedAt),
          },
        ]}
      />
      <Notice message={t('pinResetAlert.simAdvice')} />
    </Screen>
  );
}
