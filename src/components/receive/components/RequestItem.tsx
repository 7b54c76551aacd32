import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../hooks/useAccounts';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import type { PaymentRequest } from '../../../types/api';
import { getAccountLabel } from '../../../utils/formatAccounts';
import { formatRelativeTime } from '../../../utils/formatDates';
import { formatYen } from '../../../utils/formatNumbers';
import {
  AppText,
  Chevron,
  IconTile,
  ListItem,
  QrCodeIcon,
  UsersIcon,
} from '../../ui';
import { countReceivedShares } from '../utils/splits';

interface RequestItemProps {
  request: PaymentRequest;
  onPress: () => void;
}

export function RequestItem({
  request,
  onPress,
}: RequestItemProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const { split, shares, message, amountYen, expiresAt } = request;
  const account = useAccounts().data?.find(
    ({ id }) => id === request.accountId
  );
  const summary = split
    ? t('splits.progress', {
        receivedCount: countReceivedShares(split, shares),
        shareCount: split.participantCount - 1,
      })
    : account && getAccountLabel(account);
  const expiry = t('receive.validUntil', {
    time: formatRelativeTime(t, expiresAt),
  });
  const iconTile = split ? (
    <IconTile icon={UsersIcon} color="amber" />
  ) : (
    <IconTile icon={QrCodeIcon} />
  );

  return (
    <ListItem
      title={message || (split ? t('splits.title') : t('receive.code'))}
      subtitle={[summary, expiry].filter(Boolean).join('\n')}
      leading={!isCompact && iconTile}
      trailing={
        <>
          {amountYen !== null && (
            <AppText variant="number">{formatYen(amountYen)}</AppText>
          )}
          <Chevron />
        </>
      }
      onPress={onPress}
    />
  );
}
