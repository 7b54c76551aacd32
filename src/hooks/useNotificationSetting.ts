import { useQuery } from '@tanstack/react-query';
import { DEVICE_QUERY } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { PermissionStatus } from '../services/types';
import { usePreferences, useServices } from './useRuntime';

interface NotificationSetting {
  /** True if both the user's preference and the system allow notifications. */
  isOn: boolean;
  isDenied: boolean;
  requestPermission: () => Promise<PermissionStatus>;
  /** Opens the system settings if the permission is denied there. */
  setIsOn: (isOn: boolean) => Promise<void>;
}

export function useNotificationSetting(): NotificationSetting {
  const { notifications, device } = useServices();
  const { areNotificationsEnabled, updatePreferences } = usePreferences();
  const permission = useQuery({
    ...DEVICE_QUERY,
    queryKey: queryKeys.permission('notifications'),
    queryFn: () => notifications.getPermission(),
  });
  const isDenied = permission.data === 'denied';

  async function requestPermission(): Promise<PermissionStatus> {
    const status = await notifications.requestPermission();
    await permission.refetch();
    return status;
  }

  async function setIsOn(isOn: boolean): Promise<void> {
    await updatePreferences({ areNotificationsEnabled: isOn });
    if (isOn && (await requestPermission()) === 'denied') {
      await device.openSystemSettings();
    }
  }

  return {
    isOn: areNotificationsEnabled && !isDenied,
    isDenied,
    requestPermission,
    setIsOn,
  };
}
