import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types/api';
import { formatRelativeTime } from '../../../utils/formatDates';
import {
  GaugeIcon,
  IconTile,
  KeyRoundIcon,
  LandmarkIcon,
  ListItem,
  LockIcon,
  PhoneIcon,
  SmartphoneIcon,
  type IconTileProps,
} from '../../ui';
import { formatLimit } from '../utils/limitDisplay';

const ACTIVITY_STYLES: Record<Schemas['Activity']['type'], IconTileProps> = {
  signedIn: { icon: SmartphoneIcon, color: 'cyan' },
  accountLinked: { icon: LandmarkIcon, color: 'accent' },
  pinChanged: { icon: KeyRoundIcon, color: 'amber' },
  pinResetRequested: { icon: KeyRoundIcon, color: 'amber' },
  pinReset: { icon: KeyRoundIcon, color: 'amber' },
  phoneChanged: { icon: PhoneIcon, color: 'rose' },
  limitLowered: { icon: GaugeIcon, color: 'violet' },
  limitRaiseScheduled: { icon: GaugeIcon, color: 'violet' },
  limitRaiseCancelled: { icon: GaugeIcon, color: 'violet' },
  frozen: { icon: LockIcon, color: 'danger' },
};

interface ActivityItemProps {
  activity: Schemas['Activity'];
}

export function ActivityItem({ activity }: ActivityItemProps): ReactElement {
  const { t } = useTranslation();
  const { type, bankName, limitType, limitYen = null } = activity;
  const title = activity.isCurrentDevice
    ? t('activity.signedInHere')
    : t(`activity.types.${type}`, {
        bankName,
        limit: formatLimit(t, limitYen),
      });
  const details = [
    formatRelativeTime(t, activity.createdAt),
    limitType ? t(`dailyLimits.types.${limitType}`) : activity.deviceName,
  ];
  return (
    <ListItem
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<IconTile {...ACTIVITY_STYLES[type]} />}
    />
  );
}
