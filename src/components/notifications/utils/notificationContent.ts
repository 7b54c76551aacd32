import type { TFunction } from 'i18next';
import type { LocalNotification } from '../../../services/NotificationService';
import type { UserEvent } from '../../../types/api';
import type { StoredSubmission } from '../../../types/submission';
import { createAppLink } from '../../../utils/appLinks';
import { formatYen } from '../../../utils/formatNumbers';
import {
  formatEntryTitle,
  type HistoryEntry,
} from '../../../utils/transactions';

const EVENT_PATHS = {
  kycApproved: 'kyc',
  kycRejected: 'kyc',
  profileReviewed: 'profile',
  deviceReviewed: 'device-verification',
  accountLinked: 'accounts',
  accountLinkFailed: 'accounts',
  accountSuspended: 'accounts',
  limitRaiseScheduled: 'security',
  pinResetRequested: 'pin-reset-request',
};

function summarizeEntry(
  t: TFunction,
  entry: HistoryEntry,
  amountYen = entry.amountYen
): string {
  return `${formatEntryTitle(t, entry)} ${formatYen(amountYen)}`;
}

/** The event's payment is in its current state, so it may list later refunds too. */
function findRefundYen({
  type,
  transaction,
  createdAt,
}: UserEvent): number | undefined {
  return type === 'paymentRefunded' && transaction?.type === 'payment'
    ? transaction.refunds
        .filter(({ completedAt }) => completedAt <= createdAt)
        .at(-1)?.amountYen
    : undefined;
}

export function createEventNotification(
  t: TFunction,
  event: UserEvent
): LocalNotification | undefined {
  const { id, type, transaction, claimId } = event;
  const isCancellation =
    type === 'transactionFailed' && transaction?.failureCode === 'CANCELLED';
  switch (type) {
    // The charge's result follows as an event of its own.
    case 'presentCodeCharged':
      return undefined;
    case 'kycApproved':
    case 'kycRejected':
    case 'profileReviewed':
    case 'deviceReviewed':
    case 'accountLinked':
    case 'accountLinkFailed':
    case 'accountSuspended':
    case 'limitRaiseScheduled':
    case 'pinResetRequested':
      return {
        id,
        title: t(`notifications.titles.${type}`),
        body: t(`notifications.bodies.${type}`),
        url: createAppLink(EVENT_PATHS[type]),
      };
    default:
      return transaction
        ? {
            id,
            title: isCancellation
              ? t('results.cancelledTitle')
              : t(`notifications.titles.${type}`),
            body: summarizeEntry(t, transaction, findRefundYen(event)),
            url: createAppLink(
              claimId ? `claims/${claimId}` : `transactions/${transaction.id}`
            ),
          }
        : undefined;
  }
}

export function createNotSentNotification(
  t: TFunction,
  submission: StoredSubmission
): LocalNotification {
  return {
    id: submission.idempotencyKey,
    title: t('results.notSentTitle'),
    body: summarizeEntry(t, submission),
    url: createAppLink('history'),
  };
}
