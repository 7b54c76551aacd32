import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readData } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useNewDeviceDeadline } from '../../../hooks/useNewDeviceDeadline';
import { useRuntime } from '../../../hooks/useRuntime';
import type { ScreenProps } from '../../../types/navigation';
import { formatRelativeTime } from '../../../utils/formatDates';
import { formatPhone } from '../../../utils/formatNumbers';
import { PinCheck } from '../../common';
import { ClockIcon, SmartphoneIcon, StatusScreen, TitleBar } from '../../ui';
import { NewPhoneForm } from './NewPhoneForm';

export function ChangePhoneScreen({
  navigation,
}: ScreenProps<'ChangePhone'>): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const newDeviceDeadline = useNewDeviceDeadline();
  const [pin, setPin] = useState<string>();
  const [changedPhone, setChangedPhone] = useState<string>();
  const header = (
    <TitleBar title={t('profile.changePhone')} onBack={navigation.goBack} />
  );

  async function changePhone(body: {
    phone: string;
    code: string;
    pin: string;
  }): Promise<void> {
    const user = await readData(api.PUT('/me/phone', { body }));
    queryClient.setQueryData(queryKeys.user, user);
    queryClient.invalidateQueries({ queryKey: queryKeys.aliases });
    setChangedPhone(user.phone);
  }

  if (newDeviceDeadline) {
    return (
      <StatusScreen
        header={header}
        icon={ClockIcon}
        tone="warning"
        title={t('newDevice.limitedUntil', {
          time: formatRelativeTime(t, newDeviceDeadline),
        })}
        description={t('errors.NEW_DEVICE_RESTRICTED')}
        action={{
          label: t('newDevice.showLimits'),
          onPress: () => navigation.navigate('DeviceVerification'),
        }}
      />
    );
  }
  if (changedPhone) {
    return (
      <StatusScreen
        header={header}
        icon={SmartphoneIcon}
        tone="accent"
        title={t('profile.phoneChangedTitle')}
        description={t('profile.phoneChangedDescription', {
          phone: formatPhone(changedPhone),
        })}
        action={{ label: t('common.done'), onPress: navigation.goBack }}
      />
    );
  }
  return pin ? (
    <NewPhoneForm
      header={header}
      onVerify={(phone, code) => changePhone({ phone, code, pin })}
    />
  ) : (
    <PinCheck header={header} onVerified={setPin} />
  );
}
