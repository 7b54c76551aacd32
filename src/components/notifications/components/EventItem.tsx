import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Schemas, UserEvent } from '../../../types/api';
import { parseAppLink } from '../../../utils/appLinks';
import { formatRelativeTime } from '../../../utils/formatDates';
import { openAppLink } from '../../../utils/linkRoutes';
import {
  ArrowDownLeftIcon,
  Badge,
  BellIcon,
  CheckIcon,
  GaugeIcon,
  IconTile,
  IdCardIcon,
  KeyRoundIcon,
  LandmarkIcon,
  ListItem,
  MailIcon,
  ShieldCheckIcon,
  Undo2Icon,
  XIcon,
  type IconTileProps,
} from '../../ui';
import { createEventNotification } from '../utils/notificationContent';

const EVENT_STYLES: Partial<Record<UserEvent['type'], IconTileProps>> = {
  holdApproved: { icon: ShieldCheckIcon, color: 'accent' },
  transactionCompleted: { icon: CheckIcon, color: 'success' },
  transactionFailed: { icon: XIcon, color: 'danger' },
  paymentRefunded: { icon: Undo2Icon, color: 'accent' },
  refundReversed: { icon: Undo2Icon, color: 'danger' },
  transferReturned: { icon: Undo2Icon, color: 'accent' },
  transferReceived: { icon: ArrowDownLeftIcon, color: 'mint' },
  kycApproved: { icon: IdCardIcon, color: 'rose' },
  kycRejected: { icon: IdCardIcon, color: 'danger' },
  profileReviewed: { icon: IdCardIcon, color: 'rose' },
  deviceReviewed: { icon: IdCardIcon, color: 'rose' },
  accountLinked: { icon: LandmarkIcon, color: 'accent' },
  accountLinkFailed: { icon: LandmarkIcon, color: 'danger' },
  accountSuspended: { icon: LandmarkIcon, color: 'danger' },
  claimAnswered: { icon: MailIcon, color: 'cyan' },
  claimClosed: { icon: MailIcon, color: 'cyan' },
  limitRaiseScheduled: { icon: GaugeIcon, color: 'violet' },
  pinResetRequested: { icon: KeyRoundIcon, color: 'amber' },
};

interface EventItemProps {
  item: Schemas['InboxEvent'];
}

/** Shows an event as its notification does, and opens the same screen. */
export function EventItem({ item }: EventItemProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isCompact = useIsCompactScreen();
  const { event, isUnread } = item;
  const notification = createEventNotification(t, event);
  if (!notification) {
    return null;
  }

  const link = parseAppLink(notification.url);
  const time = formatRelativeTime(t, event.createdAt);
  return (
    <ListItem
      title={notification.title}
      titleVariant={isCompact ? 'label' : 'body'}
      subtitle={`${notification.body}\n${time}`}
      leading={
        <IconTile
          icon={BellIcon}
          {...EVENT_STYLES[event.type]}
          size={isCompact ? 32 : 40}
        />
      }
      trailing={isUnread && <Badge tone="accent" label={t('inbox.unread')} />}
      onPress={link && (() => openAppLink(navigation, link))}
    />
  );
}
