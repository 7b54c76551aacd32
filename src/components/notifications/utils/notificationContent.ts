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

function summarizeEntry(t: TFunction, entry: HistoryEntry): string {
  return `${formatEntryTitle(t, entry)} ${formatYen(entry.amountYen)}`;
}

export function createEventNotification(
  t: TFunction,
  { id, type, transaction, claimId }: UserEvent
): LocalNotification | undefined {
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
            title: t(`notifications.titles.${type}`),
            body: summarizeEntry(t, transaction),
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
