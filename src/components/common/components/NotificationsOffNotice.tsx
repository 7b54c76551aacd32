import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationSetting } from '../../../hooks/useNotificationSetting';
import { Notice } from '../../ui';

/** For a screen that promises a reminder. */
export function NotificationsOffNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { isOn, setIsOn } = useNotificationSetting();
  return isOn ? null : (
    <Notice
      tone="warning"
      message={t('common.notificationsOff')}
      action={{
        label: t('common.turnOnNotifications'),
        onPress: () => setIsOn(true),
      }}
    />
  );
}
