import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DisplayStatus } from '../../../utils/transactions';
import { Badge } from '../../ui';
import { STATUS_STYLES } from '../utils/statusStyles';

interface StatusBadgeProps {
  status: DisplayStatus;
}

export function StatusBadge({ status }: StatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      tone={STATUS_STYLES[status].tone}
      label={t(`transactions.statuses.${status}`)}
    />
  );
}
