import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import type { Schemas } from '../../../types/api';
import { formatRelativeTime } from '../../../utils/formatDates';
import { Avatar, ListItem } from '../../ui';
import { ShareAmount } from './ShareAmount';

interface ShareItemProps {
  share: Schemas['RequestShare'];
}

export function ShareItem({ share }: ShareItemProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const { payerName, amountYen, status, createdAt } = share;
  return (
    <ListItem
      title={payerName}
      titleVariant={isCompact ? 'label' : 'body'}
      subtitle={
        status === 'paid'
          ? formatRelativeTime(t, createdAt)
          : t('transactions.statuses.pending')
      }
      leading={<Avatar name={payerName} />}
      trailing={<ShareAmount amountYen={amountYen} status={status} />}
    />
  );
}
