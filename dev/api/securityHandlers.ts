import type { Schemas } from '../../src/types/api';
import { LIMIT_FIELDS, type LimitType } from '../../src/utils/dailyLimits';
import { createId, getTimestamp } from './factories';
import type { RouteHandlers } from './routes';
import { createPage, getById, type FakeApiState } from './state';

const RAISE_DELAY_MS = 24 * 60 * 60_000;

function changeLimit(
  limits: Schemas['DailyLimits'],
  limitType: LimitType,
  limitYen: number | null | undefined
): void {
  if (limitYen === undefined) {
    return;
  }
  const field = LIMIT_FIELDS[limitType];
  limits.scheduledChanges = limits.scheduledChanges.filter(
    (change) => change.limitType !== limitType
  );
  if ((limitYen ?? Infinity) > (limits[field] ?? Infinity)) {
    const effectiveAt = getTimestamp(RAISE_DELAY_MS);
    limits.scheduledChanges.push({ limitType, limitYen, effectiveAt });
  } else {
    limits[field] = limitYen;
  }
}

function countUnread(items: { isUnread: boolean }[]): number {
  return items.filter(({ isUnread }) => isUnread).length;
}

function markAsRead<Item>(items: Item[]): Item[] {
  return items.map((item) => ({ ...item, isUnread: false }));
}

/** Limits, freezes, claims and the inbox. */
export function createSecurityHandlers(state: FakeApiState): RouteHandlers {
  function getAlerts(): Schemas['Alerts'] {
    return {
      unreadEventCount: countUnread(state.inboxEvents),
      unreadAnnouncementCount: countUnread(state.announcements),
      pinResetRequest: state.pinResetRequest,
    };
  }

  return {
    'POST /auth/freezes': () => undefined,
    'POST /me/freeze': () => undefined,
    'GET /me/activities': () => createPage(state.activities),
    'GET /me/limits': () => state.dailyLimits,
    'PUT /me/limits': ({ body }) => {
      changeLimit(state.dailyLimits, 'payment', body.dailyPaymentLimitYen);
      changeLimit(state.dailyLimits, 'transfer', body.dailyTransferLimitYen);
      return state.dailyLimits;
    },

    'GET /me/alerts': getAlerts,
    'POST /me/pin-reset-objections': () => {
      state.pinResetRequest &&= {
        ...state.pinResetRequest,
        status: 'objected',
      };
      return getAlerts();
    },
    'GET /inbox/events': () => createPage(state.inboxEvents),
    'GET /inbox/announcements': () => createPage(state.announcements),
    'PUT /inbox/read-marks': ({ body }) => {
      if (body.eventId) {
        state.inboxEvents = markAsRead(state.inboxEvents);
      }
      if (body.announcementId) {
        state.announcements = markAsRead(state.announcements);
      }
      return getAlerts();
    },

    'GET /claims': ({ query: { transactionId } }) =>
      createPage(
        state.claims.filter(
          ({ transaction }) =>
            !transactionId || transaction.id === transactionId
        )
      ),
    'GET /claims/{id}': ({ path }) => getById(state.claims, path.id),
    'POST /claims': ({ body: { transactionId, reason, comment = '' } }) => {
      const id = createId();
      const claim: Schemas['Claim'] = {
        id,
        claimNumber: id.padStart(8, '0'),
        status: 'open',
        reason,
        comment,
        answers: [],
        transaction: getById(state.transactions, transactionId),
        createdAt: getTimestamp(),
      };
      state.claims.unshift(claim);
      return claim;
    },
  };
}
