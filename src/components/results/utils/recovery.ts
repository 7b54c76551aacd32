import type { Schemas, Transaction } from '../../../types/api';

/** What the result screen advises and offers after a failure. */
export interface Recovery {
  action?: 'otherAccount' | 'otherBank' | 'retry' | 'support';
  advice?: 'addMoney' | 'raiseLimit' | 'retryLater' | 'askBank' | 'relink';
}

const RECOVERIES: Record<Schemas['FailureCode'], Recovery> = {
  INSUFFICIENT_FUNDS: { action: 'otherAccount', advice: 'addMoney' },
  BANK_LIMIT_EXCEEDED: { action: 'otherAccount', advice: 'raiseLimit' },
  BANK_UNAVAILABLE: { action: 'otherBank', advice: 'retryLater' },
  CONSENT_REVOKED: { action: 'otherAccount', advice: 'relink' },
  ACCOUNT_NOT_ACTIVE: { action: 'otherAccount', advice: 'relink' },
  DECLINED: { action: 'otherAccount', advice: 'askBank' },
  NOT_RECEIVED: { action: 'retry' },
  REVIEW_EXPIRED: { action: 'retry' },
  FRAUD_BLOCKED: { action: 'support' },
  REVIEW_DECLINED: { action: 'support' },
  USER_SUSPENDED: { action: 'support' },
  MERCHANT_CLOSED: {},
  RECIPIENT_UNAVAILABLE: {},
  TAX_SLIP_ALREADY_PAID: {},
  TAX_SLIP_REFUSED: {},
  CANCELLED: {},
  PIN_LOCKED: {},
  DAILY_LIMIT_EXCEEDED: {},
};

/** A submission that was not sent has no `failureCode`. A newer server's unknown code has an empty recovery. */
export function getFailureRecovery(
  failureCode: Transaction['failureCode'] | undefined
): Recovery {
  return failureCode ? { ...RECOVERIES[failureCode] } : { action: 'retry' };
}
