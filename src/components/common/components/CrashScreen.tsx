import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, TriangleAlertIcon } from '../../ui';

export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button label={t('common.restart')} onPress={resetErrorBoundary} />
      }
    >
      <EmptyState
        icon={TriangleAlertIcon}
        title={t('common.crashTitle')}
        description={t('common.crashDescription')}
      />
    </Screen>
  );
}
