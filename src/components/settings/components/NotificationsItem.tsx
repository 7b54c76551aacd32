import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DEVICE_QUERY } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { usePreferences, useServices } from '../../../hooks/useRuntime';
import { BellIcon, SwitchItem } from '../../ui';

export function NotificationsItem(): ReactElement {
  const { t } = useTranslation();
  const { notifications, device } = useServices();
  const { areNotificationsEnabled, updatePreferences } = usePreferences();
  const permission = useQuery({
    ...DEVICE_QUERY,
    queryKey: queryKeys.permission('notifications'),
    queryFn: () => notifications.getPermission(),
  });
  const isDenied = permission.data === 'denied';

  async function handleChange(isOn: boolean): Promise<void> {
    await updatePreferences({ areNotificationsEnabled: isOn });
    if (isOn && (await notifications.requestPermission()) === 'denied') {
      await device.openSystemSettings();
    }
    await permission.refetch();
  }

  return (
    <SwitchItem
      icon={BellIcon}
      title={t('settings.notifications')}
      subtitle={isDenied ? t('settings.notificationsDenied') : undefined}
      isOn={areNotificationsEnabled && !isDenied}
      onChange={handleChange}
    />
  );
}
