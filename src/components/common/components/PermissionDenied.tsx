import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useRuntime';
import { EmptyState, type IconComponent } from '../../ui';

interface PermissionDeniedProps {
  icon: IconComponent;
  title: string;
  description: string;
}

export function PermissionDenied(props: PermissionDeniedProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <EmptyState
      {...props}
      action={{
        label: t('common.openSettings'),
        onPress: () => device.openSystemSettings(),
      }}
    />
  );
}
