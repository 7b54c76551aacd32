import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationSetting } from '../../../hooks/useNotificationSetting';
import { BellIcon, SwitchItem } from '../../ui';

export function NotificationsItem(): ReactElement {
  const { t } = useTranslation();
  const { isOn, isDenied, setIsOn } = useNotificationSetting();
  return (
    <SwitchItem
      icon={BellIcon}
      title={t('settings.notifications')}
      subtitle={isDenied ? t('settings.notificationsDenied') : undefined}
      isOn={isOn}
      onChange={setIsOn}
    />
  );
}
