import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMaintenanceEnd } from '../../../hooks/useMaintenanceEnd';
import type { LinkedAccount } from '../../../types/api';
import { Badge } from '../../ui';

interface AccountBadgesProps {
  account: LinkedAccount;
}

export function AccountBadges({ account }: AccountBadgesProps): ReactElement {
  const { t } = useTranslation();
  const isUnderMaintenance = useMaintenanceEnd(account) !== undefined;
  return (
    <>
      {account.isDefault && (
        <Badge tone="accent" label={t('accounts.default')} />
      )}
      {account.status !== 'active' && (
        <Badge
          tone={account.status === 'linking' ? 'warning' : 'danger'}
          label={t(`accounts.statuses.${account.status}`)}
        />
      )}
      {account.status === 'active' && isUnderMaintenance && (
        <Badge tone="warning" label={t('maintenance.badge')} />
      )}
    </>
  );
}
