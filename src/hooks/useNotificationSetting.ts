import { useQuery } from '@tanstack/react-query';
import { DEVICE_QUERY } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { usePreferences, useServices } from './useRuntime';

interface NotificationSetting {
  /** True if both the user's preference and the system allow notifications. */
  isOn: boolean;
  isDenied: boolean;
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

  async function setIsOn(isOn: boolean): Promise<void> {
    await updatePreferences({ areNotificationsEnabled: isOn });
    if (isOn && (await notifications.requestPermission()) === 'denied') {
      await device.openSystemSettings();
    }
    await permission.refetch();
  }

  return { isOn: areNotificationsEnabled && !isDenied, isDenied, setIsOn };
}
