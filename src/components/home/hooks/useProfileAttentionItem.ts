import { useTranslation } from 'react-i18next';
import { useNewDeviceDeadline } from '../../../hooks/useNewDeviceDeadline';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useUser } from '../../../hooks/useUser';
import { formatRelativeTime } from '../../../utils/formatDates';
import { IdCardIcon, SmartphoneIcon } from '../../ui';
import type { AttentionItem } from './useAttentionItem';

/** Asks for what the user's record lacks. None of it blocks a payment. */
export function useProfileAttentionItem(): AttentionItem | undefined {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  const user = useUser().data;
  const newDeviceDeadline = useNewDeviceDeadline();

  if (user && !user.phoneVerified) {
    return {
      icon: SmartphoneIcon,
      color: 'danger',
      title: t('profile.phoneRequiredTitle'),
      description: t('profile.phoneRequiredDescription'),
      onPress: () => navigate('ChangePhone'),
    };
  }
  if (user?.isDeclarationDue) {
    return {
      icon: IdCardIcon,
      color: 'accent',
      title: t('declaration.dueTitle'),
      description: t('declaration.dueDescription'),
      onPress: () => navigate('Declaration', {}),
    };
  }
  if (newDeviceDeadline) {
    return {
      icon: SmartphoneIcon,
      color: 'cyan',
      title: t('newDevice.title'),
      description: t('newDevice.limitedUntil', {
        time: formatRelativeTime(t, newDeviceDeadline),
      }),
      onPress: () => navigate('DeviceVerification'),
    };
  }
  return undefined;
}
