import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { User } from '../../../types/api';
import { formatPhone } from '../../../utils/formatNumbers';
import { ProfileRow } from './ProfileRow';

interface PhoneRowProps {
  user: User;
}

export function PhoneRow({ user }: PhoneRowProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  return (
    <ProfileRow
      label={t('auth.phone')}
      value={
        user.phoneVerified
          ? formatPhone(user.phone)
          : t('profile.notRegistered')
      }
      onChange={() => navigate('ChangePhone')}
    />
  );
}
