import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useRuntime';
import {
  Card,
  ErrorNotice,
  LandmarkIcon,
  MenuItem,
  UserPlusIcon,
} from '../../ui';

interface UnregisteredActionsProps {
  onUseBankAccount: () => void;
}

/** The ways to reach someone whose number or address has no account registered. */
export function UnregisteredActions({
  onUseBankAccount,
}: UnregisteredActionsProps): ReactElement {
  const { t } = useTranslation();
  const { config, share } = useServices();
  const invitation = useMutation({
    mutationFn: () =>
      share.shareText(
        `${t('transfers.invitation')}\n${config.apiUrl}/invitation`
      ),
  });
  return (
    <>
      <Card>
        <MenuItem
          icon={LandmarkIcon}
          title={t('transfers.useBankAccount')}
          onPress={onUseBankAccount}
        />
        <MenuItem
          icon={UserPlusIcon}
          title={t('transfers.invite')}
          onPress={invitation.mutate}
        />
      </Card>
      <ErrorNotice error={invitation.error} />
    </>
  );
}
